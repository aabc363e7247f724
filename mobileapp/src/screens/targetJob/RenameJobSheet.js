import { targetJobChangesSchema } from "@stepwell/rules/schemas/targetJobs.js";
import { Button, ControlledField, Sheet } from "../../components";
import { useUpdateTargetJob } from "../../hooks/useTargetJobs";
import { useZodForm } from "../../hooks/useZodForm";

export function RenameJobSheet({ jobId, title, onClose }) {
  const updateJob = useUpdateTargetJob(jobId);
  const { control, handleSubmit } = useZodForm(targetJobChangesSchema, {
    defaultValues: { title },
  });
  const saveTitle = handleSubmit((changes) => updateJob.mutate(changes, { onSuccess: onClose }));

  return (
    <Sheet
      title="Rename this job"
      onClose={onClose}
      footer={
        <Button label="Save" loading={updateJob.isPending} requiresNetwork onPress={saveTitle} />
      }
    >
      <ControlledField
        control={control}
        name="title"
        label="Job title"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={saveTitle}
      />
    </Sheet>
  );
}
