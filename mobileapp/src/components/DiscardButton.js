import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";

/** Shows once the form of `control` differs from `initialValues`, and asks before `onDiscard`. */
export function DiscardButton({ control, initialValues, onDiscard }) {
  const [isConfirming, setIsConfirming] = useState(false);
  // The form's own `isDirty` is false for a restored draft.
  const values = useWatch({ control });
  const hasChanges = Object.entries(initialValues).some(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(values[name]),
  );
  if (!hasChanges) return null;

  function discardChanges() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <Button
        compact
        variant="plain"
        label="Discard changes"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Discard your changes?"
        message="What you typed here won't be saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
