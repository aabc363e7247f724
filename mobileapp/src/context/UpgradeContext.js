import { hasPremiumAccess } from "@stepwell/rules/plans.js";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { useMe } from "../hooks/useMe";
import { ME_QUERY_KEY } from "../services/accountApi";

const UpgradeContext = createContext(null);

/** Holds the upgrade sheet's state, and opens the sheet when any mutation is answered with 402. */
export function UpgradeProvider({ children }) {
  const queryClient = useQueryClient();
  const [upgradeReason, setUpgradeReason] = useState(null);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action }) => {
        if (action?.type !== "error" || action.error.status !== 402) return;
        // The plan may have ended since the account was last fetched.
        queryClient.setQueryData(ME_QUERY_KEY, (me) => me && { ...me, plan: "free" });
        queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
        setUpgradeReason({ feature: action.error.feature, message: action.error.message });
      }),
    [queryClient],
  );

  const value = useMemo(
    () => ({
      upgradeReason,
      openUpgradeSheet: (feature) => setUpgradeReason({ feature }),
      closeUpgradeSheet: () => setUpgradeReason(null),
    }),
    [upgradeReason],
  );
  return <UpgradeContext value={value}>{children}</UpgradeContext>;
}

/** `isPremium` is also true during a trial. `openUpgradeSheet(feature)` names the limit met. */
export function useUpgrade() {
  const { data: me } = useMe();
  return { ...useContext(UpgradeContext), isPremium: hasPremiumAccess(me?.plan) };
}
