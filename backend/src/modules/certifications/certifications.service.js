import { createHash } from "node:crypto";
import {
  FUTURE_ISSUE_DATE_MESSAGE,
  mergeHeldCertifications,
  sortCertifications,
} from "@stepwell/rules/certifications.js";
import { isExpired } from "@stepwell/rules/credentials/checkCertification.js";
import { ApiError, requireRecord } from "../../apiError.js";
import { runInTransaction } from "../../config/database.js";
import { getLatestLocalDate } from "../../localDates.js";
import { normalizeSkillName } from "../../reading/skills/names.js";
import * as earnedClaims from "../inventory/earnedClaims.service.js";
import * as progress from "../progress/progress.service.js";
import * as resumes from "../resumes/resumes.service.js";
import * as model from "./certifications.model.js";
import { identifyCertification, listResumeSuggestions } from "./knownCertifications.js";

function describeCertification(certification, certifiedSkills) {
  const { id, name, issuer, issuedOn, expiresOn, verifyUrl } = certification;
  const skills = certifiedSkills
    .filter((skill) => skill.certificationId === id)
    .map((skill) => ({ id: skill.skillId, name: skill.name }));
  return { id, name, issuer, issuedOn, expiresOn, verifyUrl, skills };
}

/** Keyed by content and not by id, so that deleting and adding it again earns nothing more. */
function getEventKey({ name, issuer, issuedOn }) {
  const identity = JSON.stringify([normalizeSkillName(name), normalizeSkillName(issuer), issuedOn]);
  return createHash("sha256").update(identity).digest("base64url");
}

function assertIssueDate({ clock }, issuedOn) {
  if (issuedOn > getLatestLocalDate(clock.now())) {
    throw new ApiError(400, "invalid_input", FUTURE_ISSUE_DATE_MESSAGE, { field: "issuedOn" });
  }
}

async function getCertification(context, userId, id) {
  const certification = await model.findCertification(context.database, userId, id);
  return describeCertification(
    requireRecord(certification, "certification"),
    await earnedClaims.listCertifiedSkills(context, userId),
  );
}

/** Returns the recorded `items`, and as `suggestions` those found only on the newest resume. */
export async function listCertifications(context, userId) {
  const [certifications, certifiedSkills, profile] = await Promise.all([
    model.listCertifications(context.database, userId),
    earnedClaims.listCertifiedSkills(context, userId),
    resumes.findSavedProfile(context, userId),
  ]);
  const resumeCertifications = profile?.certifications ?? [];
  return {
    items: sortCertifications(certifications).map((certification) =>
      describeCertification(certification, certifiedSkills),
    ),
    suggestions: listResumeSuggestions(context.taxonomy, resumeCertifications, certifications),
  };
}

/** `fields.id` is made on the device. A repeated call changes nothing. */
export function createCertification(context, userId, { skillIds, ...fields }) {
  assertIssueDate(context, fields.issuedOn);
  return runInTransaction(context, async (transaction) => {
    const { database, taxonomy, clock } = transaction;
    const isNew = await model.insertCertification(database, {
      ...fields,
      ...identifyCertification(taxonomy, fields),
      userId,
      createdAt: clock.now(),
    });
    if (isNew) {
      await earnedClaims.setCertificationClaims(transaction, userId, fields, skillIds);
      const event = { type: "certification", key: getEventKey(fields) };
      await progress.recordEvent(transaction, userId, event);
    }
    return getCertification(transaction, userId, fields.id);
  });
}

export function updateCertification(context, userId, id, { skillIds, ...fields }) {
  assertIssueDate(context, fields.issuedOn);
  return runInTransaction(context, async (transaction) => {
    const { database, taxonomy } = transaction;
    const changes = { ...fields, ...identifyCertification(taxonomy, fields) };
    requireRecord(await model.updateCertification(database, userId, id, changes), "certification");
    await earnedClaims.setCertificationClaims(transaction, userId, { ...fields, id }, skillIds);
    return getCertification(transaction, userId, id);
  });
}

export async function deleteCertification({ database }, userId, id) {
  requireRecord(await model.deleteCertification(database, userId, id), "certification");
}

/** Returns the recorded certifications in the shape that a resume's have. */
export async function listRecordedCredentials({ database }, userId) {
  const certifications = await model.listCertifications(database, userId);
  return certifications.map(({ name, taxonomyId, region, expiresOn }) => ({
    name,
    certificationId: taxonomyId,
    region,
    expiresOn,
  }));
}

/** Returns the Set of taxonomy ids of unexpired certifications, recorded or on the newest resume. */
export async function getHeldCertificationIds(context, userId) {
  const [recordedCredentials, profile] = await Promise.all([
    listRecordedCredentials(context, userId),
    resumes.findSavedProfile(context, userId),
  ]);
  const now = context.clock.now();
  return new Set(
    mergeHeldCertifications(recordedCredentials, profile?.certifications)
      .filter((held) => held.certificationId && !isExpired(held, now))
      .map((held) => held.certificationId),
  );
}
