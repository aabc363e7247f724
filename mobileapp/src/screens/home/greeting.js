const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getGreeting(now = new Date()) {
  if (now.getHours() < AFTERNOON_START_HOUR) return "Good morning";
  return now.getHours() < EVENING_START_HOUR ? "Good afternoon" : "Good evening";
}
