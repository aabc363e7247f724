import * as certifications from "./certifications.service.js";
import { searchKnownCertifications } from "./knownCertifications.js";

export async function listCertifications({ context, user }, response) {
  response.json(await certifications.listCertifications(context, user.id));
}

export function searchKnown({ context, validQuery }, response) {
  response.json({ items: searchKnownCertifications(context.taxonomy, validQuery) });
}

export async function createCertification({ context, user, body }, response) {
  response.status(201).json(await certifications.createCertification(context, user.id, body));
}

export async function updateCertification({ context, user, params, body }, response) {
  response.json(await certifications.updateCertification(context, user.id, params.id, body));
}

export async function deleteCertification({ context, user, params }, response) {
  await certifications.deleteCertification(context, user.id, params.id);
  response.status(204).end();
}
