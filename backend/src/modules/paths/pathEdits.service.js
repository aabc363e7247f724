import { isSwappable } from "@stepwell/rules/paths.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { formatUtcDate, getLatestLocalDate } from "../../localDates.js";
import * as courses from "../courses/courses.service.js";
import * as courseSearch from "../courses/courseSearch.service.js";
import * as inventory from "../inventory/inventory.service.js";
import * as progress from "../progress/progress.service.js";
import * as model from "./paths.model.js";
import { describePath, getStoredPath, listSteps } from "./paths.service.js";
import { selectAlternatives } from "./planner/alternatives.js";
import { buildCatalogStep } from "./planner/catalogStep.js";
import { insertStep } from "./planner/stepOrder.js";

const MAX_STEP_COUNT = 40;
const ALTERNATIVE_CANDIDATE_COUNT = 24;

function getStep(steps, stepId) {
  return requireRecord(
    steps.find((step) => step.id === stepId),
    "step",
  );
}

/** Updates the path as edited, so that the model won't reorder it. In a transaction, locks it. */
async function markEdited({ database, clock }, userId, pathId, changes) {
  const allChanges = { ...changes, isEdited: true, lastUsedAt: clock.now() };
  return requireRecord(
    await model.updatePath(database, { id: pathId, userId }, allChanges),
    "path",
  );
}

/** Stores the steps that `applyEdit(steps, path, transaction)` returns, and returns the path. */
async function editSteps(context, userId, pathId, applyEdit) {
  const editedPath = await runInTransaction(context, async (transaction) => {
    const path = await markEdited(transaction, userId, pathId);
    const steps = await applyEdit(await listSteps(transaction, path), path, transaction);
    await model.replaceSteps(transaction.database, path, steps);
    if (steps.length > 0 && steps.every((step) => step.done)) {
      await progress.recordEvent(transaction, userId, { type: "path_completed", key: pathId });
    }
    return path;
  });
  return describePath(context, editedPath);
}

export async function setSchedule(context, userId, pathId, schedule) {
  return describePath(context, await markEdited(context, userId, pathId, schedule));
}

/** The key names the work and not the step, so that it earns XP once however often it is planned. */
function getEventKey({ course, activity, skillIds }) {
  return course ? course.id : `${activity}:${skillIds.toSorted().join()}`;
}

/** A future date would stay the streak's last day, and so hold the streak at 1. */
function correctLocalDate(localDate, now) {
  return localDate <= getLatestLocalDate(now) ? localDate : formatUtcDate(now);
}

/** Idempotent. `localDate` is the device's date at the moment of the tick. */
export function setStepDone(context, userId, { pathId, stepId, done, localDate }) {
  const now = context.clock.now();
  return editSteps(context, userId, pathId, async (steps, _path, transaction) => {
    const step = getStep(steps, stepId);
    if (done) {
      await progress.recordEvent(transaction, userId, {
        type: "step",
        key: getEventKey(step),
        localDate: correctLocalDate(localDate, now),
      });
    }
    const doneAt = done ? (step.doneAt ?? now) : null;
    return steps.with(steps.indexOf(step), { ...step, done, doneAt });
  });
}

function assertCanJoinPath(course, steps) {
  if (course.isRetired) {
    throw new ApiError(409, "course_retired", "That course is no longer offered.");
  }
  if (steps.some((step) => step.course?.id === course.id)) {
    throw new ApiError(409, "course_in_path", "That course is already in this path.");
  }
}

function assertCanReplace(step, course) {
  if (step.done) {
    throw new ApiError(409, "step_done", "You've finished this step, so it can't be swapped.");
  }
  if (
    !isSwappable(step) ||
    course.kind !== "course" ||
    !course.skillIds.includes(step.skillIds[0])
  ) {
    throw new ApiError(422, "not_a_replacement", "That course can't stand in for this step.");
  }
}

export async function addCourse(context, userId, { pathId, courseId }) {
  const course = await courses.getCourse(context, userId, courseId);
  return editSteps(context, userId, pathId, (steps, { gaps }) => {
    assertCanJoinPath(course, steps);
    if (steps.length >= MAX_STEP_COUNT) {
      throw new ApiError(
        409,
        "path_full",
        `A path holds up to ${MAX_STEP_COUNT} steps. Remove one first.`,
      );
    }
    const step = buildCatalogStep(course, { gaps, reason: "You added this yourself." });
    return insertStep(steps, { ...step, isUserChosen: true });
  });
}

export async function swapCourse(context, userId, { pathId, stepId, courseId }) {
  const course = await courses.getCourse(context, userId, courseId);
  return editSteps(context, userId, pathId, (steps, { gaps }) => {
    const step = getStep(steps, stepId);
    assertCanReplace(step, course);
    assertCanJoinPath(course, steps);
    const newStep = buildCatalogStep(course, {
      gaps,
      skillId: step.skillIds[0],
      reason: step.reason,
    });
    return steps.with(steps.indexOf(step), { ...newStep, isUserChosen: true });
  });
}

export function removeStep(context, userId, { pathId, stepId }) {
  return editSteps(context, userId, pathId, (steps) =>
    steps.toSpliced(steps.indexOf(getStep(steps, stepId)), 1),
  );
}

/** Lists the courses that could replace a step, within the user's preferences. */
export async function listAlternatives(context, userId, { pathId, stepId }) {
  const [path, steps, levels, preferences] = await Promise.all([
    getStoredPath(context, userId, pathId),
    model.listSteps(context.database, userId, pathId),
    inventory.getLevels(context, userId),
    courses.getPreferences(context, userId),
  ]);
  const step = getStep(steps, stepId);
  if (!isSwappable(step)) return [];

  const [skillId] = step.skillIds;
  const skill = { skillId, level: levels[skillId] ?? 0 };
  const candidates = await courseSearch.findCandidates(context, [skill], preferences, {
    limit: ALTERNATIVE_CANDIDATE_COUNT,
  });
  const { gaps, job } = path;
  const request = { gaps, job, levels, candidates, taxonomy: context.taxonomy };
  return selectAlternatives(skill, steps, request);
}
