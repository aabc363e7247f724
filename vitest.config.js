import { defineConfig } from "vitest/config";

const DATABASE_SETUP = "backend/test/support/databaseSetup.js";

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: "unit",
          include: ["rules/test/**/*.test.js", "backend/test/unit/**/*.test.js"],
          setupFiles: ["test/support/propertyTestSeed.js"],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: "api",
          include: ["backend/test/api/**/*.test.js"],
          globalSetup: [DATABASE_SETUP],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: "journeys",
          include: ["test/*.test.js"],
          globalSetup: [DATABASE_SETUP, "test/support/webBuildSetup.js"],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
