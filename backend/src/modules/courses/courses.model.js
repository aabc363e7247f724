const COURSE_COLUMNS = `
  courses.id, courses.kind, courses.title, courses.url, courses.level, courses.hours,
  courses.is_hours_estimated, courses.pricing, courses.cost, courses.cost_max,
  courses.is_cost_typical, courses.currency, courses.skill_ids, courses.certification_id,
  courses.is_retired, courses.provider_id, providers.name AS provider,
  providers.initials AS provider_initials, providers.color AS provider_color,
  (listing->>'rating')::numeric AS rating, (listing->>'reviews')::integer AS review_count,
  listing->>'asOf' AS as_of,
  CASE WHEN courses.cost = providers.price THEN price_as_of ELSE listing->>'asOf' END AS cost_as_of`;

const PREFERENCE_COLUMNS = [
  "isFreeOnly",
  "budget",
  "preferredProviderIds",
  "excludedProviderIds",
  "subscribedProviderIds",
];

export function selectCourses(database) {
  return database("courses")
    .join("providers", "providers.id", "courses.providerId")
    .select(database.raw(COURSE_COLUMNS));
}

export function listCoursesById(database, courseIds) {
  return selectCourses(database).whereIn("courses.id", courseIds);
}

export function listCredentialCourses(database, certificationIds) {
  return selectCourses(database)
    .whereIn("certificationId", certificationIds)
    .where("courses.isRetired", false)
    .orderBy([{ column: "score", order: "desc" }, "key"]);
}

export function listSavedCourses(database, userId) {
  return selectCourses(database)
    .join("savedCourses", "savedCourses.courseId", "courses.id")
    .where({ userId })
    .orderBy([{ column: "savedAt", order: "desc" }, "title"]);
}

export function insertSavedCourse(database, row) {
  return database("savedCourses").insert(row).onConflict().ignore();
}

export function deleteSavedCourse(database, userId, courseId) {
  return database("savedCourses").where({ userId, courseId }).delete();
}

export function findPreferences(database, userId) {
  return database("coursePreferences").where({ userId }).first(PREFERENCE_COLUMNS);
}

export function upsertPreferences(database, userId, preferences) {
  return database("coursePreferences")
    .insert({ userId, ...preferences })
    .onConflict("userId")
    .merge();
}
