import { randomUUID } from "expo-crypto";
import {
  certificationCreation,
  certificationDeletion,
  CERTIFICATIONS_QUERY_KEY,
  certificationUpdate,
  fetchCertifications,
} from "../services/certificationsApi";
import { useQueryWithEdits, useQueuedEdit } from "./useQueuedEdits";

export function useCertifications() {
  return useQueryWithEdits({ queryKey: CERTIFICATIONS_QUERY_KEY, queryFn: fetchCertifications });
}

/** Returns `saveCertification(certification)`, which adds one that has no `id` yet. */
export function useSaveCertification() {
  const queueCreation = useQueuedEdit(certificationCreation);
  const queueUpdate = useQueuedEdit(certificationUpdate);
  return (certification) =>
    certification.id
      ? queueUpdate(certification)
      : queueCreation({ ...certification, id: randomUUID() });
}

export function useDeleteCertification() {
  return useQueuedEdit(certificationDeletion);
}
