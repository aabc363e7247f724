import { z } from "zod";
import { normalizeLabel } from "./spreadsheet.js";

export const withNullDefault = (schema) => schema.nullable().default(null);

export const textSchema = z
  .string({ error: ({ input }) => (input === undefined ? "missing" : "expected text") })
  .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, " ").toWellFormed())
  .trim()
  .min(1, "missing");

/** Maps a text to a value with `findValue`, which returns undefined for an unknown text. */
export function createLookupSchema(findValue, expectation) {
  return textSchema.transform((text, context) => {
    const value = findValue(text);
    if (value === undefined) context.addIssue(`"${text}" is not ${expectation}`);
    return value;
  });
}

/** An enum that ignores letter case and punctuation. */
export function createChoiceSchema(choices, aliases = {}) {
  const names = Object.keys(choices);
  const valuesByLabel = new Map([
    ...names.map((name) => [normalizeLabel(name), name]),
    ...Object.entries(aliases),
  ]);
  return createLookupSchema(
    (text) => valuesByLabel.get(normalizeLabel(text)),
    `one of ${names.join(", ")}`,
  );
}

export const dateSchema = z.union(
  [z.string().regex(/^\d{4}(?:-(?:0[1-9]|1[0-2]))?$/), z.iso.date()],
  "expected YYYY, YYYY-MM or YYYY-MM-DD",
);
