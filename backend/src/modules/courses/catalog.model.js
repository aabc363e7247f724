import { toSnakeCaseRow } from "../../config/database.js";

const DERIVED_COLUMNS =
  `is_curated listing provider_id kind title url level hours is_hours_estimated
  length pricing cost cost_max is_cost_typical currency skill_ids certification_id score
  search_terms`.split(/\s+/);
const CATALOG_VIEWS = ["ranked_courses", "course_counts", "skill_courses"];

const joinColumns = (prefix) => DERIVED_COLUMNS.map((column) => prefix + column).join(", ");

/** Makes other catalog writers wait until the transaction ends. Readers are not blocked. */
export function lockCatalog(database) {
  return database.raw("LOCK TABLE courses IN SHARE ROW EXCLUSIVE MODE");
}

export function listListedCourses(database) {
  return database("courses").where({ isUnlisted: false }).select("key", "listing", "isCurated");
}

/** Returns the number of rows added or changed. */
export async function upsertCourses(database, rows) {
  const { rowCount } = await database.raw(
    `INSERT INTO courses (key, ${joinColumns("")})
     SELECT key, ${joinColumns("")} FROM json_populate_recordset(NULL::courses, ?)
     ON CONFLICT (key) DO UPDATE
     SET (is_unlisted, ${joinColumns("")}) = (false, ${joinColumns("excluded.")})
     WHERE (courses.is_unlisted, ${joinColumns("courses.")})
       IS DISTINCT FROM (false, ${joinColumns("excluded.")})`,
    [JSON.stringify(rows.map(toSnakeCaseRow))],
  );
  return rowCount;
}

export function unlistCourses(database, keys) {
  return database("courses").whereRaw("key = ANY(?)", [keys]).update({ isUnlisted: true });
}

export function listCourseLinks(database, providerIds) {
  const query = database("courses")
    .join("providers", "providers.id", "providerId")
    .where({ isUnlisted: false })
    .orderBy("key")
    .select("courses.id", "url", "isLinkDead", "hosts");
  return providerIds ? query.whereIn("providerId", providerIds) : query;
}

export function setLinkDead(database, courseIds, isLinkDead) {
  return database("courses").whereRaw("id = ANY(?)", [courseIds]).update({ isLinkDead });
}

export async function refreshCatalogViews(database) {
  await database.raw("ANALYZE providers, courses");
  for (const view of CATALOG_VIEWS) {
    await database.raw("REFRESH MATERIALIZED VIEW ??; ANALYZE ??", [view, view]);
  }
}
