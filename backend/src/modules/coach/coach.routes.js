import { coachMessageSchema } from "@stepwell/rules/schemas/coach.js";
import { Router } from "express";
import { requirePremium } from "../../middleware/planGate.js";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkQuery } from "../../middleware/validation.js";
import * as controller from "./coach.controller.js";
import { newRewriteSchema, threadQuerySchema } from "./coach.schemas.js";

export const coachRouter = Router();

coachRouter.get("/", checkQuery(threadQuerySchema), controller.getThread);
coachRouter.post("/", limitRate, checkBody(coachMessageSchema), controller.sendMessage);
coachRouter.get("/rewrites", controller.listRewrites);
coachRouter.post(
  "/rewrites",
  requirePremium("rewriting"),
  limitRate,
  checkBody(newRewriteSchema),
  controller.createRewrite,
);
