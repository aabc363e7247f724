import { expect, test } from "vitest";
import { probePort } from "../../../dev/ports.js";
import { findDatabaseProblem, findPortProblem } from "../../../dev/preflight.js";
import { startHttpServer } from "../support/httpServer.js";

test("a taken port is reported with its setting", async () => {
  const port = Number(new URL(await startHttpServer()).port);

  expect(await findPortProblem("PORT", port)).toContain(`set PORT=${port + 1}`);
});

test("an unreachable PostgreSQL is reported with its address", async () => {
  const host = `127.0.0.1:${await probePort()}`;

  expect(await findDatabaseProblem(`postgres://${host}/stepwell`)).toContain(
    `not reachable at ${host}`,
  );
});
