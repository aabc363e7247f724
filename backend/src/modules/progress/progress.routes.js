import { Router } from "express";
import { checkBody } from "../../middleware/validation.js";
import * as controller from "./progress.controller.js";
import { seenAchievementsSchema } from "./progress.schemas.js";

export const achievementsRouter = Router();

achievementsRouter.get("/", controller.listAchievements);
achievementsRouter.post(
  "/seen",
  checkBody(seenAchievementsSchema),
  controller.markAchievementsSeen,
);
