import { countSpareCharacters } from "./languageModel.js";

const countJsonCharacters = (value) => JSON.stringify(value).length;

/**
 * Shortens the top-level arrays of a JSON prompt's `input` until it fits the model's context. The
 * longest array loses its last item first, so order each by importance.
 */
export function fitInput(languageModel, prompt, input) {
  const fittedInput = structuredClone(input);
  const lists = Object.values(fittedInput)
    .filter(Array.isArray)
    .map((items) => ({ items, characterCount: countJsonCharacters(items) }));

  let excessCount = -countSpareCharacters(languageModel, prompt, input);
  while (excessCount > 0) {
    const [longest] = lists.sort((first, second) => second.characterCount - first.characterCount);
    if (longest.items.length === 0) break;
    const separatorLength = longest.items.length > 1 ? ",".length : 0;
    const removedCount = countJsonCharacters(longest.items.pop()) + separatorLength;
    longest.characterCount -= removedCount;
    excessCount -= removedCount;
  }
  return fittedInput;
}
