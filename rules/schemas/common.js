import { z } from "zod";
import { REGION_OPTIONS } from "../regions.js";

/** A required line of text. `label` completes the messages, as in "Enter a title". */
export function createTextSchema(label, maxLength) {
  return z
    .string(`Enter ${label}`)
    .trim()
    .min(1, `Enter ${label}`)
    .max(maxLength, `Use at most ${maxLength.toLocaleString("en-US")} characters`);
}

/** PostgreSQL has no year 0, which the ISO format allows. */
export function createDateSchema(message) {
  return z.iso.date(message).refine((date) => !date.startsWith("0"), message);
}

const LEVEL_MESSAGE = "A level is a whole number from 0 to 100";
export const levelSchema = z.int(LEVEL_MESSAGE).min(0, LEVEL_MESSAGE).max(100, LEVEL_MESSAGE);

export const contentIdSchema = z.string().min(1).max(200);

export const regionSchema = z.enum(
  REGION_OPTIONS.map(({ value }) => value),
  "Choose a region",
);

const LINK_MESSAGE = "Enter a web address, such as example.com/page";
const MAX_LINK_LENGTH = 2000;
// A colon followed by a digit starts a port, not a scheme.
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d)/i;

/** An http or https address. People often leave out the scheme, so https is assumed. */
export const linkSchema = z
  .string(LINK_MESSAGE)
  .trim()
  .max(MAX_LINK_LENGTH, "That address is too long")
  .regex(/^\S+$/, LINK_MESSAGE)
  .transform((link) => (SCHEME_PATTERN.test(link) ? link : `https://${link}`))
  .pipe(z.url({ protocol: /^https?$/, error: LINK_MESSAGE }));
