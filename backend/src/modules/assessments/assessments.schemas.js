import { OPTION_COUNT, QUESTION_COUNT } from "@stepwell/rules/assessments.js";
import { contentIdSchema } from "@stepwell/rules/schemas/common.js";
import { z } from "zod";
import { isTimeZone } from "../../localDates.js";

const optionIndexSchema = z.int().min(0).lt(OPTION_COUNT);

export const listQuerySchema = z.object({ skillId: contentIdSchema.optional() });

export const newAssessmentSchema = z.object({
  skillId: contentIdSchema,
  // A zone name that this server doesn't know must not stop the test.
  timeZone: z.string().refine(isTimeZone).catch("UTC"),
});

export const answerSchema = z.object({
  questionIndex: z.int().min(0).lt(QUESTION_COUNT),
  optionIndex: optionIndexSchema,
});

export const submissionSchema = z.object({
  answers: z.array(optionIndexSchema.nullable()).max(QUESTION_COUNT).default([]),
});
