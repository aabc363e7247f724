import { createLogger } from "../config/logger.js";
import { createResumeParser } from "../reading/isolation/resumeParser.js";
import { createIdentityProviders } from "./identityProviders.js";
import { createLanguageModel } from "./languageModel.js";
import { createMail } from "./mail.js";
import { createPageReader } from "./pageReader.js";

/** Builds the real services from the settings. A service that is not configured is null. */
export function createServices(settings) {
  const clock = { now: () => new Date() };
  const logger = createLogger(settings.LOG_LEVEL);
  return {
    logger,
    clock,
    mail: createMail(settings.SMTP_URL, settings.MAIL_FROM),
    pageReader: createPageReader(logger),
    createResumeParser,
    languageModel: settings.MODEL_URL ? createLanguageModel(settings) : null,
    identityProviders: createIdentityProviders(settings, clock),
    // Interfaces only: docs/sign-in-and-billing.md says what a binding supplies.
    sms: null,
    purchaseVerifier: null,
  };
}
