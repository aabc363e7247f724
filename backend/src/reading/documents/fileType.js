import { MAX_RESUME_BYTES } from "@stepwell/rules/limits.js";
import { fileTypeFromBuffer } from "file-type";
import { decodeText } from "./plainText.js";
import { createRefusal } from "./refusals.js";

export const PDF_MIME = "application/pdf";
export const DOCX_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";
const TEXT_MIME = "text/plain";

const SAMPLE_BYTES = 1024;
const MAX_CONTROL_CHARACTER_SHARE = 0.02;
const CONTROL_CHARACTERS = /[^\P{Cc}\s]|\uFFFD/gu;
const MARKUP_START = /^\s*(?:\{\\rtf|<\?xml|<!doctype|<html|<svg|%!PS)/i;
const ARCHIVE_EXTENSIONS = new Set(["docx", "docm", "dotx", "zip"]);
// Word stores a password-protected DOCX in the .doc container format, under this stream name.
const ENCRYPTED_STREAM_NAME = Buffer.from("EncryptedPackage", "utf16le");

/** Returns `{ mime }` from the content of `buffer` without parsing it, or throws a ReadingError. */
export async function detectResumeType(buffer) {
  if (buffer.length === 0) throw createRefusal("empty_file");
  if (buffer.length > MAX_RESUME_BYTES) throw createRefusal("file_too_large");

  const type = await fileTypeFromBuffer(buffer).catch(() => {
    throw createRefusal("damaged_file");
  });
  if (ARCHIVE_EXTENSIONS.has(type?.ext)) {
    if (buffer.includes("word/")) return { mime: DOCX_MIME };
    throw createRefusal("unsupported_type");
  }
  if (type?.ext === "cfb") {
    const isEncrypted = buffer.includes(ENCRYPTED_STREAM_NAME);
    throw createRefusal(isEncrypted ? "password_protected" : "legacy_word_file");
  }

  const sample = buffer.subarray(0, SAMPLE_BYTES);
  // PDF viewers accept the signature anywhere in the first kilobyte.
  if (sample.includes("%PDF-")) return { mime: PDF_MIME };
  // Text outranks a signature: a resume can start with "GIFT" or "BMW".
  if (isPlainText(sample)) return { mime: TEXT_MIME };
  throw createRefusal(type?.mime.startsWith("image/") ? "no_text" : "unsupported_type");
}

function isPlainText(sample) {
  const text = decodeText(sample);
  const controlCount = text.match(CONTROL_CHARACTERS)?.length ?? 0;
  return controlCount <= text.length * MAX_CONTROL_CHARACTER_SHARE && !MARKUP_START.test(text);
}
