// Usage: npm run tagger:train -- FILE.jsonl...
// Each line of a file is a labelled sentence: {"text": "...", "gold": [[start, end], ...]}
import { readJsonLines } from "../src/content/jsonLines.js";
import { MODEL_PATH, writeShippedModel } from "../src/reading/skills/tagger/modelFile.js";
import { trainModel } from "../src/reading/skills/tagger/training.js";
import { loadTaxonomy } from "../src/reading/skills/taxonomy.js";
import { resolveArgumentPath } from "./argumentPath.js";

const filePaths = process.argv.slice(2).map(resolveArgumentPath);
if (filePaths.length === 0) {
  console.error("Usage: npm run tagger:train -- FILE.jsonl...");
  process.exit(2);
}

const sentences = filePaths.flatMap((filePath) => readJsonLines(filePath));
const model = trainModel(sentences, loadTaxonomy());
writeShippedModel(model);
console.log(
  `Trained on ${sentences.length} sentences; wrote ${model.size} features to ${MODEL_PATH}`,
);
