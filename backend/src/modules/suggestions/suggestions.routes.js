import { Router } from "express";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkUuid } from "../../middleware/validation.js";
import * as controller from "./suggestions.controller.js";
import { answerSchema } from "./suggestions.schemas.js";

const documentRouter = Router({ mergeParams: true });

documentRouter.get("/", controller.getSuggestions);
documentRouter.post("/retry", limitRate, controller.retryReading);
documentRouter.put("/items/:itemId", checkBody(answerSchema), controller.answerSuggestion);

export const suggestionsRouter = Router();

suggestionsRouter.param("resumeId", checkUuid);
suggestionsRouter.param("targetJobId", checkUuid);
suggestionsRouter.use("/resumes/:resumeId", documentRouter);
suggestionsRouter.use("/target-jobs/:targetJobId", documentRouter);
