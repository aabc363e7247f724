import { isStepForGap } from "@stepwell/rules/pathCoverage.js";
import { DEFAULT_SCHEDULE } from "@stepwell/rules/paths.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import * as analyses from "../analyses/analyses.service.js";
import * as certifications from "../certifications/certifications.service.js";
import * as courses from "../courses/courses.service.js";
import * as courseSearch from "../courses/courseSearch.service.js";
import * as inventory from "../inventory/inventory.service.js";
import * as progress from "../progress/progress.service.js";
import { requestAdvice } from "./pathAdvice.service.js";
import * as model from "./paths.model.js";
import { describePath, getStoredPath, listDoneCatalogSteps, listSteps } from "./paths.service.js";
import { buildCatalogStep } from "./planner/catalogStep.js";
import { listAcceptedIds } from "./planner/credentialOptions.js";
import { listCourseNeeds, listGaps, markReflectedSteps } from "./planner/gaps.js";
import { buildJobProfile } from "./planner/jobProfile.js";
import { planPath } from "./planner/planPath.js";

const CANDIDATE_OPTIONS = { kinds: ["course", "certification"], limit: 12 };

/** Loads everything that `planPath` takes, except `keptSteps`. */
async function loadPlanRequest(context, userId, analysis, schedule) {
  const { taxonomy } = context;
  const { credentials } = analysis;
  const certificationIds = credentials.flatMap((item) => listAcceptedIds(item, taxonomy));
  const [levels, preferences, heldCertificationIds, credentialCourses] = await Promise.all([
    inventory.getLevels(context, userId),
    courses.getPreferences(context, userId),
    certifications.getHeldCertificationIds(context, userId),
    courses.listCredentialCourses(context, userId, certificationIds),
  ]);
  const job = buildJobProfile(analysis, taxonomy);
  const gaps = listGaps(analysis.items, job, taxonomy);
  if (gaps.length === 0) {
    throw new ApiError(
      422,
      "no_gaps",
      "You have every skill this job asks for, so there's nothing to plan.",
    );
  }
  const needs = listCourseNeeds({ gaps, levels, taxonomy });
  return {
    gaps,
    credentials,
    job,
    levels,
    candidates: await courseSearch.findCandidates(context, needs, preferences, CANDIDATE_OPTIONS),
    credentialCourses,
    heldCertificationIds,
    preferences,
    schedule,
    taxonomy,
  };
}

/** Keeps what the user ticked or chose, and carries over what they finished in other paths. */
function selectKeptSteps(currentSteps, doneSteps, gaps) {
  const keptSteps = currentSteps.filter((step) => step.done || step.isUserChosen);
  const carriedSteps = doneSteps
    .filter(({ course }) => !keptSteps.some((step) => step.course?.id === course.id))
    .filter(({ course }) => gaps.some((gap) => isStepForGap(course, gap)))
    .map(({ course, doneAt }) => ({
      ...buildCatalogStep(course, { gaps, reason: "You finished this in another path." }),
      done: true,
      doneAt,
    }));
  return [...keptSteps, ...carriedSteps];
}

/** Plans the steps of `path`, which must be locked, and stores them. */
async function storePlan(context, path, request) {
  const currentSteps = await listSteps(context, path);
  const doneSteps = await listDoneCatalogSteps(context, path.userId);
  const { job } = request;
  const gaps = markReflectedSteps(request.gaps, path.gaps, currentSteps);
  const keptSteps = selectKeptSteps(currentSteps, doneSteps, gaps);
  const { steps, omittedCredentials } = planPath({ ...request, gaps, keptSteps });
  await model.replaceSteps(context.database, path, steps);
  await model.updatePath(context.database, { id: path.id }, { gaps, job, omittedCredentials });
}

/** Returns undefined when a parallel request has stored the analysis's path first. */
async function insertPlannedPath(context, user, analysisId, schedule) {
  const analysis = await analyses.getAnalysis(context, user, analysisId);
  const request = await loadPlanRequest(context, user.id, analysis, schedule);
  return runInTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const path = await model.insertPath(transaction.database, {
      userId: user.id,
      analysisId,
      title: analysis.title,
      ...schedule,
      lastUsedAt: now,
      createdAt: now,
    });
    if (!path) return undefined;
    await storePlan(transaction, path, request);
    await progress.recordEvent(transaction, user.id, { type: "path", key: analysisId });
    return path;
  });
}

/**
 * An analysis has one path. Building it again returns that path with its steps untouched, at the
 * `pace` and `intensity` given, and makes it the current one.
 */
export async function buildPath(context, user, { analysisId, ...schedule }) {
  const conditions = { userId: user.id, analysisId };
  const changes = { ...schedule, lastUsedAt: context.clock.now() };
  const reopenPath = () => model.updatePath(context.database, conditions, changes);

  const existingPath = await reopenPath();
  if (existingPath) return describePath(context, existingPath);

  const path = await insertPlannedPath(context, user, analysisId, {
    ...DEFAULT_SCHEDULE,
    ...schedule,
  });
  return path
    ? requestAdvice(context, user.id, path.id)
    : describePath(context, requireRecord(await reopenPath(), "path"));
}

/** Plans again from today's levels and preferences. */
export async function rebuildPath(context, user, pathId) {
  const { analysisId, pace, intensity } = await getStoredPath(context, user.id, pathId);
  if (!analysisId) {
    throw new ApiError(
      409,
      "analysis_deleted",
      "This path's analysis was deleted, so it can't be planned again.",
    );
  }
  const analysis = await analyses.getAnalysis(context, user, analysisId);
  const request = await loadPlanRequest(context, user.id, analysis, { pace, intensity });
  await runInTransaction(context, async (transaction) => {
    // Clearing `adviceRequestId` discards a reply that is on its way for the old steps.
    const changes = {
      title: analysis.title,
      adviceRequestId: null,
      lastUsedAt: context.clock.now(),
    };
    const path = await model.updatePath(transaction.database, { id: pathId }, changes);
    await storePlan(transaction, requireRecord(path, "path"), request);
  });
  return requestAdvice(context, user.id, pathId);
}
