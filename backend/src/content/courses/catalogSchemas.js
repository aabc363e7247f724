import { PRICING_LABELS } from "@stepwell/rules/coursePrices.js";
import {
  COURSE_KIND_LABELS,
  COURSE_LEVEL_LABELS,
  DEFAULT_HOURS_BY_FORMAT,
} from "@stepwell/rules/courses.js";
import { z } from "zod";
import { findSkillByName } from "../../reading/skills/names.js";
import {
  createChoiceSchema,
  createLookupSchema,
  dateSchema,
  textSchema,
  withNullDefault,
} from "../fieldSchemas.js";
import { normalizeLabel } from "../spreadsheet.js";

const LEVEL_ALIASES = {
  introductory: "beginner",
  expert: "advanced",
  alllevels: "all",
  mixed: "all",
};
const TRACKING_PARAMETER = /^(?:utm_|wt\.mc_id$|trk$)/i;

/** The CSV columns of the catalog's own format. JSON Lines uses the same keys. */
export const LISTING_COLUMNS = {
  provider: { required: true },
  title: { required: true },
  url: { required: true, aliases: ["link"] },
  kind: {},
  level: {},
  hours: { type: "number" },
  weeks: { type: "number" },
  format: {},
  pricing: {},
  price: { type: "number", aliases: ["cost"] },
  currency: {},
  skills: { type: "list", aliases: ["skillIds"] },
  topics: { type: "list" },
  certification: {},
  rating: { type: "number" },
  reviews: { type: "number" },
  asOf: { type: "date" },
  linkLastSeen: { type: "date" },
};

function removeTrackingParameters(link) {
  const url = new URL(link);
  const names = [...url.searchParams.keys()].filter((name) => TRACKING_PARAMETER.test(name));
  for (const name of names) url.searchParams.delete(name);
  return url.href;
}

const formatSchema = createChoiceSchema(DEFAULT_HOURS_BY_FORMAT);
const priceSchema = z.number().min(0).max(100_000);
const urlSchema = textSchema
  .max(1000)
  .pipe(z.url({ protocol: /^https?$/, error: "expected an http or https link" }))
  .transform(removeTrackingParameters);

export const providerSchema = z
  .strictObject({
    id: textSchema.regex(/^[a-z0-9-]+$/, "expected lower-case letters, digits and hyphens"),
    name: textSchema.max(80),
    type: z.enum(["platform", "issuer"]).default("platform"),
    hosts: z.array(z.hostname().toLowerCase()).min(1),
    pricing: createChoiceSchema(PRICING_LABELS),
    price: withNullDefault(priceSchema.positive()),
    priceMax: withNullDefault(priceSchema.positive()),
    priceAsOf: withNullDefault(dateSchema),
    courseFormat: withNullDefault(formatSchema),
    summary: withNullDefault(textSchema.max(300)),
    initials: textSchema.max(3).optional(),
    color: withNullDefault(textSchema.regex(/^#[0-9a-f]{6}$/i, "expected #RRGGBB")),
  })
  .refine(({ price, priceAsOf }) => !price || priceAsOf, {
    path: ["priceAsOf"],
    error: "a price needs its date",
  })
  .transform((provider) => ({ initials: provider.name[0], ...provider }));

function findListingConflict({ url, kind, certification, pricing, price }, provider) {
  const { hostname } = new URL(url);
  if (!provider.hosts.includes(hostname) && !provider.hosts.includes(`www.${hostname}`)) {
    return `url: ${hostname} is not a host of ${provider.name}`;
  }
  if (certification && kind !== "certification") {
    return "certification: only the issuer's own entry, of kind certification, may name one";
  }
  if (pricing === "free" && price > 0) return `price: ${price} contradicts the pricing "free"`;
  return null;
}

/** Validates a listing, and turns the names of its provider and skills into ids. */
export function createListingSchema({ providers, taxonomy }) {
  const providersByLabel = new Map(
    providers.flatMap((provider) =>
      [provider.id, provider.name].map((text) => [normalizeLabel(text), provider]),
    ),
  );
  const findProvider = (text) => providersByLabel.get(normalizeLabel(text));
  const findSkillId = (text) => (taxonomy.skills.get(text) ?? findSkillByName(text, taxonomy))?.id;
  const findCertificationId = (text) => taxonomy.certifications.get(text.toLowerCase())?.id;

  return z
    .strictObject({
      provider: createLookupSchema((text) => findProvider(text)?.id, "in providers.jsonl"),
      title: textSchema.max(300),
      url: urlSchema,
      kind: createChoiceSchema(COURSE_KIND_LABELS).default("course"),
      level: withNullDefault(createChoiceSchema(COURSE_LEVEL_LABELS, LEVEL_ALIASES)),
      hours: withNullDefault(z.number().positive().max(5000)),
      weeks: withNullDefault(z.number().positive().max(260)),
      format: withNullDefault(formatSchema),
      pricing: withNullDefault(createChoiceSchema(PRICING_LABELS, { unknown: null })),
      price: withNullDefault(priceSchema),
      currency: withNullDefault(textSchema.toUpperCase().length(3)),
      skills: z
        .array(createLookupSchema(findSkillId, "a skill of the taxonomy"))
        .transform((skillIds) => [...new Set(skillIds)])
        .default([]),
      topics: z.array(z.string()).optional(),
      certification: withNullDefault(createLookupSchema(findCertificationId, "a certification id")),
      rating: withNullDefault(
        z
          .number()
          .min(0)
          .max(5)
          .transform((rating) => Number(rating.toFixed(1))),
      ),
      reviews: withNullDefault(z.int32().min(0)),
      asOf: withNullDefault(dateSchema),
      linkLastSeen: withNullDefault(dateSchema),
    })
    .transform((listing, context) => {
      const conflict = findListingConflict(listing, findProvider(listing.provider));
      if (conflict) context.addIssue(conflict);
      return listing;
    });
}
