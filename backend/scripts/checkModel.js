// Usage: npm run model:check [-- PROMPT_NAME...]
// Runs the prompts against MODEL_URL, prints each reply, and reports valid replies and time.
//
// Each module in modelChecks/ exports `prompt` and `buildInputs(taxonomy)`, a list of example inputs.
import fs from "node:fs";
import { loadSettings } from "../src/config/environment.js";
import { loadTaxonomy } from "../src/reading/skills/taxonomy.js";
import { createLanguageModel } from "../src/services/languageModel.js";
import { ModelError } from "../src/services/modelError.js";

const CHECKS_DIRECTORY = new URL("modelChecks/", import.meta.url);

async function loadChecks(promptNames) {
  const fileNames = fs.readdirSync(CHECKS_DIRECTORY).filter((name) => name.endsWith(".js"));
  const checks = await Promise.all(
    fileNames.map((name) => import(new URL(name, CHECKS_DIRECTORY))),
  );
  return checks.filter(
    ({ prompt }) => promptNames.length === 0 || promptNames.includes(prompt.name),
  );
}

async function runCheck(languageModel, prompt, inputs) {
  const startTime = performance.now();
  let validCount = 0;
  for (const input of inputs) {
    try {
      const reply = await languageModel.generateReply(prompt, input);
      console.log(`${prompt.name}: ${JSON.stringify(reply)}\n`);
      validCount += 1;
    } catch (error) {
      if (!(error instanceof ModelError)) throw error;
      console.log(`${prompt.name}: ${error.code} ${error.cause?.message ?? ""}\n`);
    }
  }
  const meanMs = Math.round((performance.now() - startTime) / inputs.length);
  return { prompt: prompt.name, validCount, inputCount: inputs.length, meanMs };
}

const settings = loadSettings({ names: ["MODEL_URL", "MODEL_NAME", "MODEL_CONTEXT_TOKENS"] });
if (!settings.MODEL_URL) {
  console.error("MODEL_URL is required, for example http://localhost:8080/v1");
  process.exit(2);
}

const languageModel = createLanguageModel(settings);
const taxonomy = loadTaxonomy();
const results = [];
for (const { prompt, buildInputs } of await loadChecks(process.argv.slice(2))) {
  results.push(await runCheck(languageModel, prompt, buildInputs(taxonomy)));
}
console.table(results);
if (results.some(({ validCount, inputCount }) => validCount < inputCount)) process.exitCode = 1;
