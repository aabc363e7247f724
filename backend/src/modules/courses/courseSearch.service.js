import { LEVELS } from "@stepwell/rules/levels.js";
import { removeDuplicates } from "../../grouping.js";
import { findSkillByName } from "../../reading/skills/names.js";
import { searchSkills } from "../../reading/skills/search.js";
import { describeCourse, getCourse, getPreferences } from "./courses.service.js";
import * as model from "./courseSearch.model.js";
import * as providers from "./providers.service.js";
import { getLevelBonuses, MATCH_POINTS } from "./ranking.js";
import { buildTextSearch } from "./searchTerms.js";

const DEFAULT_CANDIDATE_COUNT = 6;
const MAX_ALTERNATIVE_COUNT = 4;
const ENTRY_LEVELS = { intermediate: LEVELS.basic, advanced: LEVELS.working };

function toPreferenceFilters({ isFreeOnly, budget, excludedProviderIds, subscribedProviderIds }) {
  return { maxCost: isFreeOnly ? 0 : budget, excludedProviderIds, subscribedProviderIds };
}

/** An unknown name is kept as it is, and so matches no course. */
function resolveSkillIds(namesOrIds, taxonomy) {
  const skillIds = namesOrIds.map((value) =>
    taxonomy.skills.has(value) ? value : (findSkillByName(value, taxonomy)?.id ?? value),
  );
  return [...new Set(skillIds)];
}

async function buildFilters(context, query, preferences) {
  const { skill, provider, kind, level, length, price, ignorePreferences } = query;
  return {
    ...toPreferenceFilters(preferences),
    ...(ignorePreferences && { maxCost: null, excludedProviderIds: [] }),
    ...(price === "free" && { maxCost: 0 }),
    isPaid: price === "paid",
    skillIds: skill && resolveSkillIds(skill, context.taxonomy),
    providerIds: provider && (await providers.findProviderIds(context, provider)),
    kinds: kind && [kind],
    levels: level && [level, "all"],
    length,
  };
}

async function searchByText({ database, taxonomy }, text, filters, page) {
  const runSearch = (searchText) =>
    model.searchCoursesByText(
      database,
      { ...filters, ...buildTextSearch(searchText, taxonomy) },
      page,
    );
  const result = await runSearch(text);
  if (result.total > 0 || findSkillByName(text, taxonomy)) return result;

  // The taxonomy's search forgives typos.
  const [skill] = searchSkills(text, taxonomy, 1);
  const correctedResult = skill && (await runSearch(skill.name));
  return correctedResult?.total ? { ...correctedResult, correctedQuery: skill.name } : result;
}

function findPage(context, { q: text, limit, offset }, filters) {
  const page = { limit, offset };
  if (text) return searchByText(context, text, filters, page);
  if (filters.skillIds) return model.listCoursesBySkill(context.database, filters, page);
  return model.browseCourses(context.database, filters, page);
}

/** @param query as `courseQuerySchema` gives it */
export async function searchCourses(context, userId, query) {
  const preferences = await getPreferences(context, userId);
  const page = await findPage(context, query, await buildFilters(context, query, preferences));
  return { ...page, items: page.items.map((row) => describeCourse(row, preferences)) };
}

/**
 * Finds each skill's best active courses within `preferences`, in one query whose cost depends on
 * the number of skills and providers, not of courses.
 *
 * @param needs `{ skillId, level }`, with the user's current level in the skill
 * @param options.limit candidates for each skill
 * @returns a Map by skill id of courses with their `matchScore`, best first
 */
export async function findCandidates({ database }, needs, preferences, options = {}) {
  const { kinds = ["course"], limit = DEFAULT_CANDIDATE_COUNT } = options;
  const levelsBySkillId = new Map(needs.map(({ skillId, level }) => [skillId, level]));
  const rows = await model.listCandidates(
    database,
    [...levelsBySkillId].map(([skillId, level]) => ({
      skillId,
      levelBonuses: getLevelBonuses(level),
    })),
    { ...toPreferenceFilters(preferences), kinds },
    {
      preferredProviderIds: [
        ...preferences.preferredProviderIds,
        ...preferences.subscribedProviderIds,
      ],
      preferredBonus: MATCH_POINTS.preferredProvider,
      mainSkillBonus: MATCH_POINTS.mainSkill,
      limit,
    },
  );
  const candidates = new Map(needs.map(({ skillId }) => [skillId, []]));
  for (const { candidateSkillId, ...row } of rows) {
    candidates.get(candidateSkillId).push(describeCourse(row, preferences));
  }
  return candidates;
}

/** Lists the best courses for one gap. Each alternative skill, then each provider, is represented. */
export async function recommendCourses(context, userId, { skill, level, limit }) {
  const needs = resolveSkillIds(skill, context.taxonomy).map((skillId) => ({ skillId, level }));
  const preferences = await getPreferences(context, userId);
  const kinds = ["course", "certification"];
  const lists = [...(await findCandidates(context, needs, preferences, { kinds })).values()];

  const bestOfEachSkill = lists.flatMap((courses) => courses.slice(0, 1));
  const ranked = lists.flat().sort((first, second) => second.matchScore - first.matchScore);
  const bestOfEachProvider = removeDuplicates(
    [...bestOfEachSkill, ...ranked],
    ({ providerId }) => providerId,
  );
  return removeDuplicates(
    [...bestOfEachSkill, ...bestOfEachProvider, ...ranked],
    ({ id }) => id,
  ).slice(0, limit);
}

/** Lists the best course of each other provider for the main skill of `course`. */
async function listAlternatives(context, userId, course) {
  const [skillId] = course.skillIds;
  if (!skillId) return [];
  const preferences = await getPreferences(context, userId);
  // A retired course may be replaced by another of the same provider.
  const ownProviderIds = course.isRetired ? [] : [course.providerId];
  const excludedProviderIds = [...preferences.excludedProviderIds, ...ownProviderIds];
  const candidates = await findCandidates(
    context,
    [{ skillId, level: ENTRY_LEVELS[course.level] ?? LEVELS.none }],
    { ...preferences, excludedProviderIds },
    { limit: DEFAULT_CANDIDATE_COUNT * MAX_ALTERNATIVE_COUNT },
  );
  return removeDuplicates(candidates.get(skillId), ({ providerId }) => providerId).slice(
    0,
    MAX_ALTERNATIVE_COUNT,
  );
}

export async function getCourseDetails(context, userId, courseId) {
  const course = await getCourse(context, userId, courseId);
  const skills = course.skillIds
    .flatMap((skillId) => context.taxonomy.skills.get(skillId) ?? [])
    .map(({ id, name }) => ({ id, name }));
  return { ...course, skills, alternatives: await listAlternatives(context, userId, course) };
}
