import { getLevelLabel, LEVELS } from "@stepwell/rules/levels.js";
import { useState } from "react";
import { Button, ButtonPair, SectionLabel, SegmentedTabs, Sheet, Slider } from "../../components";
import { useRemoveRequirement, useUpdateRequirement } from "../../hooks/useTargetJobs";
import { IMPORTANCE_OPTIONS } from "./importanceOptions";
import { JobEvidence } from "./JobEvidence";

export function RequirementSheet({ jobId, requirement, onClose }) {
  const updateRequirement = useUpdateRequirement(jobId);
  const removeRequirement = useRemoveRequirement(jobId);
  const [importance, setImportance] = useState(requirement.importance);
  const [minLevel, setMinLevel] = useState(requirement.minLevel);
  const { id } = requirement;

  return (
    <Sheet
      title={requirement.name}
      onClose={onClose}
      footer={
        <ButtonPair>
          <Button
            variant="tonal"
            label="Remove"
            loading={removeRequirement.isPending}
            requiresNetwork
            onPress={() => removeRequirement.mutate(id, { onSuccess: onClose })}
          />
          <Button
            label="Save"
            loading={updateRequirement.isPending}
            requiresNetwork
            onPress={() =>
              updateRequirement.mutate({ id, importance, minLevel }, { onSuccess: onClose })
            }
          />
        </ButtonPair>
      }
    >
      <JobEvidence requirement={requirement} />
      <SectionLabel>How much it matters</SectionLabel>
      <SegmentedTabs
        label="How much it matters"
        options={IMPORTANCE_OPTIONS}
        value={importance}
        onChange={setImportance}
      />
      <Slider
        label="Level needed"
        value={minLevel}
        valueText={`${minLevel} · ${getLevelLabel(minLevel)}`}
        min={LEVELS.studied}
        step={5}
        onChange={setMinLevel}
      />
    </Sheet>
  );
}
