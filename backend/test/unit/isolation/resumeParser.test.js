import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createResumeParser } from "../../../src/reading/isolation/resumeParser.js";
import { ReadingError } from "../../../src/reading/readingError.js";
import { buildGigabyteDocx } from "../../support/badFiles.js";

const PARSER_URL = new URL("../../../src/reading/isolation/resumeParser.js", import.meta.url);
const POLL_OPTIONS = { timeout: 20_000 };

const parser = createResumeParser();
afterAll(() => parser.close());

function buildResume(title) {
  return Buffer.from(
    `Experience\n${title}, Elm Market, Jan 2020 - Present\nBuilt reports in Excel`,
  );
}

async function parseTitle(title) {
  return (await parser.parse(buildResume(title))).roles[0].title;
}

function isRunning(pid) {
  try {
    process.kill(pid, 0);
    // Without an init process, as in a container, an exited orphan stays listed as a zombie.
    return (
      process.platform !== "linux" || !fs.readFileSync(`/proc/${pid}/stat`, "utf8").includes(") Z ")
    );
  } catch {
    return false;
  }
}

test("answers concurrent calls with their own results", async () => {
  const titles = ["Cashier", "Buyer", "Store Manager"];
  expect(await Promise.all(titles.map(parseTitle))).toEqual(titles);
});

test("counts years up to the given date", async () => {
  const { skills } = await parser.parse(buildResume("Buyer"), { now: new Date("2023-01-15") });
  expect(skills.find(({ name }) => name === "Excel").reason).toBe("3 years, current role");
});

test("rethrows a refusal as a ReadingError", async () => {
  const error = await parser.parse(Buffer.alloc(0)).catch((reason) => reason);
  expect(error).toBeInstanceOf(ReadingError);
  expect(error.code).toBe("empty_file");
});

test("keeps one process for consecutive files", async () => {
  await parseTitle("Cashier");
  const { pid } = parser;
  await parseTitle("Buyer");
  expect(parser.pid).toBe(pid);
});

test("replaces a process that died", async () => {
  const { pid } = parser;
  process.kill(pid, "SIGKILL");
  await expect.poll(() => isRunning(pid), POLL_OPTIONS).toBe(false);
  await expect.poll(() => parseTitle("Cashier"), POLL_OPTIONS).toBe("Cashier");
});

test("stops a DOCX that understates its size, and reads the next file", async () => {
  const parsing = parser.parse(await buildGigabyteDocx({ declaredBytes: 1000 }));
  await expect(parsing).rejects.toMatchObject({ code: "too_complex" });
  expect(await parseTitle("Cashier")).toBe("Cashier");
}, 60_000);

test("kills a parse that exceeds the timeout", async () => {
  const limitedParser = createResumeParser({ timeoutMs: 1 });
  onTestFinished(() => limitedParser.close());
  const { pid } = limitedParser;
  const parsing = limitedParser.parse(Buffer.alloc(150_000, "Skills\nExcel\n"));
  await expect(parsing).rejects.toMatchObject({ code: "parse_timeout" });
  expect(isRunning(pid)).toBe(false);
});

test("rejects a call after it is closed", async () => {
  const closedParser = createResumeParser();
  await closedParser.close();
  await expect(closedParser.parse(buildResume("Cashier"))).rejects.toThrow("closed");
});

test("exits when its parent is killed", async () => {
  const script = `
    import { createResumeParser } from "${PARSER_URL}";
    process.stdout.write(String(createResumeParser().pid));`;
  const parent = spawn(process.execPath, ["--input-type=module", "--eval", script]);
  const [output] = await once(parent.stdout, "data");
  parent.kill("SIGKILL");
  await expect.poll(() => isRunning(Number(output)), POLL_OPTIONS).toBe(false);
});
