import { z } from "zod";
import { MAX_RESUME_SKILL_COUNT, MAX_SKILL_NAME_LENGTH } from "../limits.js";
import { contentIdSchema, createTextSchema, levelSchema } from "./common.js";

export const newSkillSchema = z.object({
  name: createTextSchema("a skill", MAX_SKILL_NAME_LENGTH),
});

export const skillLevelsSchema = z.object({
  skills: z
    .array(z.object({ skillId: contentIdSchema, level: levelSchema }))
    .max(MAX_RESUME_SKILL_COUNT),
});
