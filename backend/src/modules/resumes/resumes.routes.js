import { ENTRY_SCHEMAS, reviewSchema } from "@stepwell/rules/schemas/resumes.js";
import { Router } from "express";
import { limitRate } from "../../middleware/rateLimits.js";
import { checkBody, checkUuid } from "../../middleware/validation.js";
import * as controller from "./resumes.controller.js";
import { uploadSchema } from "./resumes.schemas.js";
import { receiveFile } from "./resumes.upload.js";

export const resumesRouter = Router();

resumesRouter.param("id", checkUuid);
resumesRouter.get("/", controller.listResumes);
resumesRouter.post("/", limitRate, receiveFile, checkBody(uploadSchema), controller.uploadResume);
resumesRouter.get("/:id", controller.getResume);
resumesRouter.delete("/:id", controller.deleteResume);
resumesRouter.post("/:id/retry", limitRate, controller.retryParsing);
resumesRouter.put("/:id/skills", checkBody(reviewSchema), controller.saveSkills);
for (const [section, schema] of Object.entries(ENTRY_SCHEMAS)) {
  const { addEntry, updateEntry, removeEntry } = controller.createEntryHandlers(section);
  resumesRouter.post(`/:id/${section}`, checkBody(schema), addEntry);
  resumesRouter.put(`/:id/${section}/:entryId`, checkBody(schema), updateEntry);
  resumesRouter.delete(`/:id/${section}/:entryId`, removeEntry);
}
