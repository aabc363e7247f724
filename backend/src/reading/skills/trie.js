import { Separator } from "./tokens.js";

/**
 * Creates a node of a trie whose edges are token keys. `maxSeparator` is the loosest separator
 * that may precede the node's token, so a term spans a comma only if it is written with one.
 */
export function createTrieNode() {
  return { children: null, values: null, maxSeparator: Separator.SLASH };
}

/** Returns the node at the end of the path `tokens`, creating the nodes that are missing. */
export function insertPath(root, tokens) {
  let node = root;
  for (const [index, { key, separator }] of tokens.entries()) {
    node.children ??= new Map();
    if (!node.children.has(key)) node.children.set(key, createTrieNode());
    node = node.children.get(key);
    if (index > 0 && separator > node.maxSeparator) node.maxSeparator = separator;
  }
  return node;
}

export function insertValue(root, tokens, value) {
  const node = insertPath(root, tokens);
  node.values ??= [];
  node.values.push(value);
}

/**
 * Follows `tokens` from `firstIndex` down from `startNode`.
 *
 * @returns {{ values, firstIndex, lastIndex } | null} the longest path that ends in values
 */
export function findLongestPath(startNode, tokens, firstIndex) {
  let longestPath = null;
  let node = startNode;
  for (let index = firstIndex; index < tokens.length; index += 1) {
    node = node.children?.get(tokens[index].key);
    if (!node || (index > firstIndex && tokens[index].separator > node.maxSeparator)) break;
    if (node.values) longestPath = { values: node.values, firstIndex, lastIndex: index };
  }
  return longestPath;
}
