import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ConfirmDialog, ListRow } from "../../components";
import { useDeleteAccount } from "../../hooks/useAccount";

const DELETION_WARNING =
  "This removes your account and everything in it, and signs you out on every device. It can't be undone.";
const SUBSCRIPTION_WARNING =
  "It doesn't cancel your subscription. Do that in your app store, or you'll still be charged.";

export function DeleteAccountRow({ account }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount();
  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title="Delete all data"
        subtitle="Your account and everything in it"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        requiresNetwork
        visible={isConfirming}
        title="Delete all your data?"
        message={
          account.planRenews ? `${DELETION_WARNING}\n\n${SUBSCRIPTION_WARNING}` : DELETION_WARNING
        }
        confirmLabel="Delete everything"
        loading={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
