import { readPosting } from "./posting/readPosting.js";
import { searchCertifications, searchRoles, searchSkills } from "./skills/search.js";

// The term that the taxonomy lacks makes the reader load the tagger and the dictionary.
const WARM_UP_POSTING = `Data Analyst
Responsibilities
- You will build reports for the finance team and present the findings
Requirements
- Bachelor's degree and 3+ years of experience
- Experience with Tableau, Chartwise or SQL
- PMP certification is a plus`;

/** Builds the indexes that are otherwise built on first use, which would stall every request. */
export function warmUpIndexes(taxonomy) {
  readPosting({ text: WARM_UP_POSTING }, taxonomy);
  for (const searchRecords of [searchSkills, searchRoles, searchCertifications]) {
    searchRecords("data", taxonomy, 1);
  }
}
