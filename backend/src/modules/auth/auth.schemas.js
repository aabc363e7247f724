import { codeVerificationSchema, emailSchema } from "@stepwell/rules/schemas/auth.js";
import { z } from "zod";

const PHONE_MESSAGE = "Enter a phone number with its country code, such as +1 202 555 0123";
const MAX_PARAMETER_LENGTH = 4096;

const phoneSchema = z
  .string(PHONE_MESSAGE)
  .transform((phone) => phone.replace(/[\s().-]/g, ""))
  .pipe(z.e164(PHONE_MESSAGE));

/** Where a sign-in code is sent: `{ email }` or `{ phone }`. */
export const addressSchema = z
  .object({ email: emailSchema.optional(), phone: phoneSchema.optional() })
  .refine(({ email, phone }) => Boolean(email) !== Boolean(phone), {
    path: ["email"],
    error: "Enter either an e-mail address or a phone number",
  });

export const addressWithCodeSchema = addressSchema.safeExtend({
  code: codeVerificationSchema.shape.code,
});

// OAuth parameters are printable ASCII.
const parameterSchema = z
  .string()
  .max(MAX_PARAMETER_LENGTH)
  .regex(/^[ -~]+$/);

export const oauthAttemptSchema = z.object({
  provider: parameterSchema,
  returnUrl: parameterSchema,
});

/** The parameters of a provider's response that the app needs. Others are dropped. */
export const oauthCallbackSchema = z.object({
  state: parameterSchema,
  code: parameterSchema.optional(),
  id_token: parameterSchema.optional(),
  error: parameterSchema.optional(),
});

export const oauthSignInSchema = z.object({
  state: parameterSchema,
  verifier: parameterSchema,
  credential: parameterSchema,
});
