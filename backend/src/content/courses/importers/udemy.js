const SECONDS_PER_HOUR = 3600;

export const udemyImporter = {
  columns: {
    title: { required: true },
    urlCourseLanding: { required: true },
    level: {},
    locale: {},
    durationSeconds: { type: "number" },
    isFree: { type: "boolean" },
    isPracticeTestCourse: { type: "boolean" },
    ratingAverage: { type: "number" },
    ratingCount: { type: "number" },
    updatedOn: { type: "date" },
  },
  toListing: (row) => ({
    provider: "udemy",
    title: row.title,
    url: row.urlCourseLanding,
    level: row.level,
    hours: row.durationSeconds ? row.durationSeconds / SECONDS_PER_HOUR : null,
    pricing: row.isFree ? "free" : null,
    rating: row.ratingAverage,
    reviews: row.ratingCount,
    asOf: row.updatedOn,
  }),
  getLanguage: (row) => row.locale,
  getSkipReason: (row) => (row.isPracticeTestCourse ? "a practice test, not a course" : null),
};
