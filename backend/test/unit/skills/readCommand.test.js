import { execFileSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { describe, expect, it } from "vitest";
import { writeTemporaryFile } from "../../support/temporaryFiles.js";

const SCRIPT_PATH = fileURLToPath(new URL("../../../scripts/read.js", import.meta.url));

function runReadCommand(commandArguments, environment) {
  const output = execFileSync(process.execPath, [SCRIPT_PATH, ...commandArguments], {
    encoding: "utf8",
    env: { ...process.env, ...environment },
  });
  return output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}

describe("the read command", () => {
  it("prints the mentions in each line of a file named relative to INIT_CWD", () => {
    const filePath = writeTemporaryFile("posting.txt", "About us\r\nExperience with SQL");
    const results = runReadCommand(["mentions", "posting.txt"], {
      INIT_CWD: path.dirname(filePath),
    });
    expect(results).toEqual([
      { file: "posting.txt", ms: expect.any(Number), lines: [[], [[16, 19]]] },
    ]);
  });

  it("reports a missing file and goes on to the next", () => {
    const filePath = writeTemporaryFile("posting.txt", "About us");
    const results = runReadCommand(["mentions", `${filePath}.missing`, filePath]);
    expect(results.map((result) => result.error)).toEqual(["That file doesn't exist.", undefined]);
  });
});
