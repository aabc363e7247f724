import { computePathTotals } from "@stepwell/rules/paths.js";
import { requireRecord } from "../../apiError.js";
import * as courses from "../courses/courses.service.js";
import * as model from "./paths.model.js";

// Longer than the model's timeout plus a wait in the queue.
const ADVICE_TIMEOUT_MS = 2 * 60_000;

async function attachCourses(context, userId, rows) {
  const courseIds = rows.flatMap((row) => row.courseId ?? []);
  const coursesById =
    courseIds.length > 0 ? await courses.getCoursesById(context, userId, courseIds) : new Map();
  return rows.map(({ courseId, ...row }) => ({
    ...row,
    course: coursesById.get(courseId) ?? null,
    done: row.doneAt !== null,
  }));
}

/** Lists a path's steps in order, each with its catalog `course` or null. */
export async function listSteps(context, { id, userId }) {
  return attachCourses(context, userId, await model.listSteps(context.database, userId, id));
}

export async function listDoneCatalogSteps(context, userId) {
  return attachCourses(context, userId, await model.listDoneCatalogSteps(context.database, userId));
}

function getAdviceStatus({ adviceStatus, adviceRequestedAt }, now) {
  const isOverdue = adviceStatus === "pending" && now - adviceRequestedAt > ADVICE_TIMEOUT_MS;
  return isOverdue ? "failed" : adviceStatus;
}

function describeStep({ userId: _userId, pathId: _pathId, position, ...step }) {
  return { ...step, order: position + 1, url: step.course?.url ?? null };
}

/** Returns a stored path as the API gives it, with its steps and totals. */
export async function describePath(context, path) {
  const { id, analysisId, title, pace, intensity, gaps, omittedCredentials, createdAt } = path;
  const steps = (await listSteps(context, path)).map(describeStep);
  const isInPath = ({ courseId }) => steps.some((step) => step.course?.id === courseId);
  return {
    id,
    analysisId,
    title,
    pace,
    intensity,
    gaps,
    omittedCredentials: omittedCredentials.filter((credential) => !isInPath(credential)),
    adviceStatus: getAdviceStatus(path, context.clock.now()),
    createdAt,
    ...computePathTotals({ steps, pace, intensity }),
  };
}

export async function getStoredPath({ database }, userId, pathId) {
  return requireRecord(await model.findPath(database, { id: pathId, userId }), "path");
}

export async function getPath(context, userId, pathId) {
  return describePath(context, await getStoredPath(context, userId, pathId));
}

/** Returns the path that the user built or changed last, as `getPath` does, or null. */
export async function findCurrentPath(context, userId) {
  const path = await model.findPath(context.database, { userId });
  return path ? describePath(context, path) : null;
}

export async function listPaths({ database }, userId) {
  const items = await model.listPathSummaries(database, userId);
  return { items, currentId: items[0]?.id ?? null };
}

export async function deletePath({ database }, userId, pathId) {
  requireRecord(await model.deletePath(database, userId, pathId), "path");
}
