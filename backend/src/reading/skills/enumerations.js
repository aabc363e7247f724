import { isConjunction } from "./syntax.js";
import { Separator } from "./tokens.js";

function splitIntoItems(tokens) {
  const items = [];
  for (const [index, token] of tokens.entries()) {
    if (isConjunction(token) && token.separator !== Separator.JOINED) continue;
    if (items.at(-1)?.lastIndex !== index - 1 || token.separator > Separator.SPACE) {
      items.push({ firstIndex: index, start: token.start, mentions: [] });
    }
    Object.assign(items.at(-1), { lastIndex: index, end: token.end });
  }
  return items;
}

/**
 * Splits `tokens` at punctuation and conjunctions.
 *
 * @param {{ start, end }[]} mentions sorted by `start`
 * @returns {{ firstIndex, lastIndex, start, end, mentions }[]} each item with the mentions in it
 */
export function listEnumerationItems(tokens, mentions) {
  const items = splitIntoItems(tokens);
  let firstItemIndex = 0;
  for (const mention of mentions) {
    while (items[firstItemIndex]?.end <= mention.start) firstItemIndex += 1;
    for (let index = firstItemIndex; items[index]?.start < mention.end; index += 1) {
      items[index].mentions.push(mention);
    }
  }
  return items;
}
