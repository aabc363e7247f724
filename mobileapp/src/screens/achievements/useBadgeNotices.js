import { ACHIEVEMENTS } from "@stepwell/rules/achievements.js";
import { joinNames } from "@stepwell/rules/text.js";
import { useMutation } from "@tanstack/react-query";
import Trophy from "lucide-react-native/icons/trophy";
import { useEffect } from "react";
import { useMe } from "../../hooks/useMe";
import { accountStore } from "../../services/localStores";
import { markBadgesSeen } from "../../services/progressApi";
import { queueToast } from "../../services/toasts";

// Kept on the device too, so that a notice isn't repeated while the server can't be told.
const SHOWN_CODES_KEY = "shownBadgeCodes";

function showNotice(newCodes) {
  const shownCodes = accountStore.get(SHOWN_CODES_KEY) ?? [];
  const badges = ACHIEVEMENTS.filter(
    ({ code }) => newCodes.includes(code) && !shownCodes.includes(code),
  );
  if (badges.length === 0) return;

  accountStore.set(SHOWN_CODES_KEY, [...shownCodes, ...badges.map((badge) => badge.code)]);
  const titles = badges.map((badge) => `“${badge.title}”`);
  const label = badges.length === 1 ? "New badge" : "New badges";
  queueToast(`${label}: ${joinNames(titles, "and")}`, { icon: Trophy });
}

/** Shows a notice once for each badge that the user has earned and not seen on any device. */
export function useBadgeNotices() {
  const newCodes = useMe().data?.newBadgeCodes;
  const { mutate: markSeen } = useMutation({
    mutationFn: markBadgesSeen,
    meta: { errorToast: false, refetch: false },
  });

  useEffect(() => {
    if (!newCodes?.length) return;
    showNotice(newCodes);
    markSeen(newCodes);
  }, [newCodes, markSeen]);
}
