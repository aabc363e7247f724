// Usage: npm run -s read -- MODE FILE...
// Runs the built-in reader without a database and prints one line of JSON for each file.
//
// Each mode is a module in read/ that exports `readFile(buffer, { filePath, taxonomy, context })`.
// If it also exports `createContext(buffer, { filePath, taxonomy })`, the first file is passed to
// that function instead, and the result is the `context` of the remaining files.
import fs from "node:fs/promises";
import { ReadingError } from "../src/reading/readingError.js";
import { loadTaxonomy } from "../src/reading/skills/taxonomy.js";
import { resolveArgumentPath } from "./argumentPath.js";

const MODES = ["resume", "posting", "gap", "mentions"];
const FILE_ERROR_MESSAGES = {
  ENOENT: "That file doesn't exist.",
  EISDIR: "That is a directory, not a file.",
  EACCES: "You don't have permission to read that file.",
};

/** Returns `{ result }`, or `{ error }` with the user's message if the file is refused. */
async function runReader(readBuffer, file, options) {
  const filePath = resolveArgumentPath(file);
  try {
    return { result: await readBuffer(await fs.readFile(filePath), { filePath, ...options }) };
  } catch (error) {
    const message = error instanceof ReadingError ? error.message : FILE_ERROR_MESSAGES[error.code];
    if (!message) throw error;
    return { error: message };
  }
}

const [modeName, ...files] = process.argv.slice(2);
if (!MODES.includes(modeName) || files.length === 0) {
  console.error(`Usage: npm run -s read -- ${MODES.join("|")} FILE...`);
  process.exit(2);
}

const { readFile, createContext } = await import(`./read/${modeName}.js`);
const taxonomy = loadTaxonomy();
const setup = createContext ? await runReader(createContext, files.shift(), { taxonomy }) : {};

for (const file of files) {
  const startTime = performance.now();
  const { result, error } = setup.error
    ? setup
    : await runReader(readFile, file, { taxonomy, context: setup.result });
  const ms = Number((performance.now() - startTime).toFixed(1));
  console.log(JSON.stringify({ file, ms, error, ...result }));
}
