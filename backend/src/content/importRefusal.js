import { formatProblem } from "./jsonLines.js";

const MAX_QUOTED_PROBLEMS = 20;

/** Returns the error that aborts an import, quoting the first `problems`. */
export function createRefusal(reason, problems) {
  const problemLines = problems.slice(0, MAX_QUOTED_PROBLEMS).map(formatProblem);
  return new Error([...problemLines, `Nothing was imported: ${reason}.`].join("\n"));
}
