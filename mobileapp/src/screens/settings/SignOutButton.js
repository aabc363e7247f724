import { formatCount } from "@stepwell/rules/text.js";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { Button, ConfirmDialog } from "../../components";
import { useSession } from "../../context/SessionContext";
import { useUnsyncedEditCount } from "../../hooks/useQueuedEdits";

function describeUnsyncedEdits(editCount) {
  if (editCount === 0) return "All your changes are now saved.";
  return `You'll lose ${formatCount(editCount, "change")} that this phone hasn't synced yet. Stay signed in until you're back online to keep everything.`;
}

export function SignOutButton() {
  const { signOut } = useSession();
  const unsyncedEditCount = useUnsyncedEditCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        icon={LogOut}
        label="Sign out"
        onPress={unsyncedEditCount > 0 ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Sign out now?"
        message={describeUnsyncedEdits(unsyncedEditCount)}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
