import { sliceField } from "./fields.js";

const NAME_WORD = "[A-Z][\\w&'’-]*";
const ROLE_PHRASE = new RegExp(
  `\\b(?:(?:as|was|am|been|became) (?:an?|the)|as) (?<title>[\\w /-]{3,40}?) (?:at|for|with|in) (?:the )?(?<employer>${NAME_WORD}(?: (?:of |& )?${NAME_WORD}){0,5})`,
  "dg",
);
const MAX_DATE_DISTANCE = 40;

/** Finds roles that are told in sentences: "I worked as a cashier at Elm Market from 2019 to 2021". */
export function findNarrativeEntries(line) {
  return [...line.text.matchAll(ROLE_PHRASE)].flatMap((match) => {
    const { groups } = match.indices;
    const title = sliceField({ line }, ...groups.title);
    const employer = sliceField({ line }, ...groups.employer);
    const isInSameSentence = ({ start, end }) => {
      const gap =
        start > match.index
          ? line.text.slice(employer.end, start)
          : line.text.slice(end, match.index);
      return gap.length <= MAX_DATE_DISTANCE && !gap.includes(". ");
    };
    const period = title?.kind === "title" && line.periods.find(isInSameSentence);
    return period ? { title, employer, period, lines: [], allLines: [line] } : [];
  });
}
