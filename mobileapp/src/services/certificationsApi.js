import { sortCertifications } from "@stepwell/rules/certifications.js";
import { api } from "./api";
import { defineQueuedEdit } from "./queuedEdits";

export const CERTIFICATIONS_QUERY_KEY = ["certifications"];

export const fetchCertifications = () => api.get("/certifications");

function buildRequestBody({ skills, ...fields }) {
  return { ...fields, skillIds: skills.map((skill) => skill.id) };
}

function removeFromList(list, { id }) {
  return { ...list, items: list.items.filter((item) => item.id !== id) };
}

function putInList(list, certification) {
  return {
    items: sortCertifications([...removeFromList(list, certification).items, certification]),
    suggestions: list.suggestions.filter(({ name }) => name !== certification.name),
  };
}

export const certificationCreation = defineQueuedEdit({
  name: "certificationCreation",
  send: (certification) => api.post("/certifications", buildRequestBody(certification)),
  updates: [{ queryKey: CERTIFICATIONS_QUERY_KEY, apply: putInList }],
  failureMessage: "Couldn't add that certification.",
});

export const certificationUpdate = defineQueuedEdit({
  name: "certificationUpdate",
  send: ({ id, ...fields }) => api.put(`/certifications/${id}`, buildRequestBody(fields)),
  updates: [{ queryKey: CERTIFICATIONS_QUERY_KEY, apply: putInList }],
  failureMessage: "Couldn't save your changes.",
});

export const certificationDeletion = defineQueuedEdit({
  name: "certificationDeletion",
  send: ({ id }) =>
    api.delete(`/certifications/${id}`).catch((error) => {
      // An earlier attempt deleted it, and that response was lost.
      if (error.status !== 404) throw error;
    }),
  updates: [{ queryKey: CERTIFICATIONS_QUERY_KEY, apply: removeFromList }],
  failureMessage: "Couldn't delete that certification.",
});
