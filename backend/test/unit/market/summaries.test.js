import { expect, test } from "vitest";
import { summarizeDemand, summarizePay } from "../../../src/modules/market/summaries.js";

function buildDemand(roleId, valuesByQuarter) {
  return Object.entries(valuesByQuarter).map(([quarter, value]) => ({
    group: roleId,
    roles: [roleId],
    unit: "index",
    quarter,
    value,
  }));
}

function buildPay(roleId, p50, currency) {
  return { group: roleId, roles: [roleId], period: "2025", p25: null, p50, p75: null, currency };
}

test("growth compares the last quarter with the same one a year before", () => {
  const figures = buildDemand("cook", { "2026Q1": 110, "2025Q1": 100, "2025Q4": 200 });

  expect(summarizeDemand(figures, ["cook"]).growthPct).toBe(10);
});

test("growth is unknown without the quarter a year before", () => {
  const figures = buildDemand("cook", { "2025Q4": 100, "2026Q1": 110 });

  expect(summarizeDemand(figures, ["cook"]).growthPct).toBeNull();
});

test("several roles are averaged over the quarters that they share", () => {
  const figures = [
    ...buildDemand("cook", { "2025Q4": 90, "2026Q1": 100 }),
    ...buildDemand("baker", { "2026Q1": 120 }),
  ];

  expect(summarizeDemand(figures, ["cook", "baker"]).quarters).toEqual([
    { quarter: "2026Q1", value: 110 },
  ]);
});

test("pay in different currencies is never combined", () => {
  const figures = [
    buildPay("cook", 30, "EUR"),
    buildPay("baker", 32, "EUR"),
    buildPay("barista", 900, "CZK"),
  ];

  expect(summarizePay(figures, ["barista", "cook", "baker"]).roleIds).toEqual(["cook", "baker"]);
});
