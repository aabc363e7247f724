import * as courses from "./courses.service.js";
import * as courseSearch from "./courseSearch.service.js";
import * as providers from "./providers.service.js";

export async function searchCourses({ context, user, validQuery }, response) {
  response.json(await courseSearch.searchCourses(context, user.id, validQuery));
}

export async function recommendCourses({ context, user, validQuery }, response) {
  response.json({ items: await courseSearch.recommendCourses(context, user.id, validQuery) });
}

export async function getCourse({ context, user, params }, response) {
  response.json(await courseSearch.getCourseDetails(context, user.id, params.id));
}

export async function listSavedCourses({ context, user }, response) {
  response.json({ items: await courses.listSavedCourses(context, user.id) });
}

export async function setCourseSaved({ context, user, params, body }, response) {
  await courses.setCourseSaved(context, user.id, params.id, body.isSaved);
  response.status(204).end();
}

export async function getPreferences({ context, user }, response) {
  response.json(await courses.getPreferences(context, user.id));
}

export async function setPreferences({ context, user, body }, response) {
  response.json(await courses.setPreferences(context, user.id, body));
}

export async function listProviders({ context }, response) {
  response.json({ items: await providers.listProviders(context) });
}

export async function getProvider({ context, params }, response) {
  response.json(await providers.getProvider(context, params.id));
}
