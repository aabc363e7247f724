import { coursePreferencesSchema } from "@stepwell/rules/schemas/courses.js";
import { Router } from "express";
import { createNotFoundError } from "../../apiError.js";
import { checkBody, checkQuery, checkUuid } from "../../middleware/validation.js";
import * as controller from "./courses.controller.js";
import {
  courseQuerySchema,
  recommendationQuerySchema,
  savedCourseSchema,
} from "./courses.schemas.js";

function checkProviderId(_request, _response, next, providerId) {
  if (!/^[a-z0-9-]+$/.test(providerId)) throw createNotFoundError("provider");
  next();
}

export const coursesRouter = Router();

coursesRouter.param("id", checkUuid);
coursesRouter.get("/", checkQuery(courseQuerySchema), controller.searchCourses);
coursesRouter.get(
  "/recommended",
  checkQuery(recommendationQuerySchema),
  controller.recommendCourses,
);
coursesRouter.get("/saved", controller.listSavedCourses);
coursesRouter.get("/preferences", controller.getPreferences);
coursesRouter.put("/preferences", checkBody(coursePreferencesSchema), controller.setPreferences);
coursesRouter.get("/:id", controller.getCourse);
coursesRouter.put("/:id/saved", checkBody(savedCourseSchema), controller.setCourseSaved);

export const providersRouter = Router();

providersRouter.param("id", checkProviderId);
providersRouter.get("/", controller.listProviders);
providersRouter.get("/:id", controller.getProvider);
