import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@stepwell/rules/limits.js";

export function buildSignInMail(code) {
  return {
    subject: "Your Stepwell sign-in code",
    text: [
      `Your Stepwell code is ${code}`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
  };
}
