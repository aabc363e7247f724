import { z } from "zod";

export const threadQuerySchema = z.object({
  before: z.coerce.number().int().positive().optional(),
});

export const newRewriteSchema = z.object({ analysisId: z.guid("Choose a job") });
