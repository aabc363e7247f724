import { Router } from "express";
import { requirePremium } from "../../middleware/planGate.js";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkUuid } from "../../middleware/validation.js";
import * as controller from "./paths.controller.js";
import {
  courseChoiceSchema,
  newPathSchema,
  scheduleSchema,
  stepStatusSchema,
} from "./paths.schemas.js";

export const pathsRouter = Router();

pathsRouter.param("pathId", checkUuid);
pathsRouter.param("stepId", checkUuid);

// After a downgrade a path can still be read and deleted.
pathsRouter.get("/", controller.listPaths);
pathsRouter.get("/:pathId", controller.getPath);
pathsRouter.delete("/:pathId", controller.deletePath);

pathsRouter.use(requirePremium("paths"));
pathsRouter.post("/", checkBody(newPathSchema), limitRate, controller.buildPath);
pathsRouter.patch("/:pathId", checkBody(scheduleSchema), controller.setSchedule);
pathsRouter.post("/:pathId/rebuild", limitRate, controller.rebuildPath);
pathsRouter.post("/:pathId/advice", limitRate, controller.requestAdvice);
pathsRouter.post("/:pathId/steps", checkBody(courseChoiceSchema), controller.addCourse);
pathsRouter.patch("/:pathId/steps/:stepId", checkBody(stepStatusSchema), controller.setStepDone);
pathsRouter.delete("/:pathId/steps/:stepId", controller.removeStep);
pathsRouter.get("/:pathId/steps/:stepId/alternatives", controller.listAlternatives);
pathsRouter.put(
  "/:pathId/steps/:stepId/course",
  checkBody(courseChoiceSchema),
  controller.swapCourse,
);
