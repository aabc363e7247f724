import { ApiError, requireRecord } from "../../apiError.js";
import { buildEntry } from "./profileEntries.js";
import { editParsedResume } from "./resumes.service.js";

const MAX_ENTRY_COUNT = 200;

/** Replaces the entries of `section` with `computeEntries(entries)`. */
function editSection(context, userId, { resumeId, section }, computeEntries) {
  return editParsedResume(context, userId, resumeId, ({ encryption }, resume) => {
    const profile = encryption.decryptJson(resume.profileEncrypted);
    const entries = computeEntries(profile[section]);
    return { profileEncrypted: encryption.encryptJson({ ...profile, [section]: entries }) };
  });
}

/** @param target `{ resumeId, section }`; `section` is roles, education or certifications */
export function addEntry(context, userId, target, fields) {
  return editSection(context, userId, target, (entries) => {
    if (entries.length >= MAX_ENTRY_COUNT) {
      throw new ApiError(409, "too_many_entries", "This list is full. Remove an entry first.");
    }
    return [...entries, buildEntry({ section: target.section, fields }, context.taxonomy)];
  });
}

/** @param target `{ resumeId, section, entryId }` */
export function updateEntry(context, userId, target, fields) {
  const { section, entryId } = target;
  return editSection(context, userId, target, (entries) => {
    const index = entries.findIndex(({ id }) => id === entryId);
    const previousEntry = requireRecord(entries[index], "entry");
    return entries.with(index, buildEntry({ section, fields, previousEntry }, context.taxonomy));
  });
}

export function removeEntry(context, userId, target) {
  return editSection(context, userId, target, (entries) =>
    entries.filter(({ id }) => id !== target.entryId),
  );
}
