import { IMPORTANCE, IMPORTANCE_LABELS } from "@stepwell/rules/levels.js";

export const IMPORTANCE_OPTIONS = [
  IMPORTANCE.mustHave,
  IMPORTANCE.expected,
  IMPORTANCE.niceToHave,
].map((value) => ({ value, label: IMPORTANCE_LABELS[value] }));
