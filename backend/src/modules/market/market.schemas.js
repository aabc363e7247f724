import { MAX_TITLE_LENGTH } from "@stepwell/rules/limits.js";
import { createTextSchema } from "@stepwell/rules/schemas/common.js";
import { z } from "zod";

/** An ISO 3166 country ("US") or subdivision ("US-CA"). */
export const REGION_PATTERN = /^[A-Z]{2}(?:-[A-Z0-9]{1,3})?$/;

export const marketQuerySchema = z.object({
  skill: createTextSchema("a role or skill", MAX_TITLE_LENGTH),
  kind: z.enum(["role", "skill"]).optional(),
  region: z.preprocess(
    (region) => region || undefined,
    z.string().toUpperCase().regex(REGION_PATTERN, "Choose a region").optional(),
  ),
});
