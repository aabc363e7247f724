import { ConfirmDialog } from "../../components";
import { useDeleteResume } from "../../hooks/useResumes";
import { showToast } from "../../services/toasts";

export function DeleteResumeDialog({ resume, onClose }) {
  const deleteResume = useDeleteResume();

  function handleDeleted() {
    showToast("Resume deleted");
    onClose();
  }

  return (
    <ConfirmDialog
      destructive
      requiresNetwork
      title="Delete this resume?"
      message={`${resume.fileName} and everything we read from it will be gone for good. Your tests, certifications and analyses stay.`}
      confirmLabel="Delete resume"
      loading={deleteResume.isPending}
      onConfirm={() => deleteResume.mutate(resume.id, { onSuccess: handleDeleted })}
      onCancel={onClose}
    />
  );
}
