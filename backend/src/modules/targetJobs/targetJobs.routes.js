import * as schemas from "@stepwell/rules/schemas/targetJobs.js";
import { Router } from "express";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkUuid } from "../../middleware/validation.js";
import * as controller from "./targetJobs.controller.js";

export const targetJobsRouter = Router();

targetJobsRouter.param("id", checkUuid);
targetJobsRouter.get("/", controller.listJobs);
targetJobsRouter.post("/", limitRate, checkBody(schemas.newTargetJobSchema), controller.createJob);
targetJobsRouter.get("/:id", controller.getJob);
targetJobsRouter.patch("/:id", checkBody(schemas.targetJobChangesSchema), controller.updateJob);
targetJobsRouter.post(
  "/:id/requirements",
  checkBody(schemas.newRequirementSchema),
  controller.addRequirement,
);
targetJobsRouter.patch(
  "/:id/requirements/:requirementId",
  checkBody(schemas.requirementChangesSchema),
  controller.updateRequirement,
);
targetJobsRouter.delete("/:id/requirements/:requirementId", controller.removeRequirement);
