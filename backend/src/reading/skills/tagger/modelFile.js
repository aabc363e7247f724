import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { readJsonLines } from "../../../content/jsonLines.js";

export const MODEL_PATH = fileURLToPath(new URL("weights.jsonl", import.meta.url));

let shippedModel;

/** Returns the model that ships with the reader, loading it on first use. */
export function getShippedModel() {
  shippedModel ??= new Map(readJsonLines(MODEL_PATH));
  return shippedModel;
}

export function writeShippedModel(model) {
  fs.writeFileSync(MODEL_PATH, [...model].map((entry) => `${JSON.stringify(entry)}\n`).join(""));
}
