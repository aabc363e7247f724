import { memoizeIndex } from "./indexCache.js";
import { listTerms } from "./names.js";
import { tokenizeText } from "./tokens.js";
import { createWordSet } from "./wordSet.js";

const SENIORITY_WORDS = createWordSet(`
  senior sr junior jr principal entry mid level i ii iii iv v 1 2 3 4 5 interim acting freelance
  temporary remote prn trainee intern`);
const FILLER_WORDS = createWordSet("of and the");
const ABBREVIATIONS = new Map(
  Object.entries({
    admin: "administrator",
    asst: "assistant",
    coord: "coordinator",
    dev: "developer",
    dir: "director",
    engr: "engineer",
    exec: "executive",
    mgr: "manager",
    rep: "representative",
  }),
);
// Splits "Nurse, ICU", "Analyst (Remote)" and "Cook / Cashier", but not "UI/UX Designer".
const PART_SEPARATOR = /[,;:|()–—]| - |- | \/ |(?<=[a-z]{3})\/| (?:at|in) /;
// In "Assistant to the Controller" only the first part is the person's own role.
const OTHER_PARTY = / (?:to|for) .*/i;
// "Clinical Manager - RN" ends in a credential, not in a second title.
const TRAILING_CREDENTIAL = /(?:,| [-–]) [A-Z]{2,3}$/;
const MAX_TITLE_LENGTH = 200;

function listTitleWords(title) {
  return tokenizeText(title)
    .map(({ key }) => ABBREVIATIONS.get(key) ?? key)
    .filter((word) => !FILLER_WORDS.has(word));
}

/** Ignores word order, so that "Director of Marketing" equals "Marketing Director". */
function buildUnorderedKey(words) {
  return `unordered:${words.toSorted().join(" ")}`;
}

const getRolesByKey = memoizeIndex((taxonomy) => {
  const rolesByKey = new Map();
  for (const role of taxonomy.roles.values()) {
    for (const words of listTerms(role).map(listTitleWords)) {
      rolesByKey.set(words.join(" "), role).set(buildUnorderedKey(words), role);
    }
  }
  return rolesByKey;
});

function removeSeniority(words) {
  return words.filter((word) => !SENIORITY_WORDS.has(word));
}

/** Returns the normalised words of a job `title`, without those for seniority. */
export function listCoreTitleWords(title) {
  return removeSeniority(listTitleWords(title));
}

function listExactKeys(words) {
  const coreWords = removeSeniority(words);
  return [words.join(" "), coreWords.join(" "), buildUnorderedKey(coreWords)];
}

/** The head noun comes last: a "Pediatric Staff Nurse" is a nurse, a "Nurse Recruiter" is not. */
function listSuffixKeys(words) {
  return removeSeniority(words).map((_word, index, coreWords) => coreWords.slice(index).join(" "));
}

/** Returns the role record that the job `title` names, or null. */
export function matchRole(title, taxonomy) {
  if (!title || title.length > MAX_TITLE_LENGTH) return null;
  const ownTitle = title.replace(OTHER_PARTY, "").replace(TRAILING_CREDENTIAL, "");
  const parts = ownTitle.split(PART_SEPARATOR).map(listTitleWords);
  const keys = [
    ...listExactKeys(listTitleWords(title)),
    ...listExactKeys(parts.slice(0, 2).flat()),
    ...parts.flatMap((words) => [...listExactKeys(words), ...listSuffixKeys(words)]),
  ];
  const rolesByKey = getRolesByKey(taxonomy);
  return rolesByKey.get(keys.find((key) => rolesByKey.has(key))) ?? null;
}
