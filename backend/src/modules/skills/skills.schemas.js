import { z } from "zod";

export const searchQuerySchema = z.object({
  q: z.string().trim().max(200, "That search is too long").default(""),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
