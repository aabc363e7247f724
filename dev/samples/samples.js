// The sample documents describe fictional people and employers.
import fs from "node:fs";
import path from "node:path";

/** @param {"resumes" | "postings"} kind */
export function listSampleNames(kind) {
  return fs.readdirSync(new URL(kind, import.meta.url)).map((file) => path.basename(file, ".txt"));
}

export function readSample(kind, name) {
  return fs.readFileSync(new URL(`${kind}/${name}.txt`, import.meta.url), "utf8");
}
