const PLATFORMS = ["ios", "android"];

// Prefixes of the packages that ship JSX or ES modules.
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@iconify-icons",
  "@shopify",
  "lucide-react-native",
];

function createProject(platform) {
  const transformer = ["<rootDir>/test/support/transformer.js", { platform }];
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/nativeMocks.js"],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro bundles these from source too, and only their source can be loaded lazily.
      "^react-native-(paper|gesture-handler)$": "react-native-$1/src",
    },
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": transformer,
      "\\.mjs$": transformer,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
      // These builds are CommonJS already, and transforming them slows a cold run.
      "/node_modules/react-native-(svg|screens)/lib/commonjs/.*\\.js$",
      "/node_modules/(react-native/Libraries/Renderer/implementations/|expo/virtual/streams)",
    ],
  };
}

module.exports = {
  projects: PLATFORMS.map(createProject),
  // Each further worker would resolve, transform and compile React Native again.
  maxWorkers: 1,
  testTimeout: 180_000,
};
