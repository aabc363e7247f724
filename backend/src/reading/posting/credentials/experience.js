import { formatCount, joinNames } from "@stepwell/rules/text.js";
import { getImportance } from "../importance.js";
import { compilePhrases } from "../../phrasePatterns.js";
import { isQualification } from "../statements/statements.js";
import { findYearSpans } from "../years.js";

const MAX_NAMED_SKILL_COUNT = 2;
const SUBSTITUTION = compilePhrases("in lieu, substitut*, in place of");

/** The lengths of experience that a statement asks for, with the skills that they are in. */
export function findExperienceTerms(statement) {
  const { text, skillTerms } = statement;
  if (!isQualification(statement) || SUBSTITUTION.test(text)) return [];
  const spans = findYearSpans(text).filter(({ years }) => years > 0);
  return spans.flatMap(({ years, start, end }, index) => {
    const scopeStart = spans.length === 1 ? 0 : start;
    const scopeEnd = spans[index + 1]?.start ?? text.length;
    const skills = skillTerms
      .filter((term) => term.skill && term.start >= scopeStart && term.start < scopeEnd)
      .filter((term) => getImportance(statement, term) === getImportance(statement, { start }))
      .map((term) => term.skill);
    // Years of using a tool only set that row's level.
    if (skills.length > 0 && skills.every(({ type }) => type === "tool")) return [];
    const skillIds = [...new Set(skills.map(({ id }) => id))];
    const name = `${formatDuration(years)} of experience`;
    return {
      kind: "experience",
      key: `${years}`,
      start,
      end,
      subject: joinNames(
        [...new Set(skills)].slice(0, MAX_NAMED_SKILL_COUNT).map((skill) => skill.name),
        "or",
      ),
      option: { name, matched: [text.slice(start, end)], years, skillIds },
    };
  });
}

function formatDuration(years) {
  return years < 1
    ? formatCount(Math.round(years * 12), "month")
    : `${Number(years.toFixed(1))}+ years`;
}
