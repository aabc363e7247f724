import { CERTIFIED_LEVEL } from "@stepwell/rules/inventory.js";
import { MAX_LINKED_SKILL_COUNT } from "@stepwell/rules/schemas/certifications.js";
import Plus from "lucide-react-native/icons/plus";
import Close from "lucide-react-native/icons/x";
import { useState } from "react";
import { Chip, ChipGroup, FieldFrame, SkillPicker } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";

/** @param props.value The linked skills, each `{ id, name }`. */
export function LinkedSkillsField({ value: skills, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const isOffline = useIsOffline();
  const hint = isOffline
    ? "Finding a skill needs a connection. You can save now and link more later."
    : `A linked skill that is below level ${CERTIFIED_LEVEL} rises to ${CERTIFIED_LEVEL}.`;

  return (
    <FieldFrame label="Linked skills" hint={hint}>
      <ChipGroup>
        {skills.map(({ id, name }) => (
          <Chip
            key={id}
            icon={Close}
            label={name}
            aria-label={`Remove ${name}`}
            onPress={() => onChange(skills.filter((skill) => skill.id !== id))}
          />
        ))}
        {skills.length < MAX_LINKED_SKILL_COUNT && (
          <Chip
            icon={Plus}
            label="Link a skill"
            disabled={isOffline}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ChipGroup>
      <SkillPicker
        visible={isPicking}
        title="Link a skill"
        addedIds={skills.map((skill) => skill.id)}
        onSelect={({ id, name }) => onChange([...skills, { id, name }])}
        onClose={() => setIsPicking(false)}
      />
    </FieldFrame>
  );
}
