const ORIGIN = "https://www.coursera.org";
const KINDS_BY_TYPE = {
  "professional certificate": "certification",
  "guided project": "project",
  project: "project",
};
// The middle of each range.
const WEEKS_BY_DURATION = {
  ONE_TO_FOUR_WEEKS: 2.5,
  ONE_TO_THREE_MONTHS: 8,
  THREE_TO_SIX_MONTHS: 20,
};

// `is_free` is not read: it predates the end of Coursera's free audits.
export const courseraImporter = {
  columns: {
    title: { required: true },
    url: { required: true },
    courseType: { required: true },
    difficulty: {},
    duration: {},
    skills: { type: "list" },
    language: {},
    rating: { type: "number" },
    reviewCount: { type: "number" },
  },
  toListing: (row) => ({
    provider: "coursera",
    title: row.title,
    url: row.url?.startsWith("/") ? ORIGIN + row.url : row.url,
    kind: KINDS_BY_TYPE[row.courseType?.toLowerCase()],
    level: row.difficulty,
    weeks: WEEKS_BY_DURATION[row.duration?.toUpperCase()],
    topics: row.skills,
    rating: row.rating,
    reviews: row.reviewCount,
  }),
  getLanguage: (row) => row.language,
};
