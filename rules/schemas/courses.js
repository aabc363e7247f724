import { z } from "zod";
import { contentIdSchema } from "./common.js";

const MAX_BUDGET = 100_000;
const BUDGET_MESSAGE = "Enter whole dollars from 1 to 100,000";

const providerIdsSchema = z.array(contentIdSchema).max(200).default([]);

const budgetSchema = z.int(BUDGET_MESSAGE).min(1, BUDGET_MESSAGE).max(MAX_BUDGET, BUDGET_MESSAGE);

/** A budget as typed: "200", "$1,200". */
export const typedBudgetSchema = z
  .string()
  .trim()
  .regex(/^\$?(?:\d+|\d{1,3},\d{3})$/, BUDGET_MESSAGE)
  .transform((text) => Number(text.replace(/[$,]/g, "")))
  .pipe(budgetSchema);

export const coursePreferencesSchema = z
  .object({
    isFreeOnly: z.boolean().default(false),
    budget: budgetSchema.nullable().default(null),
    preferredProviderIds: providerIdsSchema,
    excludedProviderIds: providerIdsSchema,
    subscribedProviderIds: providerIdsSchema,
  })
  .refine(({ isFreeOnly, budget }) => !isFreeOnly || budget === null, {
    path: ["budget"],
    error: "Choose free only or a budget, not both",
  })
  .refine(
    ({ preferredProviderIds, excludedProviderIds }) =>
      !preferredProviderIds.some((providerId) => excludedProviderIds.includes(providerId)),
    { path: ["excludedProviderIds"], error: "A provider can't be both preferred and left out" },
  );

export const DEFAULT_COURSE_PREFERENCES = coursePreferencesSchema.parse({});
