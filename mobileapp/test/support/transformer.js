const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const babelJest = require("babel-jest");

// As they load, these packages set up globals and the files of support/ register Jest hooks.
const EAGER_IMPORT_PATTERN = /^(expo|expo-asset|expo-task-manager)$|\/support\//;
const TRANSFORMER_HASH = createHash("sha1").update(readFileSync(__filename)).digest("hex");

const PRESET_OPTIONS = {
  // A test file then transforms and loads only the modules that it uses.
  lazyImports: (specifier) => !EAGER_IMPORT_PATTERN.test(specifier),
  // Reanimated's mock runs worklets as plain functions.
  worklets: false,
  reanimated: false,
  disableDeepImportWarnings: true,
};

const resultsByPath = new Map();

/** babel-jest for one `platform`. Jest caches by project, so this shares results between the two. */
exports.createTransformer = ({ platform }) => {
  const transformer = babelJest.createTransformer({
    presets: [["babel-preset-expo", PRESET_OPTIONS]],
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });

  function processSource(source, filePath, options) {
    // Outside a release build, this variable is all that the preset inlines by platform.
    if (source.includes("EXPO_OS")) return transformer.process(source, filePath, options);
    if (resultsByPath.get(filePath)?.source !== source) {
      resultsByPath.set(filePath, {
        source,
        result: transformer.process(source, filePath, options),
      });
    }
    return resultsByPath.get(filePath).result;
  }

  return {
    getCacheKey: (...parameters) => transformer.getCacheKey(...parameters) + TRANSFORMER_HASH,
    process: processSource,
  };
};
