import { XP_BY_EVENT_TYPE } from "./progress.js";

// A row is [metric, target, title, description]; a metric is a key of `measureLedger`'s result.
const ROWS_BY_CATEGORY = {
  planning: [
    ["resume", 1, "On the record", "Save the skills from a resume"],
    ["analysis", 1, "Know the gap", "Run your first gap analysis"],
    ["analysis", 5, "Options open", "Compare yourself with 5 jobs"],
    ["goal", 1, "Eyes ahead", "Set a career goal"],
    ["coach", 1, "Good question", "Ask the coach something"],
  ],
  learning: [
    ["path", 1, "Route planned", "Build a learning path"],
    ["step", 1, "First step", "Finish a step of a path"],
    ["step", 10, "In your stride", "Finish 10 path steps"],
    ["step", 25, "Long climb", "Finish 25 path steps"],
    ["path_completed", 1, "Top of the stairs", "Finish every step of a path"],
  ],
  proof: [
    ["assessment", 1, "Put to the test", "Finish a skill test"],
    ["assessment", 5, "Well tested", "Finish 5 skill tests"],
    ["bestScore", 80, "High marks", "Score 80 or more in a skill test"],
    ["bestScore", 100, "Flawless", "Score 100 in a skill test"],
    ["certification", 1, "Certified", "Record a certification"],
    ["certification", 3, "Wall of frames", "Record 3 certifications"],
  ],
  streak: [
    ["streak", 3, "Warming up", "Learn 3 days in a row"],
    ["streak", 7, "Full week", "Learn 7 days in a row"],
    ["streak", 14, "Habit formed", "Learn 14 days in a row"],
    ["streak", 30, "Unstoppable", "Learn 30 days in a row"],
    ["learningDays", 50, "A regular", "Learn on 50 different days"],
  ],
  xp: [
    ["xp", 100, "Off the mark", "Earn 100 XP"],
    ["xp", 500, "Gaining ground", "Earn 500 XP"],
    ["xp", 1000, "Four figures", "Earn 1,000 XP"],
    ["xp", 2500, "Seasoned", "Earn 2,500 XP"],
  ],
};

/**
 * `code` is stored with each earned badge, so a row's metric and target must not change. `xp` is
 * what the counted events earn on the way to the target; the badge itself adds none.
 */
export const ACHIEVEMENTS = Object.entries(ROWS_BY_CATEGORY).flatMap(([category, rows]) =>
  rows.map(([metric, target, title, description]) => ({
    code: `${metric}-${target}`,
    category,
    metric,
    target,
    title,
    description,
    xp: metric === "xp" ? target : target * (XP_BY_EVENT_TYPE[metric] ?? 0),
  })),
);

/** Returns how far `metrics` are towards an achievement, from 0 to its `target`. */
export function getAchievementProgress({ metric, target }, metrics) {
  return Math.min(metrics[metric] ?? 0, target);
}

export function listEarnedCodes(metrics) {
  return ACHIEVEMENTS.filter(
    (achievement) => getAchievementProgress(achievement, metrics) === achievement.target,
  ).map((achievement) => achievement.code);
}
