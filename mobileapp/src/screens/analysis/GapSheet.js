import { useNavigation } from "@react-navigation/native";
import { isGap } from "@stepwell/rules/analysis.js";
import { useState } from "react";
import {
  Button,
  ButtonPair,
  Chip,
  ChipGroup,
  LevelPicker,
  SectionLabel,
  Sheet,
  StatusPill,
} from "../../components";
import { useSetLevels } from "../../hooks/useInventory";
import { GapCourses } from "../courses/GapCourses";
import { GapReasons } from "./GapReasons";

/** One row of the chart in full, with the ways to correct it and to close it. */
export function GapSheet({ item, isFrozen, onClose }) {
  const navigation = useNavigation();
  const setLevels = useSetLevels();
  const [skillId, setSkillId] = useState(item.skillId);
  const [draftLevel, setDraftLevel] = useState(null);
  const isEditing = draftLevel !== null;
  const stopEditing = () => setDraftLevel(null);

  function startEditing() {
    setDraftLevel(item.anyOf.find((skill) => skill.skillId === skillId).level);
  }

  function saveLevel() {
    setLevels.mutate([{ skillId, level: draftLevel }], { onSuccess: stopEditing });
  }

  function openTest() {
    onClose();
    navigation.navigate("Assessment", { skillId });
  }

  const footer = isEditing ? (
    <ButtonPair>
      <Button variant="tonal" label="Cancel" onPress={stopEditing} />
      <Button
        label="Save level"
        loading={setLevels.isPending}
        requiresNetwork
        onPress={saveLevel}
      />
    </ButtonPair>
  ) : (
    <ButtonPair>
      <Button variant="tonal" label="Set my level" requiresNetwork onPress={startEditing} />
      <Button label="Test this skill" requiresNetwork onPress={openTest} />
    </ButtonPair>
  );

  return (
    <Sheet
      title={item.name}
      accessory={<StatusPill status={item.status} />}
      footer={!isFrozen && footer}
      onClose={onClose}
    >
      {!isEditing && <GapReasons item={item} isFrozen={isFrozen} />}
      {!isEditing && isGap(item) && (
        <GapCourses
          skillIds={item.anyOf.map((skill) => skill.skillId)}
          level={item.level}
          name={item.name}
          onNavigate={onClose}
        />
      )}
      {item.anyOf.length > 1 && !isFrozen && (
        <SkillChoice skills={item.anyOf} value={skillId} onChange={setSkillId} />
      )}
      {isEditing && <LevelPicker value={draftLevel} onChange={setDraftLevel} />}
    </Sheet>
  );
}

function SkillChoice({ skills, value, onChange }) {
  const label = "Which one to set or test";
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup role="radiogroup" aria-label={label}>
        {skills.map(({ skillId, name }) => (
          <Chip
            key={skillId}
            role="radio"
            label={name}
            selected={skillId === value}
            onPress={() => onChange(skillId)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
