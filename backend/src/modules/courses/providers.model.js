export function listProviders(database) {
  return database("providers").orderBy("id");
}

export async function listProviderIds(database, lowerCaseNamesOrIds) {
  const rows = await database("providers")
    .whereIn("id", lowerCaseNamesOrIds)
    .orWhereRaw("lower(name) = ANY(?)", [lowerCaseNamesOrIds])
    .select("id");
  return rows.map(({ id }) => id);
}

function selectProviderSummaries(database) {
  return database("providers")
    .leftJoin("courseCounts", "providerId", "providers.id")
    .groupBy("providers.id")
    .select("id", "name", "type", "hosts", "summary", "initials", "color")
    .select("providers.pricing", "price", "priceMax", "priceAsOf")
    .select(
      database.raw("coalesce(sum(course_count), 0) AS course_count"),
      database.raw("coalesce(sum(course_count) FILTER (WHERE cost = 0), 0) AS free_count"),
    );
}

export function listProviderSummaries(database) {
  return selectProviderSummaries(database)
    .havingRaw("sum(course_count) > 0")
    .orderByRaw("sum(course_count) DESC, lower(name)");
}

export function findProviderSummary(database, providerId) {
  return selectProviderSummaries(database).where({ id: providerId }).first();
}

export function upsertProviders(database, providers) {
  const rows = providers.map((provider) => ({ ...provider, isRetired: false }));
  return database("providers").insert(rows).onConflict("id").merge();
}

export function retireProviders(database, providerIds) {
  return database("providers").whereIn("id", providerIds).update({ isRetired: true });
}
