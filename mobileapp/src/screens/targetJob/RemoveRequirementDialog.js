import { ConfirmDialog } from "../../components";
import { useRemoveRequirement } from "../../hooks/useTargetJobs";

/** @param props.requirement One of the job's required skills or credentials. */
export function RemoveRequirementDialog({ jobId, requirement, onRemoved, onCancel }) {
  const removeRequirement = useRemoveRequirement(jobId);
  return (
    <ConfirmDialog
      destructive
      requiresNetwork
      title="Remove this from the job?"
      message={`You'll no longer be checked against “${requirement.name}” for this job.`}
      confirmLabel="Remove from the job"
      loading={removeRequirement.isPending}
      onConfirm={() => removeRequirement.mutate(requirement.id, { onSuccess: onRemoved })}
      onCancel={onCancel}
    />
  );
}
