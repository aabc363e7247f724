import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const APP_FILES = ["mobileapp/**", "dev/app/**"];

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/"]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      eqeqeq: ["error", "smart"],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "max-lines": ["error", { max: 300 }],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      // Text for users has straight apostrophes, in JSX as in the server's messages.
      "react/no-unescaped-entities": ["error", { forbid: [">", "}"] }],
    },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  {
    files: ["**/*.config.js", "mobileapp/test/support/transformer.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["mobileapp/test/**"], languageOptions: { globals: globals.jest } },
  { files: ["backend/src/**", "mobileapp/src/**", "rules/*.js"], rules: { "no-console": "error" } },
  {
    files: ["backend/src/**", "backend/scripts/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        {
          property: "pluck",
          message: "The camelCase mapping breaks it for multi-word and JSON columns; use select.",
        },
      ],
    },
  },
]);
