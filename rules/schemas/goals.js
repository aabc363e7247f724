import { z } from "zod";
import { GOAL_STATUS_LABELS } from "../goals.js";
import { MAX_TITLE_LENGTH } from "../limits.js";
import { createDateSchema, createTextSchema } from "./common.js";

const MAX_NOTES_LENGTH = 2000;

const notesSchema = z.string().trim().max(MAX_NOTES_LENGTH, "Use at most 2,000 characters");

export const goalSchema = z.object({
  title: createTextSchema("a title", MAX_TITLE_LENGTH),
  targetRole: createTextSchema("the role you're aiming for", MAX_TITLE_LENGTH),
  targetDate: createDateSchema("Enter a target date"),
  notes: notesSchema.default(""),
});

export const goalChangesSchema = goalSchema
  .extend({
    notes: notesSchema,
    status: z.enum(Object.keys(GOAL_STATUS_LABELS), "Choose a status"),
  })
  .partial();
