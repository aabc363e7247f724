import { PLAN_LIMIT_MESSAGES } from "@stepwell/rules/plans.js";
import Lock from "lucide-react-native/icons/lock";
import { Banner, Button, Sheet, Text } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { PremiumBenefits } from "./PremiumBenefits";

export function UpgradeSheet() {
  const { upgradeReason, closeUpgradeSheet } = useUpgrade();
  if (!upgradeReason) return null;

  const limitMessage = upgradeReason.message ?? PLAN_LIMIT_MESSAGES[upgradeReason.feature];
  const footer = (
    <>
      <Text centered variant="caption" color="muted">
        Purchases are unavailable in this version of Stepwell.
      </Text>
      <Button variant="tonal" label="Not now" onPress={closeUpgradeSheet} />
    </>
  );

  return (
    <Sheet title="Stepwell Premium" footer={footer} onClose={closeUpgradeSheet}>
      {limitMessage && <Banner icon={Lock} message={limitMessage} />}
      <PremiumBenefits />
    </Sheet>
  );
}
