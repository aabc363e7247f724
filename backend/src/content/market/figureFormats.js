import { RANKS } from "@stepwell/rules/trajectories.js";
import { z } from "zod";
import { REGION_PATTERN } from "../../modules/market/market.schemas.js";
import {
  createChoiceSchema,
  createLookupSchema,
  dateSchema,
  textSchema,
  withNullDefault,
} from "../fieldSchemas.js";
import { normalizeLabel } from "../spreadsheet.js";

const CURRENCIES = new Set(Intl.supportedValuesOf("currency"));

const COMMON_COLUMNS = {
  roles: { type: "list", required: true, aliases: ["role"] },
  group: { aliases: ["occupation", "sector"] },
  region: { required: true },
  publisher: { required: true },
};

const nameSchema = textSchema.max(200);
const wageSchema = withNullDefault(z.number().positive());
const currencySchema = textSchema
  .toUpperCase()
  .refine((code) => CURRENCIES.has(code), "expected an ISO 4217 code, such as USD");
const quarterSchema = createLookupSchema(parseQuarter, "a quarter, such as 2026Q1");

/** Returns "2026Q1" for "2026-Q1" or "q1 2026", and undefined for any other text. */
function parseQuarter(text) {
  const quarter = normalizeLabel(text)
    .replace(/^(q\d)(\d{4})$/, "$2$1")
    .toUpperCase();
  return /^\d{4}Q[1-4]$/.test(quarter) ? quarter : undefined;
}

function createEnumSchema(names) {
  return createChoiceSchema(Object.fromEntries(names.map((name) => [name, name])));
}

/** Adds the fields of a figure about roles. `group` defaults to the names of the roles. */
function createRoleFigureSchema(taxonomy, fields) {
  const roleIdsByLabel = new Map(
    [...taxonomy.roles.values()].flatMap(({ id, name }) => [
      [normalizeLabel(id), id],
      [normalizeLabel(name), id],
    ]),
  );
  const findRoleId = (text) => roleIdsByLabel.get(normalizeLabel(text));
  const joinRoleNames = (roleIds) => roleIds.map((id) => taxonomy.roles.get(id).name).join(", ");
  return z
    .strictObject({
      roles: z.array(createLookupSchema(findRoleId, "a role of the taxonomy"), "missing").min(1),
      group: nameSchema.optional(),
      region: textSchema.toUpperCase().regex(REGION_PATTERN, "expected a code such as US or US-CA"),
      publisher: nameSchema,
      ...fields,
    })
    .transform((figure) => ({ ...figure, group: figure.group ?? joinRoleNames(figure.roles) }));
}

function hasAscendingWages({ p25, p50, p75 }) {
  const wages = [p25, p50, p75].filter((wage) => wage !== null);
  return wages.every((wage, index) => index === 0 || wage >= wages[index - 1]);
}

/**
 * The file format of each kind of figure: its CSV `columns`, its schema, and the `rowKeys` that
 * name the values of each array in a JSON line's `rows`.
 */
export const FIGURE_FORMATS = {
  pay: {
    columns: {
      ...COMMON_COLUMNS,
      p25: { type: "number" },
      p50: { type: "number", required: true, aliases: ["median"] },
      p75: { type: "number" },
      currency: { required: true },
      per: { required: true },
      period: { type: "date", required: true },
    },
    rowKeys: ["region", "p25", "p50", "p75"],
    createSchema: (taxonomy) =>
      createRoleFigureSchema(taxonomy, {
        p25: wageSchema,
        p50: z.number("missing").positive(),
        p75: wageSchema,
        currency: currencySchema,
        per: createEnumSchema(["year", "month", "hour"]),
        period: dateSchema,
      }).refine(hasAscendingWages, "expected p25 <= p50 <= p75"),
  },
  demand: {
    columns: {
      ...COMMON_COLUMNS,
      quarter: { required: true },
      value: { type: "number", required: true },
      unit: { required: true },
      baseline: { type: "date" },
    },
    rowKeys: ["quarter", "value"],
    createSchema: (taxonomy) =>
      createRoleFigureSchema(taxonomy, {
        quarter: quarterSchema,
        value: z.number("missing").min(0),
        unit: createEnumSchema(["index", "postings"]),
        baseline: withNullDefault(dateSchema),
      }).refine(
        ({ unit, baseline }) => (unit === "index") === Boolean(baseline),
        "baseline: an index, and only an index, needs the date on which it was 100",
      ),
  },
  promotion: {
    columns: {
      rank: { required: true },
      medianYears: { type: "number", required: true },
      sampleSize: { type: "number" },
      publisher: { required: true },
      period: { required: true },
    },
    rowKeys: ["rank", "medianYears", "sampleSize"],
    createSchema: () =>
      z.strictObject({
        rank: createEnumSchema(RANKS),
        medianYears: z.number("missing").positive().max(50),
        sampleSize: withNullDefault(z.int().positive()),
        publisher: nameSchema,
        period: nameSchema,
      }),
  },
};
