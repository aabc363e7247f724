import os from "node:os";
import { fileURLToPath } from "node:url";
import knex from "knex";
import pg from "pg";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;
const DEADLOCK_DETECTED = "40P01";
const MAX_TRANSACTION_ATTEMPTS = 3;

// pg takes its default user from $USER, which may be unset.
pg.defaults.user ??= os.userInfo().username;
// A DATE stays "YYYY-MM-DD"; as a Date object it would shift with the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function toSnakeCase(identifier) {
  return identifier.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** For rows that reach SQL as JSON, where knex doesn't convert the keys. */
export function toSnakeCaseRow(row) {
  return Object.fromEntries(Object.entries(row).map(([key, value]) => [toSnakeCase(key), value]));
}

function toCamelCase(identifier) {
  return identifier.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());
}

function isRow(value) {
  return value?.constructor === Object;
}

function camelizeRows(rows) {
  const columns = Object.keys(rows[0]).map((column) => [column, toCamelCase(column)]);
  return rows.map((row) => {
    const record = {};
    for (const [column, key] of columns) record[key] = row[column];
    return record;
  });
}

function camelizeResult(result) {
  if (isRow(result)) return camelizeRows([result])[0];
  return Array.isArray(result) && isRow(result[0]) ? camelizeRows(result) : result;
}

/**
 * Creates the knex instance. Identifiers are camelCase in JavaScript and snake_case in SQL; only
 * `raw` fragments, and the rows of a whole `raw` query, use the SQL spelling.
 */
export function createDatabase(url, { poolSize = 2, logger } = {}) {
  return knex({
    client: "pg",
    connection: { connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    migrations: { directory: MIGRATIONS_DIRECTORY },
    // Keeps bound values out of error messages, and so out of logs.
    compileSqlOnError: false,
    log: { warn: (message) => logger?.warn(message), error: (message) => logger?.error(message) },
    wrapIdentifier: (identifier, quote) => quote(toSnakeCase(identifier)),
    postProcessResponse: camelizeResult,
  });
}

/**
 * Calls `callback` with a context whose `database` is a transaction, joining one that is open.
 * After a deadlock it is called again, so it must have no effect outside the database.
 */
export async function runInTransaction(context, callback, attemptNumber = 1) {
  if (context.database.isTransaction) return callback(context);
  try {
    return await context.database.transaction((database) => callback({ ...context, database }));
  } catch (error) {
    // A cascading delete locks parent before child, while a write in flight may do the reverse.
    if (error.code !== DEADLOCK_DETECTED || attemptNumber === MAX_TRANSACTION_ATTEMPTS) throw error;
    return runInTransaction(context, callback, attemptNumber + 1);
  }
}

/** Makes other transactions that lock `key` wait until this one ends. */
export function lockKey(database, key) {
  return database.raw("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", [key]);
}
