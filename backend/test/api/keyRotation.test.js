import { afterAll, beforeEach, expect, test } from "vitest";
import { createDatabase } from "../../src/config/database.js";
import { createEncryption } from "../../src/services/encryption.js";
import { rotateColumn } from "../../src/services/keyRotation.js";
import { runScript } from "../support/runScript.js";
import { createTestDatabase, waitUntilQueryBlocked } from "../support/testDatabase.js";

const [OLD_KEY, NEW_KEY, UNKNOWN_KEY] = ["old", "new", "unknown"].map((seed) =>
  Buffer.alloc(32, seed).toString("base64"),
);
const NOTES_COLUMN = { tableName: "notes", columnName: "text_encrypted" };

const testDatabase = await createTestDatabase();
const database = createDatabase(testDatabase.url, { poolSize: 3 });
const context = { database, encryption: createEncryption(NEW_KEY, OLD_KEY) };

// No migration creates this table, so the script can only find it in the catalog.
await database.raw("CREATE TABLE notes (id serial PRIMARY KEY, text_encrypted bytea)");
beforeEach(async () => {
  await database("notes").truncate();
});
afterAll(async () => {
  await database.destroy();
  await testDatabase.drop();
});

function insertNotes(dataKey, texts) {
  const { encryptJson } = createEncryption(dataKey);
  return database("notes").insert(
    texts.map((text) => ({ textEncrypted: text && encryptJson(text) })),
  );
}

async function readNotesWithNewKey() {
  const rows = await database("notes").orderBy("id");
  return rows.map((row) => createEncryption(NEW_KEY).decryptJson(row.textEncrypted));
}

function runRotationScript() {
  const keys = { DATA_KEY: NEW_KEY, PREVIOUS_DATA_KEY: OLD_KEY };
  return runScript("rotateDataKey.js", [], { DATABASE_URL: testDatabase.url, ...keys });
}

test("the script leaves every value readable with the new key alone", async () => {
  await insertNotes(OLD_KEY, ["first", null]);
  await insertNotes(NEW_KEY, ["second"]);

  expect(await runRotationScript()).toMatchObject({ exitCode: 0, stderr: "" });
  expect(await readNotesWithNewKey()).toEqual(["first", null, "second"]);
});

test("the script fails on a value under an unknown key, and rotates the others", async () => {
  await insertNotes(UNKNOWN_KEY, ["first"]);
  await insertNotes(OLD_KEY, ["second"]);

  expect(await runRotationScript()).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining("notes.text_encrypted: 1 re-encrypted, 1 remaining"),
  });
});

test("a column is rotated across batches", async () => {
  await insertNotes(OLD_KEY, ["1", "2", "3", "4", "5"]);

  const counts = await rotateColumn(context, NOTES_COLUMN, 2);

  expect(counts).toEqual({ rotatedCount: 5, remainingCount: 0 });
});

test("a value that the server writes during the rotation is kept", async () => {
  await insertNotes(OLD_KEY, ["before"]);
  const serverTransaction = await database.transaction();
  await serverTransaction("notes").update({
    textEncrypted: context.encryption.encryptJson("after"),
  });

  const rotation = rotateColumn(context, NOTES_COLUMN);
  await waitUntilQueryBlocked(database);
  await serverTransaction.commit();
  await rotation;

  expect(await readNotesWithNewKey()).toEqual(["after"]);
});
