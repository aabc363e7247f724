import { RANKS } from "@stepwell/rules/trajectories.js";
import { matchRole } from "../../reading/skills/roles.js";
import { createWordSet } from "../../reading/skills/wordSet.js";

const MAX_NEIGHBOUR_COUNT = 12;

const JUNIOR_WORDS = createWordSet("junior jr trainee intern apprentice");
const DEPUTY_WORDS = createWordSet("assistant asst associate deputy");
const RANK_WORDS = {
  entry: createWordSet("assistant aide clerk helper"),
  individual: createWordSet(`
    accountant administrator agent analyst consultant designer developer engineer nurse planner
    representative scientist specialist teacher technician therapist writer`),
  senior: createWordSet("senior sr lead principal supervisor"),
  manager: createWordSet("manager mgr"),
  director: createWordSet("director vp president chief"),
};

function listWords(title) {
  return title.toLowerCase().match(/\p{L}+/gu) ?? [];
}

/** Returns the rank of a job title, or null when neither the taxonomy nor its words show one. */
export function getTitleRank(title, taxonomy) {
  const role = matchRole(title, taxonomy);
  // Words of the role's own name, like "manager" in "Account Manager", are already in its rank.
  const modifiers = listWords(title).filter((word) => !listWords(role?.name ?? "").includes(word));
  const hasModifier = (words) => modifiers.some((word) => words.has(word));
  const rank =
    role?.rank ?? Object.keys(RANK_WORDS).findLast((key) => hasModifier(RANK_WORDS[key]));

  if (hasModifier(JUNIOR_WORDS)) return "entry";
  if (rank === "manager" || rank === "director") {
    // "Assistant Controller" names a role of its own, whose rank is already the lower one.
    const superiorTitle = listWords(title)
      .filter((word) => !DEPUTY_WORDS.has(word))
      .join(" ");
    const isDeputy = hasModifier(DEPUTY_WORDS) && matchRole(superiorTitle, taxonomy) === role;
    return isDeputy ? RANKS[RANKS.indexOf(rank) - 1] : rank;
  }
  return hasModifier(RANK_WORDS.senior) ? "senior" : (rank ?? null);
}

/**
 * Lists the names of roles that could lie between two titles, best first: those that both follow
 * the current role and lead to the target, then those that do either. None outranks both titles.
 */
export function listNeighbouringRoles(currentTitle, targetTitle, taxonomy) {
  const [currentRole, targetRole] = [currentTitle, targetTitle].map((title) =>
    matchRole(title, taxonomy),
  );
  const [currentRank, targetRank] = [currentTitle, targetTitle].map((title) =>
    getTitleRank(title, taxonomy),
  );
  const maxRankIndex = Math.max(
    RANKS.indexOf(currentRank),
    RANKS.indexOf(targetRank ?? "director"),
  );
  const countLinks = (role) =>
    [currentRole?.nextRoles.includes(role.id), role.nextRoles.includes(targetRole?.id)].filter(
      Boolean,
    ).length;

  const isEarlierRole = (role) =>
    role.nextRoles.includes(currentRole?.id) && !currentRole.nextRoles.includes(role.id);

  const linkedRoleNames = [...taxonomy.roles.values()]
    .filter((role) => role !== currentRole && role !== targetRole && !isEarlierRole(role))
    .filter((role) => countLinks(role) > 0 && RANKS.indexOf(role.rank) <= maxRankIndex)
    .sort((first, second) => countLinks(second) - countLinks(first))
    .map((role) => role.name);

  // The taxonomy has no seniority grades, so the grade above the current role and the one below a
  // senior target are added here.
  const gradeNames = [];
  if (currentRole && currentRank === "individual" && maxRankIndex > RANKS.indexOf("senior")) {
    gradeNames.push(`Senior ${currentRole.name}`);
  }
  if (targetRole?.rank === "individual" && targetRank === "senior" && targetRole !== currentRole) {
    gradeNames.push(targetRole.name);
  }
  return [...gradeNames, ...linkedRoleNames].slice(0, MAX_NEIGHBOUR_COUNT);
}
