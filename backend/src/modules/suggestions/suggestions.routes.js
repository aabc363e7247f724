import { Router } from "express";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkUuid } from "../../middleware/validation.js";
import * as controller from "./suggestions.controller.js";
import { answerSchema } from "./suggestions.schemas.js";

export const suggestionsRouter = Router();

suggestionsRouter.param("resumeId", checkUuid);
suggestionsRouter.param("targetJobId", checkUuid);
for (const documentPath of ["/resumes/:resumeId", "/target-jobs/:targetJobId"]) {
  suggestionsRouter.get(documentPath, controller.getSuggestions);
  suggestionsRouter.post(`${documentPath}/retry`, limitRate, controller.retryReading);
  suggestionsRouter.put(
    `${documentPath}/items/:itemId`,
    checkBody(answerSchema),
    controller.answerSuggestion,
  );
}
