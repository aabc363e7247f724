import { coursePreferencesSchema } from "@stepwell/rules/schemas/courses.js";
import { Router } from "express";
import { checkBody, checkContentId, checkQuery, checkUuid } from "../../middleware/validation.js";
import * as controller from "./courses.controller.js";
import {
  courseQuerySchema,
  recommendationQuerySchema,
  savedCourseSchema,
} from "./courses.schemas.js";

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

providersRouter.param("id", checkContentId);
providersRouter.get("/", controller.listProviders);
providersRouter.get("/:id", controller.getProvider);
