import { skillLevelsSchema } from "@stepwell/rules/schemas/skills.js";
import { Router } from "express";
import { checkBody, checkContentId } from "../../middleware/validation.js";
import * as controller from "./inventory.controller.js";

export const inventoryRouter = Router();

inventoryRouter.param("skillId", checkContentId);
inventoryRouter.get("/", controller.listEntries);
inventoryRouter.patch("/", checkBody(skillLevelsSchema), controller.setLevels);
inventoryRouter.get("/:skillId", controller.getEntry);
inventoryRouter.delete("/:skillId", controller.removeEntry);
inventoryRouter.delete("/:skillId/own-level", controller.withdrawLevel);
