import pLimit from "p-limit";
import * as resumeProfile from "./resumeProfile.service.js";
import * as resumes from "./resumes.service.js";

// A burst of uploads would otherwise hold every pooled connection, and other requests would wait.
const MAX_CONCURRENT_UPLOADS = 2;
const limitUploads = pLimit(MAX_CONCURRENT_UPLOADS);

export async function listResumes({ context, user }, response) {
  response.json({ items: await resumes.listResumes(context, user.id) });
}

export async function uploadResume({ context, user, file, body }, response) {
  // React Native percent-encodes a file part's name, so the app sends the name as a field too.
  const upload = { fileName: body.fileName ?? file.originalname, content: file.buffer };
  response.status(201).json(await limitUploads(() => resumes.createResume(context, user, upload)));
}

export async function getResume({ context, user, params }, response) {
  response.json(await resumes.getResume(context, user.id, params.id));
}

export async function deleteResume({ context, user, params }, response) {
  await resumes.deleteResume(context, user.id, params.id);
  response.status(204).end();
}

export async function retryParsing({ context, user, params }, response) {
  await resumes.retryParsing(context, user, params.id);
  response.json(await resumes.getResume(context, user.id, params.id));
}

export async function saveSkills({ context, user, params, body }, response) {
  await resumes.saveSkills(context, user.id, params.id, body.skills);
  response.json(await resumes.getResume(context, user.id, params.id));
}

/** Returns the handlers for the entries of one `section` of a resume's profile. */
export function createEntryHandlers(section) {
  function createHandler(editEntry) {
    return async ({ context, user, params, body }, response) => {
      const target = { resumeId: params.id, section, entryId: params.entryId };
      await editEntry(context, user.id, target, body);
      response.json(await resumes.getResume(context, user.id, params.id));
    };
  }

  return {
    addEntry: createHandler(resumeProfile.addEntry),
    updateEntry: createHandler(resumeProfile.updateEntry),
    removeEntry: createHandler(resumeProfile.removeEntry),
  };
}
