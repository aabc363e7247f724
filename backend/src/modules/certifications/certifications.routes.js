import {
  certificationSchema,
  newCertificationSchema,
} from "@stepwell/rules/schemas/certifications.js";
import { Router } from "express";
import { checkBody, checkQuery, checkUuid } from "../../middleware/validation.js";
import { searchQuerySchema } from "../skills/skills.schemas.js";
import * as controller from "./certifications.controller.js";

export const certificationsRouter = Router();

certificationsRouter.param("id", checkUuid);
certificationsRouter.get("/", controller.listCertifications);
certificationsRouter.get("/known", checkQuery(searchQuerySchema), controller.searchKnown);
certificationsRouter.post("/", checkBody(newCertificationSchema), controller.createCertification);
certificationsRouter.put("/:id", checkBody(certificationSchema), controller.updateCertification);
certificationsRouter.delete("/:id", controller.deleteCertification);
