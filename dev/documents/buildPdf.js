import { breakTextIntoLines, PageSizes, PDFDocument, StandardFonts } from "pdf-lib";
import { classifyLines } from "./textLines.js";

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 54;
const LINE_SPACING = 1.4;
const STYLES = {
  title: { fontSize: 18, isBold: true, indent: 0 },
  heading: { fontSize: 12, isBold: true, indent: 0 },
  bullet: { fontSize: 10, isBold: false, indent: 12 },
  body: { fontSize: 10, isBold: false, indent: 0 },
};

/**
 * Typesets plain text (see `classifyLines`) as a one-column PDF. Text after a tab is right-aligned.
 * An empty `text` gives a page without a text layer.
 */
export async function buildPdf(text) {
  const getFont = await embedFonts(await PDFDocument.create());
  const pages = [[]];
  let baseline = MARGIN;

  for (const line of classifyLines(text)) {
    const { fontSize, isBold, indent } = STYLES[line.kind];
    const measureText = (content) => getFont(isBold).widthOfTextAtSize(content, fontSize);
    const addText = (content, left) =>
      pages.at(-1).push({ text: content, left, baseline, fontSize, isBold });
    const [leftText, ...rightCells] = line.text.split("\t");
    const rightText = rightCells.join(" ");
    const rows = breakTextIntoLines(leftText, [" "], PAGE_WIDTH - 2 * MARGIN - indent, measureText);

    rows.forEach((row, rowIndex) => {
      baseline += fontSize * LINE_SPACING;
      if (baseline > PAGE_HEIGHT - MARGIN) {
        pages.push([]);
        baseline = MARGIN;
      }
      if (rowIndex === 0 && line.kind === "bullet") addText("•", MARGIN);
      addText(row, MARGIN + indent);
      if (rowIndex === 0 && rightText) {
        addText(rightText, PAGE_WIDTH - MARGIN - measureText(rightText));
      }
    });
  }
  return buildPositionedPdf(pages);
}

/**
 * Builds a PDF from `pages`, each an array of `{ text, left, baseline, fontSize?, isBold? }` in
 * points from the top left of a Letter page.
 */
export async function buildPositionedPdf(pages) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const getFont = await embedFonts(pdf);
  for (const fragments of pages) {
    const page = pdf.addPage(PageSizes.Letter);
    let currentFont;
    for (const { text, left, baseline, fontSize = 10, isBold = false } of fragments) {
      // Each setFont call adds a resource to the page, so it runs only when the font changes.
      if (currentFont !== getFont(isBold)) page.setFont(getFont(isBold));
      currentFont = getFont(isBold);
      page.drawText(text, { x: left, y: PAGE_HEIGHT - baseline, size: fontSize });
    }
  }
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

async function embedFonts(pdf) {
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  return (isBold) => (isBold ? bold : regular);
}
