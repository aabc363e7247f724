import { selectCourses } from "./courses.model.js";

const MAX_RANK = 1_000_000_000;
const MAX_COUNTED_MATCHES = 500;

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

function selectTextMatches(database, { textQuery, skillIds, ...filters }, tsquerySql) {
  const matches = database("rankedCourses")
    .modify(applyFilters, filters)
    .whereRaw(`search_vector @@ ${tsquerySql}`, [textQuery]);
  if (!skillIds) return matches;
  return matches.whereIn(
    "rank",
    database("skillCourses").whereIn("skillId", skillIds).select("rank"),
  );
}

/**
 * Counting stops MAX_COUNTED_MATCHES past `offset`, and then `isTotalCapped` is true.
 *
 * @param search.textQuery a tsquery
 * @param search.namedSkillId the skill that the text names, if any; courses about it come first
 */
export async function searchCoursesByText(database, search, { limit, offset }) {
  const { namedSkillId } = search;
  const selectBest = (rankOffset) =>
    selectTextMatches(database, search, "?::tsquery")
      .select("courseId", database.raw("rank + ? AS position", [rankOffset]))
      .orderBy("rank")
      .limit(offset + limit);
  const groups = namedSkillId
    ? [
        selectBest(0).where({ mainSkillId: namedSkillId }),
        selectBest(MAX_RANK).whereRaw("main_skill_id IS DISTINCT FROM ?", [namedSkillId]),
      ]
    : [selectBest(0)];
  // PostgreSQL appends limited subqueries in order, and skips the second once the page is full.
  const pageQuery = database
    .from(database.unionAll(groups, true).as("best"))
    .limit(limit)
    .offset(offset);

  // The subselect hides the tsquery from the planner, which under a LIMIT would scan the table for
  // a common word, several times slower than the GIN index.
  const maxTotal = offset + MAX_COUNTED_MATCHES;
  const matches = selectTextMatches(database, search, "(SELECT ?::tsquery)")
    .select("rank")
    .limit(maxTotal);
  const page = await loadPage(
    database,
    pageQuery,
    database.from(matches.as("matches")).count("* as total"),
  );
  return { ...page, isTotalCapped: page.total === maxTotal };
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
