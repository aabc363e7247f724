import { selectBestVerdict } from "./verdicts.js";
import { containsWords } from "./words.js";

/** In ascending order. */
const DEGREE_LEVELS = ["secondary", "certificate", "associate", "bachelor", "master", "doctorate"];

function checkEducationEntry(entry, subjects) {
  if (entry.inProgress) return { status: "check", reason: `In progress: ${entry.degree}` };

  const description = `${entry.degree} ${entry.subject ?? ""}`;
  const hasSubject =
    subjects.length === 0 || subjects.some((subject) => containsWords(description, subject));
  return hasSubject
    ? { status: "met", reason: entry.degree }
    : { status: "check", reason: `Check that the subject counts: ${entry.degree}` };
}

export function checkDegree(option, { profile }) {
  const requiredRank = Math.max(0, DEGREE_LEVELS.indexOf(option.level));
  return selectBestVerdict(
    profile.education
      .filter((entry) => DEGREE_LEVELS.indexOf(entry.level) >= requiredRank)
      .map((entry) => checkEducationEntry(entry, option.subjects ?? [])),
  );
}
