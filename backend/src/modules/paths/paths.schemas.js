import { INTENSITY_PERCENTS, MAX_PACE, MIN_PACE } from "@stepwell/rules/paths.js";
import { createDateSchema } from "@stepwell/rules/schemas/common.js";
import { z } from "zod";

const PACE_MESSAGE = `Choose a pace from ${MIN_PACE} to ${MAX_PACE} hours a week`;

export const scheduleSchema = z
  .object({
    pace: z.int(PACE_MESSAGE).min(MIN_PACE, PACE_MESSAGE).max(MAX_PACE, PACE_MESSAGE),
    intensity: z.enum(Object.keys(INTENSITY_PERCENTS), "Choose light, standard or intense"),
  })
  .partial();

export const newPathSchema = scheduleSchema.extend({ analysisId: z.guid("Choose an analysis") });

export const courseChoiceSchema = z.object({ courseId: z.guid("Choose a course") });

export const stepStatusSchema = z.object({
  done: z.boolean("Say whether the step is done"),
  localDate: createDateSchema("Give the date as YYYY-MM-DD"),
});
