const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");
const babelJest = require("babel-jest");

const TEST_DIRECTORY = path.dirname(__dirname);
const TRANSFORMER_HASH = createHash("sha1").update(readFileSync(__filename)).digest("hex");
// These packages set up globals as they load.
const EAGER_PACKAGES = ["expo", "expo-asset", "expo-task-manager"];

// Jest caches by project, so it would transform each file once for each platform.
const resultsByPath = new Map();

function createBabelTransformer(platform, isLazy) {
  const presetOptions = {
    lazyImports: (specifier) => isLazy && !EAGER_PACKAGES.includes(specifier),
    // Reanimated's mock runs worklets as plain functions.
    worklets: false,
    reanimated: false,
    disableDeepImportWarnings: true,
  };
  return babelJest.createTransformer({
    presets: [["babel-preset-expo", presetOptions]],
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });
}

/** babel-jest for one `platform`. Outside test/, a module loads only when it is first used. */
exports.createTransformer = ({ platform }) => {
  const eagerTransformer = createBabelTransformer(platform, false);
  const lazyTransformer = createBabelTransformer(platform, true);

  function processSource(source, filePath, options) {
    const transformer = filePath.startsWith(TEST_DIRECTORY) ? eagerTransformer : lazyTransformer;
    // Outside a release build, this variable is all that the preset inlines by platform.
    const isReusable =
      resultsByPath.get(filePath)?.source === source && !source.includes("EXPO_OS");
    if (!isReusable) {
      resultsByPath.set(filePath, {
        source,
        result: transformer.process(source, filePath, options),
      });
    }
    return resultsByPath.get(filePath).result;
  }

  return {
    getCacheKey: (...parameters) => eagerTransformer.getCacheKey(...parameters) + TRANSFORMER_HASH,
    process: processSource,
  };
};
