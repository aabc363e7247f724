import { getDocumentAsync } from "expo-document-picker";

const RESUME_MIME_TYPES = [
  "application/pdf",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  "text/plain",
];

/** Opens the system's file picker. Resolves to `{ name, size, formPart }`, or null if cancelled. */
export async function pickResumeFile() {
  const { canceled, assets } = await getDocumentAsync({ type: RESUME_MIME_TYPES, base64: false });
  if (canceled) return null;

  const [{ name, size, uri, mimeType, file }] = assets;
  // React Native's FormData streams a part from its `uri`, and Android refuses one without a type.
  // Only a browser gives a `file`.
  const formPart = file ?? { uri, name, type: mimeType ?? "application/octet-stream" };
  return { name, size, formPart };
}
