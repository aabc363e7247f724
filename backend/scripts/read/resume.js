import { extractDocument } from "../../src/reading/documents/extractDocument.js";
import { readResume } from "../../src/reading/resume/readResume.js";

export async function readFile(buffer, { taxonomy }) {
  return readResume(await extractDocument(buffer), taxonomy);
}
