import { api } from "./api";

/** @param document `{ kind, id }`, where `kind` is "resumes" or "target-jobs". */
const getPath = (document) => `/suggestions/${document.kind}/${document.id}`;

export const fetchSuggestions = (document) => api.get(getPath(document));

export const retrySuggestions = (document) => api.post(`${getPath(document)}/retry`);

export const answerSuggestion = (document, itemId, answer) =>
  api.put(`${getPath(document)}/items/${itemId}`, answer);
