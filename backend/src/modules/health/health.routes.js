import { Router } from "express";
import { ApiError } from "../../apiError.js";

export const healthRouter = Router();

healthRouter.get("/", async (request, response) => {
  await request.context.database.raw("SELECT 1").catch(() => {
    throw new ApiError(503, "database_unreachable", "The database is not reachable.");
  });
  response.json({ status: "ok" });
});
