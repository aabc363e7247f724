import { z } from "zod";
import { SIGN_IN_CODE_LENGTH } from "../limits.js";

const EMAIL_MESSAGE = "Enter an e-mail address, such as name@example.com";
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string(CODE_MESSAGE)
    .trim()
    .length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE)
    .regex(/^\d+$/, CODE_MESSAGE),
});
