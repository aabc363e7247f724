import { Router } from "express";
import { requirePremium } from "../../middleware/planGate.js";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkQuery, checkUuid } from "../../middleware/validation.js";
import * as controller from "./assessments.controller.js";
import {
  answerSchema,
  listQuerySchema,
  newAssessmentSchema,
  submissionSchema,
} from "./assessments.schemas.js";

export const assessmentsRouter = Router();

assessmentsRouter.param("id", checkUuid);
assessmentsRouter.get("/", checkQuery(listQuerySchema), controller.listAssessments);
assessmentsRouter.post(
  "/",
  requirePremium("assessments"),
  limitRate,
  checkBody(newAssessmentSchema),
  controller.startAssessment,
);
assessmentsRouter.get("/:id", controller.getAssessment);
assessmentsRouter.delete("/:id", controller.deleteAssessment);
// No plan gate: a test that is running when the plan lapses will be graded, so it can be answered.
assessmentsRouter.patch("/:id/answers", checkBody(answerSchema), controller.saveAnswer);
assessmentsRouter.post("/:id/submit", checkBody(submissionSchema), controller.submitAssessment);
