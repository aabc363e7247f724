import { z } from "zod";

export const newAnalysisSchema = z.object({
  resumeId: z.guid("Choose a resume"),
  targetJobId: z.guid("Choose a job"),
});

export const credentialAnswerSchema = z.object({ isConfirmed: z.boolean() });
