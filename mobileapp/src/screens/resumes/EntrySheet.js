import { ENTRY_SCHEMAS } from "@stepwell/rules/schemas/resumes.js";
import { useState } from "react";
import { Button, ButtonPair, ConfirmDialog, Sheet } from "../../components";
import { useRemoveEntry, useSaveEntry } from "../../hooks/useResumes";
import { useZodForm } from "../../hooks/useZodForm";
import { ENTRY_SECTIONS } from "./entrySections";

/** The form for one role, degree or certification. An `entry` without an `id` is a new one. */
export function EntrySheet({ resumeId, section, entry, onClose }) {
  const { addLabel, editLabel, Fields, getTitle, getFormValues } = ENTRY_SECTIONS[section];
  const entryId = entry.id;
  const [isRemoving, setIsRemoving] = useState(false);
  const saveEntry = useSaveEntry(resumeId);
  const removeEntry = useRemoveEntry(resumeId);
  const { control, handleSubmit, clearDraft } = useZodForm(ENTRY_SCHEMAS[section], {
    defaultValues: getFormValues(entry),
    draftKey: `resumeEntry.${resumeId}.${entryId ?? section}`,
  });

  function finishEditing() {
    clearDraft();
    onClose();
  }

  function submitFields(fields) {
    saveEntry.mutate({ section, entryId, fields }, { onSuccess: finishEditing });
  }

  if (isRemoving) {
    return (
      <ConfirmDialog
        destructive
        requiresNetwork
        title={`Remove ${getTitle(entry)}?`}
        message="It will no longer count toward what a job asks for. Your skills stay as they are."
        confirmLabel="Remove"
        loading={removeEntry.isPending}
        onConfirm={() => removeEntry.mutate({ section, entryId }, { onSuccess: finishEditing })}
        onCancel={() => setIsRemoving(false)}
      />
    );
  }

  return (
    <Sheet
      title={entryId ? editLabel : addLabel}
      onClose={onClose}
      footer={
        <ButtonPair>
          {entryId ? (
            <Button variant="danger" label="Remove" onPress={() => setIsRemoving(true)} />
          ) : (
            <Button variant="tonal" label="Cancel" onPress={onClose} />
          )}
          <Button
            requiresNetwork
            label="Save"
            loading={saveEntry.isPending}
            onPress={handleSubmit(submitFields)}
          />
        </ButtonPair>
      }
    >
      <Fields control={control} />
    </Sheet>
  );
}
