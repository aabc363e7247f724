import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { ActivityIndicator } from "react-native";
import { ListRow } from "../../components";
import { COLORS } from "../../constants/theme";
import { useCanPurchase, useRestorePurchases } from "../../hooks/useBilling";
import { useIsOffline } from "../../hooks/useIsOffline";

function useUnavailableReason() {
  const canPurchase = useCanPurchase();
  const isOffline = useIsOffline();
  if (!canPurchase) return "Purchases are unavailable";
  return isOffline ? "Offline" : null;
}

export function RestorePurchasesRow() {
  const restoration = useRestorePurchases();
  const unavailableReason = useUnavailableReason();
  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      subtitle={unavailableReason ?? "If you already pay for Premium"}
      trailing={restoration.isPending && <ActivityIndicator aria-hidden color={COLORS.primary} />}
      disabled={Boolean(unavailableReason) || restoration.isPending}
      onPress={() => restoration.mutate()}
    />
  );
}
