import { isDeepStrictEqual } from "node:util";
import { scoreRequirements } from "@stepwell/rules/analysis.js";
import { NO_REQUIREMENTS_MESSAGE } from "@stepwell/rules/limits.js";
import { hasPremiumAccess } from "@stepwell/rules/plans.js";
import { findSharedGaps } from "@stepwell/rules/sharedGaps.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import * as inventory from "../inventory/inventory.service.js";
import * as progress from "../progress/progress.service.js";
import * as resumes from "../resumes/resumes.service.js";
import * as targetJobs from "../targetJobs/targetJobs.service.js";
import * as model from "./analyses.model.js";
import { buildComparisonFacts } from "./comparisonFacts.js";
import { computeExplainedGap, loadUserFacts } from "./explainedGap.js";
import { createSnapshot, selectVisibleHistory, updateSnapshot } from "./snapshots.js";

function describeAnalysis(user, { analysis, job, facts, gap }) {
  const { title, employer, sourceUrl, hasPosting, isThin, qualities } = job;
  const { comparison } = analysis;
  const isComparisonCurrent = isDeepStrictEqual(
    comparison?.facts,
    buildComparisonFacts({ title, ...gap }),
  );
  return {
    id: analysis.id,
    targetJobId: job.id,
    resumeId: facts.profile?.resumeId ?? null,
    createdAt: analysis.createdAt,
    isFrozen: !facts.profile,
    history: selectVisibleHistory(user, analysis.history),
    comparison: isComparisonCurrent ? comparison.text : null,
    title,
    employer,
    sourceUrl,
    hasPosting,
    isThin,
    qualities,
    ...gap,
  };
}

function storeAnalysis(context, userId, { job, resumeId, levels }) {
  return runInTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const analysis = await model.upsertAnalysis(transaction.database, {
      userId,
      targetJobId: job.id,
      resumeId,
      activatedAt: now,
      createdAt: now,
      ...createSnapshot(scoreRequirements(job.requirements, levels), now),
    });
    await progress.recordEvent(transaction, userId, { type: "analysis", key: job.fingerprint });
    return analysis;
  });
}

/** A job has one analysis: running it again returns that one, and makes it the active one. */
export async function createAnalysis(context, user, { resumeId, targetJobId }) {
  const job = await targetJobs.getJob(context, user.id, targetJobId);
  if (job.requirements.length === 0) {
    throw new ApiError(422, "no_requirements", NO_REQUIREMENTS_MESSAGE);
  }

  let facts = await loadUserFacts(context, user.id, job, resumeId);
  if (facts.profile?.resumeId !== resumeId) {
    // The review was skipped, so the resume counts as it was read.
    await resumes.saveSkills(context, user.id, resumeId);
    facts = await loadUserFacts(context, user.id, job, resumeId);
  }

  const storedAnalysis = await storeAnalysis(context, user.id, {
    job,
    resumeId,
    levels: facts.levels,
  });
  return evaluateAnalysis(context, user, { storedAnalysis, job, facts });
}

async function evaluateAnalysis(context, user, { storedAnalysis, job, facts }) {
  const gap = computeExplainedGap(context, { analysis: storedAnalysis, job, facts });
  const hasResume = Boolean(facts.profile);
  const analysis = await updateSnapshot(context, storedAnalysis, { gap, hasResume });
  return describeAnalysis(user, { analysis, job, facts, gap });
}

export async function getAnalysis(context, user, analysisId) {
  const storedAnalysis = requireRecord(
    await model.findAnalysis(context.database, user.id, analysisId),
    "analysis",
  );
  const job = await targetJobs.getJob(context, user.id, storedAnalysis.targetJobId);
  const facts = await loadUserFacts(context, user.id, job, storedAnalysis.resumeId);
  return evaluateAnalysis(context, user, { storedAnalysis, job, facts });
}

function summarizeAnalysis(user, { analysis, job, gap }) {
  const { readiness, totalHours, counts } = gap;
  const showsChange = hasPremiumAccess(user.plan) && readiness !== null;
  return {
    id: analysis.id,
    targetJobId: job.id,
    title: job.title,
    employer: job.employer,
    createdAt: analysis.createdAt,
    readiness,
    totalHours,
    counts,
    readinessChange: showsChange ? readiness - analysis.history[0].readiness : null,
  };
}

/** Returns `{ items, activeId, sharedGaps }`, with the items by falling readiness. */
export async function listAnalyses(context, user) {
  const storedAnalyses = await model.listAnalyses(context.database, user.id);
  const jobIds = storedAnalyses.map((analysis) => analysis.targetJobId);
  const [jobsById, currentLevels, hasResume] = await Promise.all([
    targetJobs.getJobSummaries(context, user.id, jobIds),
    inventory.getLevels(context, user.id),
    resumes.hasSavedResume(context, user.id),
  ]);

  // An analysis and its job can be deleted between the two queries.
  const analyses = storedAnalyses.filter(({ targetJobId }) => jobsById.has(targetJobId));
  const results = await Promise.all(
    analyses.map(async (analysis) => {
      const job = jobsById.get(analysis.targetJobId);
      const levels = hasResume ? currentLevels : { ...currentLevels, ...analysis.lastLevels };
      const gap = scoreRequirements(job.requirements, levels);
      return { analysis: await updateSnapshot(context, analysis, { gap, hasResume }), job, gap };
    }),
  );
  return {
    items: results
      .map((result) => summarizeAnalysis(user, result))
      .sort((first, second) => second.readiness - first.readiness),
    activeId: analyses[0]?.id ?? null,
    sharedGaps: hasPremiumAccess(user.plan) ? findSharedGaps(results.map(({ gap }) => gap)) : null,
  };
}

export async function activateAnalysis({ database, clock }, userId, analysisId) {
  const changes = { activatedAt: clock.now() };
  requireRecord(await model.updateAnalysis(database, userId, analysisId, changes), "analysis");
}

/** Records or withdraws the user's "I have this" for one credential. */
export async function answerCredential({ database }, userId, analysisId, answer) {
  requireRecord(await model.setCredentialAnswer(database, userId, analysisId, answer), "analysis");
}

export async function deleteAnalysis(context, userId, analysisId) {
  const analysis = requireRecord(
    await model.findAnalysis(context.database, userId, analysisId),
    "analysis",
  );
  await targetJobs.deleteJob(context, userId, analysis.targetJobId);
}
