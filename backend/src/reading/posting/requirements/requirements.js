import { IMPORTANCE } from "@stepwell/rules/levels.js";
import { buildEvidence } from "../../evidence.js";
import { groupAlternatives, introducesChoice, introducesExamples } from "../alternatives.js";
import { getImportance } from "../importance.js";
import { isQualification } from "../statements/statements.js";
import { foldCategories } from "./categories.js";
import { mergeCandidates, mergeOptions } from "./merging.js";
import { findLevelCues, findStatedLevel, getDefaultLevel } from "./minLevel.js";
import { selectRequirements } from "./selection.js";

/** The rows of the chart, most important first. */
export function buildRequirements(statements, role, taxonomy) {
  const candidates = joinListedChoices(
    statements.flatMap((statement) =>
      foldCategories(findCandidates(statement), statement.text, taxonomy),
    ),
  );
  return selectRequirements(mergeCandidates(candidates), role, taxonomy)
    .sort((left, right) => right.importance - left.importance)
    .map(({ options, importance, level, evidence }) => ({
      anyOf: options.map(({ skill, name, matched }) => ({
        skillId: skill?.id ?? null,
        name,
        matched,
      })),
      importance,
      minLevel: level ?? getDefaultLevel(importance),
      evidence,
    }));
}

/** `isStated` tells a stated qualification from a skill that a duty or the title implies. */
function findCandidates(statement) {
  const { text, skillTerms, leadIn } = statement;
  if (skillTerms.length === 0) return [];
  const levelCues = findLevelCues(statement);
  const leadInLevel = leadIn ? findLevelCues(leadIn).at(-1)?.level : null;

  return groupAlternatives(statement, skillTerms, isImplicitChoice).map(({ terms, isExample }) => {
    const importance = Math.max(...terms.map((term) => getImportance(statement, term)));
    const isCapped = isExample || (leadIn && introducesExamples(leadIn));
    const range = { start: terms[0].start, end: terms.at(-1).end };
    // Preferring "JavaScript-based games" does not make JavaScript itself optional.
    const isModifier = text[range.end] === "-";
    // In "Strong Excel skills, Power BI a plus" the level is Excel's alone.
    const ownCues = levelCues.filter((cue) => getImportance(statement, cue) === importance);
    return {
      statement,
      range,
      options: mergeOptions(
        terms.map(({ key, name, skill, matchType, start, end, fullWording }) => ({
          key,
          name,
          skill,
          matchType,
          matched: [text.slice(start, end), fullWording].filter(Boolean),
        })),
      ),
      importance: isCapped ? Math.min(importance, IMPORTANCE.expected) : importance,
      isStated: importance === IMPORTANCE.niceToHave ? !isModifier : isQualification(statement),
      level: findStatedLevel(text, range, ownCues) ?? leadInLevel,
      evidence: [buildEvidence(text, range)],
    };
  });
}

// "AWS/Azure" is a choice; "HTML/CSS" and "Docker/Kubernetes" ask for both.
function isImplicitChoice({ skill: left }, { skill: right }, link) {
  return (
    link === "slash" &&
    left?.type === "tool" &&
    right?.type === "tool" &&
    left.related.includes(right.id) &&
    !left.prerequisites.includes(right.id) &&
    !right.prerequisites.includes(left.id)
  );
}

/** Makes one candidate of the lines under "One of the following:". */
function joinListedChoices(candidates) {
  const choicesByLeadIn = new Map();
  return candidates.flatMap((candidate) => {
    const { leadIn } = candidate.statement;
    if (!leadIn || !introducesChoice(leadIn)) return candidate;
    const choice = choicesByLeadIn.get(leadIn);
    if (!choice) return choicesByLeadIn.set(leadIn, candidate).get(leadIn);
    choice.options = mergeOptions([...choice.options, ...candidate.options]);
    choice.evidence.push(...candidate.evidence);
    return [];
  });
}
