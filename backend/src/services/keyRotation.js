const DEFAULT_BATCH_SIZE = 500;

/** Lists every `*_encrypted` column in PostgreSQL's catalog, as `{ tableName, columnName }`. */
export function listEncryptedColumns(database) {
  return database("information_schema.columns")
    .where("tableSchema", database.raw("current_schema()"))
    .whereLike("columnName", "%\\_encrypted")
    .orderBy(["tableName", "columnName"])
    .select("tableName", "columnName");
}

/** Selects the rows whose value in the column starts with another key id than the current one. */
function selectOutdatedRows({ database, encryption }, { tableName, columnName }) {
  const { currentKeyId } = encryption;
  return database(tableName).whereRaw("substr(??, 1, ?) <> ?", [
    columnName,
    currentKeyId.length,
    currentKeyId,
  ]);
}

/** Returns null for a value that neither key decrypts. */
function reencryptBytes(encryption, stored) {
  try {
    return encryption.encryptBytes(encryption.decryptBytes(stored));
  } catch {
    return null;
  }
}

/** Resolves to the number of rows updated: 1 or 0. */
async function rotateValue(context, column, id) {
  const { tableName, columnName } = column;
  const row = await selectOutdatedRows(context, column).where({ id }).first({ stored: columnName });
  const rotated = row && reencryptBytes(context.encryption, row.stored);
  if (!rotated) return 0;

  // Compare-and-swap: a value that the server has written since the read is left as it is.
  return context
    .database(tableName)
    .where({ id, [columnName]: row.stored })
    .update({ [columnName]: rotated });
}

/**
 * Re-encrypts one column with the current key. It locks one row at a time, and can be repeated.
 *
 * @returns `{ rotatedCount, remainingCount }`; a remaining value is still under another key
 */
export async function rotateColumn(context, column, batchSize = DEFAULT_BATCH_SIZE) {
  const selectBatch = () =>
    selectOutdatedRows(context, column).orderBy("id").limit(batchSize).select("id");

  let rotatedCount = 0;
  let rows = await selectBatch();
  while (rows.length > 0) {
    for (const { id } of rows) rotatedCount += await rotateValue(context, column, id);
    rows = await selectBatch().where("id", ">", rows.at(-1).id);
  }

  const [{ count: remainingCount }] = await selectOutdatedRows(context, column).count();
  return { rotatedCount, remainingCount };
}
