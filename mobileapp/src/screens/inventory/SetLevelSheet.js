import { LEVELS } from "@stepwell/rules/levels.js";
import { useState } from "react";
import { Button, LevelPicker, Sheet } from "../../components";
import { useSetLevels } from "../../hooks/useInventory";
import { showToast } from "../../services/toasts";

/** @param props.skill `{ skillId, name }`, with the `level` if the user has the skill already. */
export function SetLevelSheet({ skill, onClose }) {
  const [level, setLevel] = useState(skill.level ?? LEVELS.working);
  const setLevels = useSetLevels();

  function handleSaved() {
    showToast(`${skill.name} set to ${level}`);
    onClose();
  }

  const saveButton = (
    <Button
      requiresNetwork
      label="Save level"
      loading={setLevels.isPending}
      onPress={() =>
        setLevels.mutate([{ skillId: skill.skillId, level }], { onSuccess: handleSaved })
      }
    />
  );
  return (
    <Sheet title={skill.name} footer={saveButton} onClose={onClose}>
      <LevelPicker value={level} onChange={setLevel} />
    </Sheet>
  );
}
