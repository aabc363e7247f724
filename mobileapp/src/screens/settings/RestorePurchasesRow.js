import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { ActivityIndicator } from "react-native";
import { ListRow } from "../../components";
import { COLORS } from "../../constants/theme";
import { useCanPurchase, useRestorePurchases } from "../../hooks/useBilling";

export function RestorePurchasesRow() {
  const restoration = useRestorePurchases();
  const canPurchase = useCanPurchase();
  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      subtitle={canPurchase ? "If you already pay for Premium" : "Purchases are unavailable"}
      requiresNetwork={canPurchase}
      trailing={restoration.isPending && <ActivityIndicator aria-hidden color={COLORS.primary} />}
      disabled={!canPurchase || restoration.isPending}
      onPress={() => restoration.mutate()}
    />
  );
}
