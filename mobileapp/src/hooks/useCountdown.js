import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 250;

const getSecondsUntil = (endTime) => Math.max(0, Math.ceil((endTime - Date.now()) / 1000));

/** The whole seconds left until `endTime` (epoch milliseconds), never below 0. */
export function useCountdown(endTime) {
  const [, setLastTick] = useState(null);
  useEffect(() => {
    const intervalId = setInterval(() => {
      const secondsLeft = getSecondsUntil(endTime);
      setLastTick(secondsLeft);
      if (secondsLeft === 0) clearInterval(intervalId);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [endTime]);
  return getSecondsUntil(endTime);
}
