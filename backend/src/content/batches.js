// Small enough for a batch to be garbage-collected young, which keeps peak memory low.
const BATCH_SIZE = 100;

/** Calls `writeBatch` on successive slices of `rows`, and `onProgress(label, done, total)` after each. */
export async function writeInBatches(rows, writeBatch, onProgress) {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    await writeBatch(batch);
    onProgress?.("Writing", start + batch.length, rows.length);
  }
}
