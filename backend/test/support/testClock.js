import { add } from "date-fns/add";

/** A clock that runs in real time from wherever a test sets it. */
export function createTestClock() {
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);

  function setTime(time) {
    offsetMs = new Date(time) - Date.now();
  }

  return {
    now,
    setTime,
    /** @param duration a date-fns duration, such as `{ minutes: 15 }` */
    advanceBy: (duration) => setTime(add(now(), duration)),
  };
}
