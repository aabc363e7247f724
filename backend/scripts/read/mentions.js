import { decodeText } from "../../src/reading/documents/plainText.js";
import { findSkillSpans } from "../../src/reading/skills/tagger/skillSpans.js";

export function readFile(buffer, { taxonomy }) {
  const lines = decodeText(buffer)
    .split(/\r\n?|\n/)
    .map((line) => findSkillSpans(line, taxonomy).map(({ start, end }) => [start, end]));
  return { lines };
}
