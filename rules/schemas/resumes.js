import { z } from "zod";
import { MAX_RESUME_SKILL_COUNT } from "../limits.js";
import { isReversedPeriod, parseTypedMonth, PRESENT } from "../months.js";
import { contentIdSchema, createTextSchema, levelSchema, regionSchema } from "./common.js";

const MAX_NAME_LENGTH = 200;
const PRESENT_WORDS = [PRESENT, "current", "now", "today", "ongoing"];

/** An empty or absent value becomes null. */
const optionalTextSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
  .nullish()
  .transform((text) => text || null);

function createDateSchema(parseText, message) {
  return optionalTextSchema
    .refine((text) => !text || parseText(text) !== null, message)
    .transform((text) => text && parseText(text));
}

function parseEndMonth(text) {
  return PRESENT_WORDS.includes(text.toLowerCase()) ? PRESENT : parseTypedMonth(text);
}

function parseYear(text) {
  return Number.parseInt(parseTypedMonth(text), 10) || null;
}

const MONTH_MESSAGE = "Enter a month and year, such as Mar 2022";
const monthSchema = createDateSchema(parseTypedMonth, MONTH_MESSAGE);

const roleSchema = z
  .object({
    title: createTextSchema("a job title", MAX_NAME_LENGTH),
    employer: optionalTextSchema,
    start: monthSchema,
    end: createDateSchema(parseEndMonth, MONTH_MESSAGE),
  })
  .refine(({ start, end }) => !isReversedPeriod(start, end), {
    path: ["end"],
    error: "This is before the start",
  });

const educationSchema = z
  .object({
    degree: optionalTextSchema,
    institution: optionalTextSchema,
    year: z.preprocess(
      (year) => (typeof year === "number" ? String(year) : year),
      createDateSchema(parseYear, "Enter a year, such as 2019"),
    ),
    inProgress: z.boolean().default(false),
  })
  .refine(({ degree, institution }) => degree || institution, {
    path: ["degree"],
    error: "Enter a degree or a school",
  });

const certificationSchema = z
  .object({
    name: createTextSchema("its name", MAX_NAME_LENGTH),
    issuer: optionalTextSchema,
    region: optionalTextSchema.pipe(regionSchema.nullable()),
    issuedOn: monthSchema,
    expiresOn: monthSchema,
  })
  .refine(({ issuedOn, expiresOn }) => !isReversedPeriod(issuedOn, expiresOn), {
    path: ["expiresOn"],
    error: "This is before it was issued",
  });

/** The schema of one entry, by the section of a resume's profile that holds it. */
export const ENTRY_SCHEMAS = {
  roles: roleSchema,
  education: educationSchema,
  certifications: certificationSchema,
};

export const reviewSchema = z.object({
  skills: z
    .array(
      z.object({
        skillId: contentIdSchema,
        level: levelSchema,
        isConfirmed: z.boolean().optional(),
      }),
    )
    .max(MAX_RESUME_SKILL_COUNT),
});
