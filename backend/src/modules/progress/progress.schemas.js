import { ACHIEVEMENTS } from "@stepwell/rules/achievements.js";
import { z } from "zod";

const codeSchema = z.enum(ACHIEVEMENTS.map((achievement) => achievement.code));

export const seenAchievementsSchema = z.object({
  codes: z.array(codeSchema).max(ACHIEVEMENTS.length),
});
