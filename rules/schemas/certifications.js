import { z } from "zod";
import { contentIdSchema, createDateSchema, createTextSchema, linkSchema } from "./common.js";

export const MAX_CERTIFICATION_TEXT_LENGTH = 160;
export const MAX_LINKED_SKILL_COUNT = 30;

/** An empty form field and a missing key both become null. */
function createOptionalSchema(schema) {
  const isBlank = (value) => value == null || (typeof value === "string" && value.trim() === "");
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable());
}

export const certificationFieldsSchema = z
  .object({
    name: createTextSchema("the certification's name", MAX_CERTIFICATION_TEXT_LENGTH),
    issuer: createTextSchema("who issued it", MAX_CERTIFICATION_TEXT_LENGTH),
    issuedOn: createDateSchema("Enter the date it was issued"),
    expiresOn: createOptionalSchema(createDateSchema("Enter the date it expires")),
    verifyUrl: createOptionalSchema(linkSchema),
  })
  .refine(({ issuedOn, expiresOn }) => !expiresOn || expiresOn >= issuedOn, {
    path: ["expiresOn"],
    error: "It can't expire before it was issued",
  });

export const certificationSchema = certificationFieldsSchema.safeExtend({
  skillIds: z
    .array(contentIdSchema)
    .max(MAX_LINKED_SKILL_COUNT, `Link at most ${MAX_LINKED_SKILL_COUNT} skills`)
    .default([]),
});

export const newCertificationSchema = certificationSchema.safeExtend({ id: z.guid() });
