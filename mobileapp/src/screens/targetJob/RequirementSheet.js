import { getLevelLabel, LEVELS } from "@stepwell/rules/levels.js";
import { useState } from "react";
import { Button, ButtonPair, SectionLabel, SegmentedTabs, Sheet, Slider } from "../../components";
import { useUpdateRequirement } from "../../hooks/useTargetJobs";
import { IMPORTANCE_OPTIONS } from "./importanceOptions";
import { JobEvidence } from "./JobEvidence";
import { RemoveRequirementDialog } from "./RemoveRequirementDialog";

export function RequirementSheet({ jobId, requirement, onClose }) {
  const updateRequirement = useUpdateRequirement(jobId);
  const [isRemoving, setIsRemoving] = useState(false);
  const [importance, setImportance] = useState(requirement.importance);
  const [minLevel, setMinLevel] = useState(requirement.minLevel);
  const { id } = requirement;

  if (isRemoving) {
    return (
      <RemoveRequirementDialog
        jobId={jobId}
        requirement={requirement}
        onRemoved={onClose}
        onCancel={() => setIsRemoving(false)}
      />
    );
  }

  return (
    <Sheet
      title={requirement.name}
      onClose={onClose}
      footer={
        <ButtonPair>
          <Button
            variant="danger"
            label="Remove"
            requiresNetwork
            onPress={() => setIsRemoving(true)}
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
      <SectionLabel>How much it matters</SectionLabel>
      <SegmentedTabs
        isRadioGroup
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
      <JobEvidence requirement={requirement} />
    </Sheet>
  );
}
