import { skillLevelsSchema } from "@stepwell/rules/schemas/skills.js";
import { Router } from "express";
import { checkBody } from "../../middleware/validation.js";
import * as controller from "./inventory.controller.js";

export const inventoryRouter = Router();

inventoryRouter.get("/", controller.listEntries);
inventoryRouter.patch("/", checkBody(skillLevelsSchema), controller.setLevels);
