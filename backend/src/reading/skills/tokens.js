import { normalizeWord } from "./wordForms.js";

/** What stands between a token and the previous one, from the tightest bond to the loosest. */
export const Separator = { JOINED: 0, SPACE: 1, SLASH: 2, BRACKET: 3, COMMA: 4, BREAK: 5 };

export const Casing = { LOWER: "lower", TITLE: "title", UPPER: "upper", MIXED: "mixed" };

const TOKEN_PATTERNS = [
  /(?:[A-Z]\.){1,5}[A-Z](?![\p{L}\p{N}])/u, // R.N.
  /\.(?:NET|Net|net)(?!\p{L})/u,
  /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’]\p{L}{1,2}(?!\p{L}))?(?:\+\+|[+#](?![\p{L}\p{N}]))?/u, // C++
  /°[CF](?!\p{L})/u,
  /&/u,
];
const TOKEN = new RegExp(TOKEN_PATTERNS.map((pattern) => pattern.source).join("|"), "gu");

// A bare domain is not an address, since products are named so: Salesforce.com, Socket.io.
const ADDRESS_MARKER = /:\/\/|www\.|\w@[\w-]{1,63}\.\w|\w\.(?:com|org|edu|gov|dev|me)\/[a-z]/;

const MAX_CACHED_WORDS = 50_000;
const MAX_CACHED_WORD_LENGTH = 40;
const wordCache = new Map();

function getCasing(word, lowerCaseWord) {
  if (word === lowerCaseWord) return Casing.LOWER;
  if (word === word.toUpperCase() || /^[A-Z]{2,}['’]?s$/.test(word)) return Casing.UPPER;
  return word.slice(1) === lowerCaseWord.slice(1) ? Casing.TITLE : Casing.MIXED;
}

function analyzeWord(word) {
  const cached = wordCache.get(word);
  if (cached) return cached;
  const lower = word.toLowerCase();
  const analysis = { key: normalizeWord(word), lower, casing: getCasing(word, lower) };
  if (wordCache.size >= MAX_CACHED_WORDS) wordCache.clear();
  if (word.length <= MAX_CACHED_WORD_LENGTH) wordCache.set(word, analysis);
  return analysis;
}

function classifySeparator(gap, nextWord) {
  if (gap === " ") return Separator.SPACE;
  if (gap === ", ") return Separator.COMMA;
  // Pasted text often loses the white space between sentences: "sales goals.Prepare reports".
  if (/^[.:*]$/.test(gap) && /^[A-Z][a-z]{3}/.test(nextWord)) return Separator.BREAK;
  if (/^[-‐‑._*\u00ad]?$/.test(gap)) return Separator.JOINED;
  if (/^-?[ \u00a0®™'’]*$/.test(gap)) return Separator.SPACE;
  if (/[.!?:\n]/.test(gap)) return Separator.BREAK;
  if (gap.trim() === "/") return Separator.SLASH;
  return /^[\s()[\]"“”]+$/.test(gap) && gap.trim() ? Separator.BRACKET : Separator.COMMA;
}

function maskAddresses(text) {
  if (!ADDRESS_MARKER.test(text)) return text;
  return text.replace(/[^\s,;|()]+/g, (word) =>
    ADDRESS_MARKER.test(word) ? "\n".repeat(word.length) : word,
  );
}

/**
 * Splits `text` into words, leaving out URLs and e-mail addresses.
 *
 * @returns {{ text, lower, key, casing, start, end, separator }[]} `key` is the normalised word.
 */
export function tokenizeText(text) {
  const maskedText = maskAddresses(text);
  const tokens = [];
  let previousEnd = 0;
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(maskedText); match; match = TOKEN.exec(maskedText)) {
    const { key, lower, casing } = analyzeWord(match[0]);
    const start = match.index;
    const end = TOKEN.lastIndex;
    const gap = maskedText.slice(previousEnd, start);
    const separator = tokens.length > 0 ? classifySeparator(gap, match[0]) : Separator.BREAK;
    tokens.push({ text: match[0], lower, key, casing, start, end, separator });
    previousEnd = end;
  }
  return tokens;
}
