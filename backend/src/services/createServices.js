import { createLogger } from "../config/logger.js";
import { createLanguageModel } from "./languageModel.js";
import { createMail } from "./mail.js";
import { createPageFetcher } from "./pageFetcher.js";

/** Builds the real services from the settings. A service that is not configured is null. */
export function createServices(settings) {
  return {
    logger: createLogger(settings.LOG_LEVEL),
    clock: { now: () => new Date() },
    mail: createMail(settings.SMTP_URL, settings.MAIL_FROM),
    pageFetcher: createPageFetcher({}),
    languageModel: settings.MODEL_URL ? createLanguageModel(settings) : null,
  };
}
