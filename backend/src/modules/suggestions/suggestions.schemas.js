import { z } from "zod";

export const answerSchema = z.object({ isAccepted: z.boolean() });
