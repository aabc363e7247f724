/** The one scale for resumes, postings and tests, from 0 to 100. */
export const LEVELS = { none: 0, studied: 20, basic: 40, working: 60, strong: 75, expert: 90 };

export const LEVEL_STEPS = [
  { level: LEVELS.none, label: "Not yet", description: "I haven't learned it" },
  { level: LEVELS.studied, label: "Studied", description: "I've learned it, but not used it" },
  { level: LEVELS.basic, label: "Basic", description: "I've used it a little, or with help" },
  { level: LEVELS.working, label: "Working", description: "I use it on my own at work" },
  { level: LEVELS.strong, label: "Strong", description: "I've relied on it for years" },
  { level: LEVELS.expert, label: "Expert", description: "Others come to me for it" },
];

export const IMPORTANCE = { niceToHave: 1, expected: 2, mustHave: 3 };

export const IMPORTANCE_LABELS = {
  [IMPORTANCE.mustHave]: "Must have",
  [IMPORTANCE.expected]: "Expected",
  [IMPORTANCE.niceToHave]: "Nice to have",
};

/** Returns the highest step that `level` reaches. */
export function getLevelStep(level) {
  return LEVEL_STEPS.findLast((step) => step.level <= level);
}

export function getLevelLabel(level) {
  return getLevelStep(level).label;
}
