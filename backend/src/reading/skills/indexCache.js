/**
 * Wraps `buildIndex` so that it runs once for each taxonomy, on first use. A process thereby pays
 * only for the indexes that it queries.
 */
export function memoizeIndex(buildIndex) {
  const indexes = new WeakMap();
  return (taxonomy) => {
    if (!indexes.has(taxonomy)) indexes.set(taxonomy, buildIndex(taxonomy));
    return indexes.get(taxonomy);
  };
}
