import { countSpareCharacters } from "../../services/languageModel.js";
import { ModelError } from "../../services/modelError.js";

// A small model on a CPU must read a part and reply within the client's 30-second timeout.
const MAX_PART_LENGTH = 4000;
const MIN_PART_LENGTH = 1000;
const KNOWN_NAMES_SHARE = 0.3;
// A chunk fits in the shortest part even if JSON escapes every character.
const LINE_CHUNK = /\S.{0,399}(?=\s|$)|\S{400}/g;

/** Groups consecutive `texts` so that each group is at most `maxLength` characters as JSON. */
function groupByLength(texts, maxLength) {
  const groups = [];
  let spareLength = 0;
  for (const text of texts) {
    const length = JSON.stringify(text).length + ",".length;
    if (length > spareLength) {
      groups.push([]);
      spareLength = maxLength;
    }
    groups.at(-1).push(text);
    spareLength -= length;
  }
  return groups;
}

/**
 * Splits a document into inputs for `prompt` that each fit the model's context. Throws a
 * ModelError when the context is too small for any.
 */
export function splitIntoParts(languageModel, prompt, { lines, knownNames }) {
  const spareLength = countSpareCharacters(languageModel, prompt, { lines: [], known: [] });
  const partLength = Math.min(MAX_PART_LENGTH, spareLength / (1 + KNOWN_NAMES_SHARE));
  if (partLength < MIN_PART_LENGTH) throw new ModelError("context_exceeded");

  const [known = []] = groupByLength(knownNames, partLength * KNOWN_NAMES_SHARE);
  const chunks = lines.flatMap((line) => line.match(LINE_CHUNK) ?? []);
  return groupByLength(chunks, partLength).map((partLines) => ({ lines: partLines, known }));
}
