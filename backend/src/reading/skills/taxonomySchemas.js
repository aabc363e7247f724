import { RANKS } from "@stepwell/rules/trajectories.js";
import { z } from "zod";

const id = z.string().regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/, "expected lower-case kebab form");
const text = z.string().trim().min(1).max(120);
const ids = z.array(id).default([]);
const terms = z.array(text).default([]);
const phrase = text.regex(/\S \S/, "expected a verb and its object");

export const RECORD_SCHEMAS = {
  fields: z.strictObject({ id, name: text, software: z.boolean() }),
  skills: z.strictObject({
    id,
    name: text,
    category: text,
    type: z.enum(["tool", "language", "quality"]).optional(),
    aliases: terms,
    phrases: z.array(phrase).default([]),
    ambiguous: terms,
    implies: ids,
    related: ids,
    prerequisites: ids,
  }),
  certifications: z.strictObject({
    id,
    name: text,
    kind: z.enum(["certification", "licence"]),
    issuer: text.optional(),
    regional: z.boolean().optional(),
    aliases: terms,
    ambiguous: terms,
    skills: ids,
    implies: ids,
  }),
  roles: z.strictObject({
    id,
    name: text,
    aliases: terms,
    rank: z.enum(RANKS),
    soc: z.string().regex(/^\d{2}-\d{4}$/, "expected a SOC code such as 29-1141"),
    coreSkills: ids,
    typicalSkills: ids,
    nextRoles: ids,
  }),
};
