import { goalChangesSchema, goalSchema } from "@stepwell/rules/schemas/goals.js";
import { Router } from "express";
import { requirePremium } from "../../middleware/planGate.js";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkUuid } from "../../middleware/validation.js";
import * as controller from "./goals.controller.js";

export const goalsRouter = Router();

goalsRouter.param("id", checkUuid);
goalsRouter.get("/", controller.listGoals);
goalsRouter.post("/", checkBody(goalSchema), controller.createGoal);
goalsRouter.patch("/:id", checkBody(goalChangesSchema), controller.updateGoal);
goalsRouter.delete("/:id", controller.deleteGoal);
goalsRouter.post(
  "/:id/trajectories",
  requirePremium("trajectories"),
  limitRate,
  controller.predictTrajectories,
);
