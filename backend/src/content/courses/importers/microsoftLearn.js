const MINUTES_PER_HOUR = 60;

function listTopics({ products, subjects }) {
  return [products, subjects].flat().flatMap((topic) => topic?.name || []);
}

// Without `columns`, the file is read as a JSON array.
export const microsoftLearnImporter = {
  toListing: (item) => ({
    provider: "microsoft-learn",
    title: item.title,
    url: item.url,
    kind: item.type === "certification" ? "certification" : "course",
    level: item.levels?.length > 1 ? "all" : item.levels?.[0]?.id,
    hours: item.durationInMinutes ? item.durationInMinutes / MINUTES_PER_HOUR : null,
    topics: listTopics(item),
    asOf: item.updatedAt && String(item.updatedAt).split(/[T ]/)[0],
  }),
  getLanguage: (item) => item.locale,
  getSkipReason: (item) =>
    item.type === "exam" ? "an exam, which is part of a certification" : null,
};
