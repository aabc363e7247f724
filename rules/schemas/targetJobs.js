import { z } from "zod";
import { IMPORTANCE, LEVELS } from "../levels.js";
import { MAX_POSTING_LENGTH, MAX_TITLE_LENGTH } from "../limits.js";
import { contentIdSchema, createTextSchema, levelSchema, linkSchema } from "./common.js";

export const postingTextSchema = createTextSchema("the job posting", MAX_POSTING_LENGTH);
const jobTitleSchema = createTextSchema("a job title", MAX_TITLE_LENGTH);

const importanceSchema = z.literal(Object.values(IMPORTANCE));
const minLevelSchema = levelSchema.min(1, "A job needs a level of at least 1");

export const newTargetJobSchema = z
  .object({
    text: postingTextSchema,
    url: linkSchema,
    roleId: contentIdSchema,
    title: jobTitleSchema,
  })
  .partial()
  .refine(
    ({ text, url, roleId }) => [text, url, roleId].filter(Boolean).length === 1,
    "Give one of a posting's text, its link or a role",
  );

export const targetJobChangesSchema = z
  .object({ title: jobTitleSchema, roleId: contentIdSchema })
  .partial();

export const newRequirementSchema = z.object({
  skillId: contentIdSchema,
  importance: importanceSchema.default(IMPORTANCE.expected),
  minLevel: minLevelSchema.default(LEVELS.working),
});

export const requirementChangesSchema = z
  .object({ importance: importanceSchema, minLevel: minLevelSchema })
  .partial();
