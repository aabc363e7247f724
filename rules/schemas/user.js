import { z } from "zod";

export const userChangesSchema = z
  .object({
    displayName: z.string().trim().max(60, "Use at most 60 characters").nullable(),
    region: z.string().regex(/^[A-Z]{2}(-[A-Z0-9]{1,3})?$/, "Choose a region"),
    tourDone: z.boolean(),
  })
  .partial();
