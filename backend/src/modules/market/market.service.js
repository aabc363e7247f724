import * as model from "./market.model.js";
import { findSubject } from "./subjects.js";
import { summarizeDemand, summarizePay } from "./summaries.js";

/**
 * Returns `{ subject, region, salary, demand }`. Salary and demand fall back to the region's
 * country separately, and each is null where nothing is published.
 */
export async function getMarket({ database, taxonomy }, { skill: query, kind, region }) {
  const subject = findSubject(taxonomy, query, kind);
  if (!subject) return { subject: null, region, salary: null, demand: null };

  const [country] = region.split("-");
  const figures = await model.listRoleFigures(database, subject.roleIds, [region, country]);

  function summarizeKind(figureKind, summarizeFigures) {
    const summarizeRegion = (code) =>
      summarizeFigures(
        figures.filter((figure) => figure.kind === figureKind && figure.region === code),
        subject.roleIds,
      );
    const summary = summarizeRegion(region) ?? summarizeRegion(country);
    if (!summary) return null;

    const { roleIds, ...values } = summary;
    const roles = roleIds.map((roleId) => taxonomy.roles.get(roleId).name);
    return { ...values, roles, national: summary.region === country };
  }

  return {
    subject: { kind: subject.kind, name: subject.name, basisName: subject.basisName },
    region,
    salary: summarizeKind("pay", summarizePay),
    demand: summarizeKind("demand", summarizeDemand),
  };
}

/** Returns `{ medianYears, publisher, period }` by the rank that a step up starts from. */
export async function getPromotionMedians({ database }) {
  const figures = await model.listFigures(database, { kind: "promotion" });
  return Object.fromEntries(figures.map((figure) => [figure.rank, figure]));
}
