import { Button } from "../../components";
import { useRestorePurchases } from "../../hooks/useBilling";

export function RestoreButton({ onRestored, ...buttonProps }) {
  const restoration = useRestorePurchases();
  return (
    <Button
      requiresNetwork
      label="Restore purchases"
      loading={restoration.isPending}
      onPress={() => restoration.mutate(undefined, { onSuccess: onRestored })}
      {...buttonProps}
    />
  );
}
