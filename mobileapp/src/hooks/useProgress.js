import { getActiveStreak } from "@stepwell/rules/progress.js";
import { focusManager, useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { fetchAchievements } from "../services/progressApi";
import { formatIsoDate } from "../utils/format";
import { useMe } from "./useMe";

const subscribeToFocus = (listener) => focusManager.subscribe(listener);
const getToday = () => formatIsoDate(new Date());

export function useAchievements() {
  return useQuery({ queryKey: ["achievements"], queryFn: fetchAchievements });
}

/** Returns `{ xp, streak, bestStreak, badgeCount }`, with `streak` as of the device's date. */
export function useProgressTotals() {
  const { data: me = {} } = useMe();
  // The app may come back to the front on a later day with no new data to render.
  const today = useSyncExternalStore(subscribeToFocus, getToday);
  const { xp = 0, streakBest = 0, badgeCount = 0 } = me;
  return { xp, streak: getActiveStreak(me, today), bestStreak: streakBest, badgeCount };
}
