import { Router } from "express";
import { requirePremium } from "../../middleware/planGate.js";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkUuid } from "../../middleware/validation.js";
import * as controller from "./analyses.controller.js";
import { credentialAnswerSchema, newAnalysisSchema } from "./analyses.schemas.js";

export const analysesRouter = Router();

analysesRouter.param("id", checkUuid);
analysesRouter.param("credentialId", checkUuid);
analysesRouter.get("/", controller.listAnalyses);
analysesRouter.post("/", checkBody(newAnalysisSchema), controller.createAnalysis);
analysesRouter.get("/:id", controller.getAnalysis);
analysesRouter.delete("/:id", controller.deleteAnalysis);
analysesRouter.post("/:id/activate", controller.activateAnalysis);
analysesRouter.put(
  "/:id/credentials/:credentialId",
  checkBody(credentialAnswerSchema),
  controller.answerCredential,
);
analysesRouter.post(
  "/:id/comparison",
  requirePremium("insights"),
  limitRate,
  controller.writeComparison,
);
