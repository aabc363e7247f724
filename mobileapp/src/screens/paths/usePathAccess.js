import { useUpgrade } from "../../context/UpgradeContext";

/** `requirePremium(action)` returns `action`, or on the free plan one that offers the upgrade. */
export function usePathAccess() {
  const { isPremium, openUpgradeSheet } = useUpgrade();
  const offerUpgrade = () => openUpgradeSheet("paths");
  return {
    isPremium,
    offerUpgrade,
    requirePremium: (action) => (isPremium ? action : offerUpgrade),
  };
}
