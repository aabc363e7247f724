const MAX_NAMES_PER_LIST = 6;

function listNames(records) {
  return records.slice(0, MAX_NAMES_PER_LIST).map((record) => record.name);
}

/** Returns the computed facts that a written comparison rests on. They hold no quoted lines. */
export function buildComparisonFacts({ title, items, priorities, credentials }) {
  const listByStatus = (records, status) =>
    listNames(records.filter((record) => record.status === status));
  return {
    jobTitle: title,
    strengths: listByStatus(items, "have"),
    partialSkills: listByStatus(items, "partial"),
    missingSkills: listByStatus(items, "missing"),
    workOnFirst: listNames(items.filter((item) => priorities.itemIds.includes(item.id))),
    unmetCredentials: listByStatus(credentials, "not_found"),
  };
}
