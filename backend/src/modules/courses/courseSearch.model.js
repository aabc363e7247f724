import { selectCourses } from "./courses.model.js";

const MAX_RANK = 1_000_000_000;

/**
 * Restricts a query on any of the catalog's views.
 *
 * @param filters.maxCost admits a course that costs at most this, or that one of
 *   `subscribedProviderIds` includes; never one of unknown cost
 */
function applyFilters(query, filters) {
  const { providerIds, excludedProviderIds, subscribedProviderIds } = filters;
  const { kinds, levels, length, maxCost = null, isPaid } = filters;
  if (providerIds) query.whereIn("providerId", providerIds);
  else if (excludedProviderIds?.length) query.whereNotIn("providerId", excludedProviderIds);
  if (kinds) query.whereIn("kind", kinds);
  if (levels) query.whereIn("level", levels);
  if (length) query.where({ length });
  if (isPaid) query.whereRaw("cost IS DISTINCT FROM 0");
  if (maxCost !== null) {
    query.whereRaw("(cost <= ? OR (pricing = 'subscription' AND provider_id = ANY(?)))", [
      maxCost,
      subscribedProviderIds,
    ]);
  }
}

/** Loads the courses of `pageQuery`, which selects `courseId` and `position`, beside the total. */
async function loadPage(database, pageQuery, totalQuery) {
  const [items, { total }] = await Promise.all([
    selectCourses(database)
      .join(pageQuery.as("page"), "courseId", "courses.id")
      .orderBy("position"),
    totalQuery.first(),
  ]);
  return { total: total ?? 0, items };
}

export function browseCourses(database, filters, { limit, offset }) {
  const pageQuery = database("rankedCourses")
    .modify(applyFilters, filters)
    .select("courseId", "rank as position")
    .orderBy("rank")
    .limit(limit)
    .offset(offset);
  const totalQuery = database("courseCounts").modify(applyFilters, filters);
  return loadPage(database, pageQuery, totalQuery.sum("courseCount as total"));
}

/** Interleaves the skills: the best course of each in turn, then the second best of each. */
export function listCoursesBySkill(database, { skillIds, ...filters }, { limit, offset }) {
  const selectMatches = () => database("skillCourses").modify(applyFilters, filters);
  const bestOfSkill = selectMatches()
    .whereRaw("skill_id = requested.id")
    .select("courseId", database.raw("row_number() OVER (ORDER BY skill_rank) AS round"))
    .orderBy("skillRank")
    .limit(offset + limit);
  const pageQuery = database
    .fromRaw("unnest(?::text[]) WITH ORDINALITY AS requested (id, turn), LATERAL ? AS best", [
      skillIds,
      bestOfSkill,
    ])
    .select("courseId", database.raw("min(round * ? + turn) AS position", [skillIds.length]))
    .groupBy("courseId")
    .orderBy("position")
    .limit(limit)
    .offset(offset);
  const matches = selectMatches().whereIn("skillId", skillIds).distinct("rank");
  return loadPage(database, pageQuery, database.from(matches.as("matches")).count("* as total"));
}

/**
 * @param search.textQuery a tsquery
 * @param search.namedSkillId the skill that the text names, if any; courses about it come first
 */
export function searchCoursesByText(database, search, { limit, offset }) {
  const { textQuery, namedSkillId, skillIds, ...filters } = search;
  const matches = database("rankedCourses")
    .modify(applyFilters, filters)
    .whereRaw("search_vector @@ ?::tsquery", [textQuery]);
  if (skillIds) {
    matches.whereIn("rank", database("skillCourses").whereIn("skillId", skillIds).select("rank"));
  }
  const position = database.raw(
    "CASE WHEN main_skill_id = ? THEN rank ELSE rank + ? END AS position",
    [namedSkillId, MAX_RANK],
  );
  const pageQuery = matches.clone().select("courseId", position).orderBy("position");
  return loadPage(database, pageQuery.limit(limit).offset(offset), matches.count("* as total"));
}

/**
 * Reads only each skill's shortlist. Every row carries its `candidateSkillId` and `matchScore`.
 *
 * @param needs `{ skillId, levelBonuses }`, the latter by course level
 * @param ranking `{ preferredProviderIds, preferredBonus, mainSkillBonus, limit }`
 */
export function listCandidates(database, needs, filters, ranking) {
  const matchScore = database.raw(
    `score + (level_bonuses->>coalesce(level, 'all'))::integer
       + is_main::integer * :mainSkillBonus
       + (provider_id = ANY(:preferredProviderIds))::integer * :preferredBonus AS match_score`,
    ranking,
  );
  const bestOfSkill = database("skillCourses")
    .modify(applyFilters, filters)
    .whereRaw(`skill_id = need.id AND is_shortlisted`)
    .select("courseId", "skillId", "rank", matchScore)
    .orderByRaw("match_score DESC, rank")
    .limit(ranking.limit);
  const candidates = database
    .fromRaw(`unnest(?::text[], ?::jsonb[]) AS need (id, level_bonuses), LATERAL ? AS best`, [
      needs.map((need) => need.skillId),
      needs.map((need) => need.levelBonuses),
      bestOfSkill,
    ])
    .select("best.*");
  return selectCourses(database)
    .join(candidates.as("candidates"), "courseId", "courses.id")
    .select("skillId as candidateSkillId", "matchScore")
    .orderByRaw("match_score DESC, rank");
}
