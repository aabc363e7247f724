import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";

/** Writes a file that is deleted when the test ends. Returns its path. */
export function writeTemporaryFile(fileName, content) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "stepwell-"));
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  fs.writeFileSync(filePath, content);
  return filePath;
}
