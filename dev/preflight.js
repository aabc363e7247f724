import { createDatabaseIfMissing } from "./database.js";
import { probePort } from "./ports.js";

const CONNECTION_ERROR_CODES = ["ECONNREFUSED", "ENOTFOUND", "EAI_AGAIN", "ETIMEDOUT", "ENOENT"];
const URL_REMEDY = "set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/stepwell_dev";

/** Returns the problem and its remedy, or null when the port is free. */
export async function findPortProblem(settingName, port) {
  try {
    await probePort(port);
    return null;
  } catch {
    return `Port ${port} is taken. Stop the program that uses it, or set ${settingName}=${port + 1}.`;
  }
}

/** Creates the database if it is missing. Returns the problem and its remedy, or null. */
export async function findDatabaseProblem(databaseUrl) {
  const { host, username } = new URL(databaseUrl);
  try {
    await createDatabaseIfMissing(databaseUrl);
    return null;
  } catch (error) {
    if (CONNECTION_ERROR_CODES.includes(error.code)) {
      return `PostgreSQL is not reachable at ${host}.\nStart it, or ${URL_REMEDY}`;
    }
    return [
      `PostgreSQL at ${host} refused the user "${username}": ${error.message}`,
      `Create a role that may create databases (createuser --createdb --pwprompt USER), then ${URL_REMEDY}`,
    ].join("\n");
  }
}
