import { stripVTControlCharacters } from "node:util";
import iconv from "iconv-lite";
import { TITLE_NOUNS } from "../entries/titleWords.js";
import { HEADING_VOCABULARY } from "../sections/headings.js";

const UNUSUAL_CHARACTER = /[^\t -~•·–—‘’“”]/;
const UNUSUAL_SPACING = /\t|\s\s| \S \S | -[a-z]/;
const SPACE_BEFORE_HYPHEN = /(?<=[a-z]) -(?=[a-z])/g;
// UTF-8 that an earlier converter decoded as Windows-1252: "â€“" for a dash.
const MOJIBAKE = /[ÂÃ][\u00a0-\u00bf]|(?:â[€—–ž]|ï[¼‚])[^ -~]?/g;
const REPLACEMENTS = [
  // Calibri and Lato map their ligatures to unrelated letters.
  [/[Ɵঞ]/g, "ti"],
  [/Ʃ/g, "tt"],
  [/(?<=[a-z])Ō/g, "ft"],
  [/ƞ/g, "tf"],
  [/(?<=\p{L})\u00ad$/gu, "-"],
  [/Â(?!\p{L})|\p{Cf}|[®™]|\ufe0f/gu, ""],
  [/-?[‐‑‒−]/g, "-"],
  [/(?<=\p{L})(?!\s)[\p{Co}\p{Cc}\ufffd](?=\p{L})/gu, ""],
  // Symbol and icon fonts use private-use code points, as bullets and as separators.
  [/(?!\s)[\p{Co}\p{Cc}\p{Emoji_Presentation}\ufffd]/gu, " • "],
];
const LETTER_SPACED = /^(?:\S{1,3} ){3,}\S{1,3}$/;
const MIN_SINGLE_LETTER_SHARE = 0.6;
const MIN_RESTORED_WORD_LENGTH = 4;
const MAX_RESTORED_WORD_LENGTH = 16;

/** Repairs encoding artefacts and letter spacing, and turns a run of spaces into one tab. */
export function cleanText(text) {
  const repaired = UNUSUAL_CHARACTER.test(text) ? repairCharacters(text) : text;
  if (!UNUSUAL_SPACING.test(repaired)) return repaired.trim();
  return repaired
    .replace(SPACE_BEFORE_HYPHEN, "-")
    .split(/\t|\s{3,}/)
    .map((cell) => cell.trim().split(/\s\s/).map(collapseLetterSpacing).join(" "))
    .filter(Boolean)
    .join("\t");
}

function repairCharacters(text) {
  const decoded = stripVTControlCharacters(text).replace(MOJIBAKE, (sequence) => {
    const character = iconv.encode(sequence, "windows-1252").toString();
    return character.includes("\ufffd") ? "-" : character;
  });
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    decoded,
  ).normalize("NFKC");
}

function collapseLetterSpacing(text) {
  if (!LETTER_SPACED.test(text)) return text;
  const pieces = text.split(" ");
  const singleLetterCount = pieces.filter((piece) => /^[\p{L}\d]$/u.test(piece)).length;
  if (singleLetterCount < pieces.length * MIN_SINGLE_LETTER_SHARE) return text;
  return pieces
    .join("")
    .replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})(?=[\d&|])|(?<=[\d&|,])(?=\p{L})/gu, " ")
    .replace(/\p{L}{8,60}/gu, restoreWordBreaks);
}

// PDF.js reports the gap between letters and the gap between words alike, as one space.
function restoreWordBreaks(letters) {
  const lowerCase = letters.toLowerCase();
  const firstIndex = Math.max(0, letters.length - MAX_RESTORED_WORD_LENGTH);
  for (let index = firstIndex; index <= letters.length - MIN_RESTORED_WORD_LENGTH; index += 1) {
    const suffix = lowerCase.slice(index);
    if (HEADING_VOCABULARY.has(suffix) || TITLE_NOUNS.has(suffix)) {
      return `${restoreWordBreaks(letters.slice(0, index))} ${letters.slice(index)}`.trimStart();
    }
  }
  return letters.replace(/(?<=.{5})and$/i, " $&");
}
