import { DEFAULT_COURSE_PREFERENCES } from "@stepwell/rules/schemas/courses.js";
import { createNotFoundError, requireRecord } from "../../apiError.js";
import * as model from "./courses.model.js";
import * as providers from "./providers.service.js";

export async function getPreferences({ database }, userId) {
  return (await model.findPreferences(database, userId)) ?? DEFAULT_COURSE_PREFERENCES;
}

export async function setPreferences(context, userId, preferences) {
  const { preferredProviderIds, excludedProviderIds, subscribedProviderIds } = preferences;
  const providerIds = [...preferredProviderIds, ...excludedProviderIds, ...subscribedProviderIds];
  const knownIds = await providers.findProviderIds(context, providerIds);
  if (providerIds.some((id) => !knownIds.includes(id))) throw createNotFoundError("provider");
  await model.upsertPreferences(context.database, userId, preferences);
  return preferences;
}

/** Adds `isIncluded`: whether a subscription that the user holds pays for the course. */
export function describeCourse(row, { subscribedProviderIds }) {
  const isSubscribed = subscribedProviderIds.includes(row.providerId);
  return { ...row, isIncluded: isSubscribed && row.pricing === "subscription" };
}

async function describeCourses(context, userId, rowsQuery) {
  const [rows, preferences] = await Promise.all([rowsQuery, getPreferences(context, userId)]);
  return rows.map((row) => describeCourse(row, preferences));
}

/** Returns a Map of courses by id. Retired ones are included, with `isRetired`. */
export async function getCoursesById(context, userId, courseIds) {
  const rowsQuery = model.listCoursesById(context.database, courseIds);
  const courses = await describeCourses(context, userId, rowsQuery);
  return new Map(courses.map((course) => [course.id, course]));
}

export async function getCourse(context, userId, courseId) {
  const [course] = (await getCoursesById(context, userId, [courseId])).values();
  return requireRecord(course, "course");
}

/** Lists the issuers' own entries for `certificationIds`, whatever the user's preferences. */
export function listCredentialCourses(context, userId, certificationIds) {
  const rowsQuery = model.listCredentialCourses(context.database, certificationIds);
  return describeCourses(context, userId, rowsQuery);
}

export function listSavedCourses(context, userId) {
  return describeCourses(context, userId, model.listSavedCourses(context.database, userId));
}

export async function setCourseSaved(context, userId, courseId, isSaved) {
  const { database, clock } = context;
  await getCourse(context, userId, courseId);
  if (isSaved) await model.insertSavedCourse(database, { userId, courseId, savedAt: clock.now() });
  else await model.deleteSavedCourse(database, userId, courseId);
}
