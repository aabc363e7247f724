import { skillLevelsSchema } from "@stepwell/rules/schemas/skills.js";
import { Router } from "express";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkUuid } from "../../middleware/validation.js";
import * as controller from "./resumes.controller.js";
import { receiveFile } from "./resumes.upload.js";

export const resumesRouter = Router();

resumesRouter.param("id", checkUuid);
resumesRouter.get("/", controller.listResumes);
resumesRouter.post("/", limitRate, receiveFile, controller.uploadResume);
resumesRouter.get("/:id", controller.getResume);
resumesRouter.delete("/:id", controller.deleteResume);
resumesRouter.post("/:id/retry", limitRate, controller.retryParsing);
resumesRouter.put("/:id/skills", checkBody(skillLevelsSchema), controller.saveSkills);
