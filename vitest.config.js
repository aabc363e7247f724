import os from "node:os";
import { defineConfig } from "vitest/config";

const DATABASE_SETUP = "backend/test/support/databaseSetup.js";
// Each worker runs a backend with up to 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    // Test files share a worker's loaded modules, so none may use `vi.mock`.
    isolate: false,
    unstubEnvs: true,
    maxWorkers: Math.min(os.availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["rules/test/**/*.test.js", "backend/test/unit/**/*.test.js"],
          setupFiles: ["test/support/propertyTestSeed.js"],
        },
      },
      {
        extends: true,
        test: {
          name: "api",
          include: ["backend/test/api/**/*.test.js"],
          globalSetup: [DATABASE_SETUP],
        },
      },
      {
        extends: true,
        test: {
          name: "journeys",
          include: ["test/*.test.js"],
          globalSetup: [DATABASE_SETUP, "test/support/webBuildSetup.js"],
        },
      },
      {
        extends: true,
        test: { name: "dev", include: ["test/dev/*.test.js"], testTimeout: 300_000 },
      },
    ],
  },
});
