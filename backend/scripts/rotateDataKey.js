// Usage: npm run key:rotate
import { createEncryption } from "../src/services/encryption.js";
import { listEncryptedColumns, rotateColumn } from "../src/services/keyRotation.js";
import { runDatabaseScript } from "./databaseScript.js";

async function rotateDataKey({ database, settings }) {
  const encryption = createEncryption(settings.DATA_KEY, settings.PREVIOUS_DATA_KEY);

  let totalRemainingCount = 0;
  for (const column of await listEncryptedColumns(database)) {
    const { rotatedCount, remainingCount } = await rotateColumn({ database, encryption }, column);
    const columnLabel = `${column.tableName}.${column.columnName}`;
    console.log(`${columnLabel}: ${rotatedCount} re-encrypted, ${remainingCount} remaining`);
    totalRemainingCount += remainingCount;
  }

  if (totalRemainingCount > 0) {
    throw new Error(
      `Values not under DATA_KEY: ${totalRemainingCount}. Either PREVIOUS_DATA_KEY does not ` +
        "decrypt them, or a server still writes with the old key. Keep the old key and run again.",
    );
  }
  console.log("Every value is under DATA_KEY. PREVIOUS_DATA_KEY can be removed.");
}

await runDatabaseScript(rotateDataKey, ["DATA_KEY", "PREVIOUS_DATA_KEY"]);
