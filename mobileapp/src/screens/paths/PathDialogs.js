import { ConfirmDialog } from "../../components";
import { useDeletePath, useRebuildPath, useRemoveStep } from "../../hooks/usePaths";
import { useUnsyncedEditCount } from "../../hooks/useQueuedEdits";
import { showToast } from "../../services/toasts";

export function RebuildPathDialog({ summary, onClose }) {
  const rebuildPath = useRebuildPath();
  // The server can keep only the ticks that have reached it.
  const isSyncing = useUnsyncedEditCount() > 0;

  function handleRebuilt() {
    onClose();
    showToast("Your path is up to date");
  }

  return (
    <ConfirmDialog
      title="Plan this path again?"
      message="Steps that you've finished or chosen yourself stay. The rest are planned again from today's levels and preferences."
      confirmLabel="Plan it again"
      requiresNetwork
      loading={isSyncing || rebuildPath.isPending}
      onConfirm={() => rebuildPath.mutate(summary.id, { onSuccess: handleRebuilt })}
      onCancel={onClose}
    />
  );
}

export function DeletePathDialog({ summary, onClose }) {
  const deletePath = useDeletePath();
  return (
    <ConfirmDialog
      title="Delete this path?"
      message={`All the steps for “${summary.title}” will be deleted, finished ones too. You keep your XP and your streak.`}
      confirmLabel="Delete"
      destructive
      requiresNetwork
      loading={deletePath.isPending}
      onConfirm={() => deletePath.mutate(summary.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

export function RemoveStepDialog({ pathId, step, onClose }) {
  const removeStep = useRemoveStep();
  return (
    <ConfirmDialog
      title="Remove this step?"
      message={`“${step.title}” will leave your path, with its hours and cost.`}
      confirmLabel="Remove"
      destructive
      requiresNetwork
      loading={removeStep.isPending}
      onConfirm={() => removeStep.mutate({ pathId, stepId: step.id }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
