import { getResolvedPDFJS } from "unpdf";
import { MAX_CHARACTER_COUNT, MAX_PAGE_COUNT } from "./limits.js";
import { createRefusal } from "./refusals.js";

// A scan often carries a page number or a scanner's watermark as its only text.
const MIN_CHARACTER_COUNT = 40;
// Verbosity 0 stops PDF.js from printing warnings, which can quote the document.
const PDFJS_OPTIONS = { isEvalSupported: false, useSystemFonts: true, verbosity: 0 };

/**
 * Returns one array a page of fragments `{ text, left, right, baseline, fontSize, fontName,
 * followsSpace }`, in drawing order. Coordinates are points from the top left of the page.
 */
export async function extractPdfPages(buffer) {
  const { getDocument } = await getResolvedPDFJS();
  // PDF.js detaches the array that it receives, so it gets a copy.
  const loadingTask = getDocument({ ...PDFJS_OPTIONS, data: new Uint8Array(buffer) });
  try {
    return await readPages(await loadingTask.promise);
  } catch (error) {
    throw error.name === "PasswordException" ? createRefusal("password_protected") : error;
  } finally {
    await loadingTask.destroy();
  }
}

async function readPages(pdf) {
  if (pdf.numPages > MAX_PAGE_COUNT) throw createRefusal("too_many_pages");
  const pages = [];
  let characterCount = 0;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const fragments = await readFragments(await pdf.getPage(pageNumber));
    characterCount += countCharacters(fragments);
    if (characterCount > MAX_CHARACTER_COUNT) throw createRefusal("too_much_text");
    pages.push(fragments);
  }
  const hasText = pages.some((fragments) => countCharacters(fragments) >= MIN_CHARACTER_COUNT);
  if (!hasText) throw createRefusal("no_text");
  return pages;
}

async function readFragments(page) {
  const viewport = page.getViewport({ scale: 1 });
  // The reader normalises ligatures itself, for every format.
  const { items } = await page.getTextContent({ disableNormalization: true });
  return items.flatMap(({ str: text, transform, width, fontName }, index) => {
    if (!text.trim()) return [];
    const [, , skewX, scaleY, originX, originY] = transform;
    const [left, baseline] = viewport.convertToViewportPoint(originX, originY);
    const fontSize = Math.hypot(skewX, scaleY) || 1;
    const followsSpace = items[index - 1]?.str === " ";
    return { text, left, right: left + width, baseline, fontSize, fontName, followsSpace };
  });
}

function countCharacters(fragments) {
  return fragments.reduce((total, { text }) => total + text.length, 0);
}
