import { userChangesSchema } from "@stepwell/rules/schemas/user.js";
import { Router } from "express";
import { checkBody } from "../../middleware/validation.js";
import * as controller from "./users.controller.js";

export const usersRouter = Router();

usersRouter.get("/", controller.getUser);
usersRouter.patch("/", checkBody(userChangesSchema), controller.updateUser);
usersRouter.delete("/", controller.deleteUser);
