import { readSample } from "../samples/samples.js";

// A sample's PDF and DOCX versions differ from its text in spacing and bullets.
function removeLayout(text) {
  return text.replace(/\W/g, "");
}

/** Returns the items of the sample that `lines` were taken from, or none for another document. */
export function findSampleItems(kind, itemsBySampleName, lines) {
  const sampleName = Object.keys(itemsBySampleName).find((name) => {
    const sampleText = removeLayout(readSample(kind, name));
    return lines.every((line) => sampleText.includes(removeLayout(line)));
  });
  return itemsBySampleName[sampleName] ?? [];
}
