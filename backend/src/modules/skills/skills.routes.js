import { newSkillSchema } from "@stepwell/rules/schemas/skills.js";
import { Router } from "express";
import { checkBody, checkQuery } from "../../middleware/validation.js";
import * as controller from "./skills.controller.js";
import { searchQuerySchema } from "./skills.schemas.js";

export const skillsRouter = Router();

skillsRouter.get("/", checkQuery(searchQuerySchema), controller.searchSkills);
skillsRouter.post("/", checkBody(newSkillSchema), controller.createSkill);

export const rolesRouter = Router();

rolesRouter.get("/", checkQuery(searchQuerySchema), controller.searchRoles);
