// The export's links name a staging host, which serves the same paths as the public one.
const STAGING_ORIGIN = /^https?:\/\/[\w-]+\.ocw\.mit\.edu/i;
const PUBLIC_ORIGIN = "https://ocw.mit.edu";

export const mitOcwImporter = {
  columns: {
    crTitle: { required: true },
    crUrl: { required: true },
    crLanguage: {},
    crKeywords: { type: "list" },
  },
  toListing: (row) => ({
    provider: "mit-ocw",
    title: row.crTitle,
    url: row.crUrl?.replace(STAGING_ORIGIN, PUBLIC_ORIGIN),
    topics: row.crKeywords,
  }),
  getLanguage: (row) => row.crLanguage,
};
