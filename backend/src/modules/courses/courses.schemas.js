import {
  COURSE_KIND_LABELS,
  COURSE_LENGTHS,
  COURSE_LEVEL_LABELS,
} from "@stepwell/rules/courses.js";
import { contentIdSchema, levelSchema } from "@stepwell/rules/schemas/common.js";
import { z } from "zod";

const MAX_FILTER_VALUES = 300;

function createCountSchema(name, min, max) {
  const message = `${name} is a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

/** A parameter that may be repeated. */
const valuesSchema = z.preprocess(
  (value) => [value].flat(),
  z.array(contentIdSchema).max(MAX_FILTER_VALUES),
);

function createQuerySchema(shape) {
  const omitEmptyValues = (query) =>
    Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
  return z.preprocess(omitEmptyValues, z.object(shape));
}

export const courseQuerySchema = createQuerySchema({
  q: z.string().trim().max(200, "That search is too long").optional(),
  skill: valuesSchema.optional(),
  provider: valuesSchema.optional(),
  kind: z.enum(Object.keys(COURSE_KIND_LABELS)).optional(),
  level: z.enum(Object.keys(COURSE_LEVEL_LABELS)).optional(),
  length: z.enum(COURSE_LENGTHS.map((length) => length.value)).optional(),
  price: z.enum(["free", "paid"]).optional(),
  ignorePreferences: z.stringbool().default(false),
  limit: createCountSchema("limit", 1, 100).default(20),
  offset: createCountSchema("offset", 0, 1_000_000).default(0),
});

export const recommendationQuerySchema = createQuerySchema({
  skill: valuesSchema,
  level: z.coerce.number().pipe(levelSchema).default(0),
  limit: createCountSchema("limit", 1, 6).default(3),
});

export const savedCourseSchema = z.object({ isSaved: z.boolean() });
