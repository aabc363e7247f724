import { z } from "zod";
import { regionSchema } from "./common.js";

export const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .max(60, "Use at most 60 characters")
    .nullable()
    .transform((name) => name || null),
  region: regionSchema,
});

export const userChangesSchema = profileSchema.extend({ tourDone: z.boolean() }).partial();
