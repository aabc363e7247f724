// Exports the iOS and Android bundles from the production entry, and fails if either holds
// development code. The source maps list every module that was bundled.
import { mkdtemp, readFile, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { runExpoExport } from "./support/expoExport.js";

const APP_DIRECTORY = path.join(import.meta.dirname, "../mobileapp");
const PLATFORMS = ["ios", "android"];
const ENTRY_SOURCE = "/mobileapp/index.js";
const FORBIDDEN_DIRECTORIES = ["/dev/", "/test/", "/mobileapp/test/", "/backend/"];

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, "utf8"));
}

async function checkBundle(outputDirectory, platform) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, "metadata.json"));
  const { sources } = await readJson(
    path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`),
  );
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}.`);
  }
  console.log(`${platform}: ${sources.length} modules, no development code`);
}

const outputDirectory = await mkdtemp(path.join(os.tmpdir(), "stepwell-bundles-"));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runExpoExport(
    APP_DIRECTORY,
    [
      ...platformArguments,
      "--no-bytecode",
      "--no-minify",
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    { EXPO_PUBLIC_API_URL: "https://api.example.com" },
  );
  for (const platform of PLATFORMS) await checkBundle(outputDirectory, platform);
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
