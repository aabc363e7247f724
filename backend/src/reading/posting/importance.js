import { IMPORTANCE } from "@stepwell/rules/levels.js";
import { createWordSet } from "../skills/wordSet.js";
import {
  buildAlternation,
  compilePhrases,
  compileSuffixes,
  parseList,
  splitWords,
} from "../phrasePatterns.js";
import { findParentheses, maskRanges } from "../ranges.js";
import { isQualification } from "./statements/statements.js";
import { KNOWLEDGE_CUE } from "./terms/askedPhrases.js";

const IMPORTANCE_BY_KIND = {
  required: IMPORTANCE.mustHave,
  title: IMPORTANCE.mustHave,
  preferred: IMPORTANCE.niceToHave,
};

const MERIT_NOUNS = ["plus", "bonus", "asset", "advantage"];
const MERIT_ADJECTIVES = parseList(
  "added, big, definite, distinct, great, huge, major, significant, strong",
);
const EMPHASIZED_MERITS = MERIT_ADJECTIVES.flatMap((adjective) =>
  MERIT_NOUNS.map((noun) => `${adjective} ${noun}`),
);

/** A `forward` cue weighs the rest of its clause; any other weighs the clause up to it. */
const CUES = [
  {
    importance: IMPORTANCE.niceToHave,
    isForward: true,
    pattern: compilePhrases(
      `
        ideally, preferably, preferrably, preference for, preference to, preference of,
        preference on, preference may be given, prefers,
        preference will be given, prefer, preference given, preference is given, bonus if,
        bonus for, bonus point*, extra points, plus if, even better, great if,
        willing* to learn, eager* to learn, desire to learn, open* to learning, interest in,
        interested in, passion for, passionate about, curiosity about`,
      "g",
    ),
  },
  {
    importance: IMPORTANCE.niceToHave,
    pattern: compilePhrases(
      `
        preferred, prefered, preferable, desired, desirable, a plus, is plus, pluses, plusses,
        a bonus, an asset, an advantage, ${EMPHASIZED_MERITS.join(",")},
        advantageous, beneficial, is helpful, be helpful, very helpful,
        are helpful, helpful but, experience helpful, is useful, is ideal, be ideal, be great,
        nice to have*, good to have, highly valued, is valued, is welcome, appreciated,
        optional, not required, not necessary, not essential, not mandatory, not a must,
        not a requirement, isn't required, or willing* to learn, or a willingness to learn,
        or ability to learn, may be required`,
      "g",
    ),
  },
  // "Delivery driving helpful", but not "courteous and helpful".
  { importance: IMPORTANCE.niceToHave, pattern: /(?<!,| and) helpful(?=[.!]?$)/gi },
  {
    importance: IMPORTANCE.mustHave,
    pattern: compilePhrases("required, mandatory, a must, is essential, are essential", "g"),
  },
  {
    importance: IMPORTANCE.mustHave,
    isForward: true,
    pattern: compilePhrases("must, requires", "g"),
  },
];

const NOT_A_CUE_BEFORE = compileSuffixes("as, if, when, where, the, all, any, your, their, our");
const CONTRAST = `${buildAlternation("but, though, although, while, however")}\\b`;
const CLAUSE_BOUNDARY = new RegExp(
  `;| [-–—] |—|,? ${CONTRAST}(?! (?:is |are )?not)|, (?:with|and an?) `,
  "gi",
);
/** "Strong SQL, Python a plus": one comma and no conjunction is two clauses, not a list. */
const LAST_ITEM = /^[^,]+, (?=(?:(?!\b(?:and|or|etc)\b)[^,])+$)/i;
/** "Expertise in SQL, knowledge of R, Python experience a plus": each item is a clause. */
const OWN_CLAUSE = /^(?!and |or )\S+(?: \S+)? (?:experience|knowledge) (?:is )?$/i;
const FILLER_WORDS = createWordSet("a be but highly is it itd its strongly would");

/**
 * How much the job needs what `statement` names at `range`: the importance of its section, unless
 * wording such as "is a plus" covers the range.
 */
export function getImportance(statement, range) {
  const scopes = findScopes(statement);
  const scope = scopes.findLast(({ start, end }) => start <= range.start && range.start < end);
  if (scope) return scope.importance;
  const leadInScope = statement.leadIn && findScopes(statement.leadIn).at(-1);
  return leadInScope?.importance ?? IMPORTANCE_BY_KIND[statement.kind] ?? IMPORTANCE.expected;
}

const scopesByStatement = new WeakMap();

/** The ranges that cues cover. A later range overrides an earlier one. */
function findScopes(statement) {
  if (!scopesByStatement.has(statement)) {
    const { text } = statement;
    const parentheses = findParentheses(text);
    const scopes = [
      ...findClauseScopes(maskRanges(text, parentheses), 0),
      ...parentheses.flatMap((range) => findParenthesisScopes(text, range)),
    ];
    // Duties use the same words in other senses: "submit required reports", "the desired result".
    const isUsable = (scope) => isQualification(statement) || scope.endsClause;
    scopesByStatement.set(statement, scopes.filter(isUsable));
  }
  return scopesByStatement.get(statement);
}

// "(preferred)" weighs what stands before it; "(Tableau preferred)" weighs only its own content.
function findParenthesisScopes(text, { start, end }) {
  const content = text.slice(start + 1, end - 1);
  const cues = findCues(content);
  if (cues.length === 0) return [];
  if (!hasOnlyFillerWords(maskRanges(content, cues))) return findClauseScopes(content, start + 1);
  // "(Nice to have) Experience in retail"
  if (start === 0) return [{ start, end: text.length, importance: cues[0].importance }];

  const preceding = text.slice(0, start);
  const coversClause = text.length - end < 2 && findCues(preceding).length === 0;
  const separators = coversClause ? [";"] : [";", ",", " and "];
  const scopeStart = Math.max(...separators.map((separator) => preceding.lastIndexOf(separator)));
  return [{ start: scopeStart, end: start, importance: cues[0].importance, endsClause: true }];
}

function findClauseScopes(text, offset) {
  const boundaries = [...text.matchAll(CLAUSE_BOUNDARY)].map((match) => match.index);
  const cues = findCues(text);
  return cues.map((cue, index) => {
    // A boundary right before the cue, as in "ACLS - preferred", does not start a clause.
    const clauseStart = boundaries.findLast((boundary) => boundary < cue.start - 4) ?? 0;
    const clauseEnd = boundaries.find((boundary) => boundary > cue.end) ?? text.length;
    const start = Math.max(clauseStart, cues[index - 1]?.end ?? 0);
    const subject = text.slice(start, cue.start);
    const isForward =
      cue.isForward || text[cue.end] === ":" || (start === 0 && hasOnlyFillerWords(subject));
    const range = isForward
      ? { start: cue.start, end: clauseEnd }
      : { start: start + getSubjectOffset(subject, cue), end: cue.end };
    return {
      start: offset + range.start,
      end: offset + range.end,
      importance: cue.importance,
      endsClause: !isForward && !/^ \w/.test(text.slice(cue.end)),
    };
  });
}

function hasOnlyFillerWords(text) {
  return splitWords(text).every((word) => FILLER_WORDS.has(word));
}

function getSubjectOffset(subject, cue) {
  if (cue.importance !== IMPORTANCE.niceToHave) return 0;
  const lastItem = subject.split(", ").at(-1);
  const offset = subject.length - lastItem.length;
  const isOwnClause = OWN_CLAUSE.test(lastItem) && KNOWLEDGE_CUE.test(subject.slice(0, offset));
  return isOwnClause || LAST_ITEM.test(subject) ? offset : 0;
}

function findCues(text) {
  const cues = CUES.flatMap(({ pattern, ...cue }) =>
    [...text.matchAll(pattern)].map(({ 0: phrase, index }) => ({
      ...cue,
      start: index,
      end: index + phrase.length,
    })),
  ).sort((left, right) => left.start - right.start);
  return cues.filter(
    (cue, index) =>
      !(cues[index - 1]?.end > cue.start) &&
      !NOT_A_CUE_BEFORE.test(text.slice(Math.max(0, cue.start - 10), cue.start)),
  );
}
