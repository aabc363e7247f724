import { isHeadingText } from "../sections/headings.js";
import { cleanText } from "./cleanText.js";
import { createLine, replaceLineText } from "./line.js";

const BODY_STYLE_NAME = /^(?:normal|body|list|no spacing|table|default)/i;
const MAX_RAIL_LINE_COUNT = 3;
const MAX_RAIL_LINE_LENGTH = 40;

/** Returns the lines of the paragraphs and tables in `blocks`. */
export function readDocxLines(blocks) {
  const lines = [];
  let isAfterGap = false;
  blocks.forEach((block, index) => {
    const blockLines = block.rows ? block.rows.flatMap(readRow) : readParagraph(block);
    if (blockLines.length > 0) blockLines[0].isAfterGap ||= isAfterGap;
    isAfterGap = blockLines.length === 0;

    // A heading in a column of its own stands beside the previous line, and so belongs above it.
    const isSideHeading =
      startsColumn(block) && startsColumn(blocks[index + 1]) && hasHeading(blockLines);
    lines.splice(isSideHeading ? -1 : lines.length, 0, ...blockLines);
  });
  return lines;
}

function startsColumn(block) {
  return block?.runs?.find((run) => run.text)?.text.startsWith("\v") ?? false;
}

function hasHeading(lines) {
  return lines.some((line) => !line.isBullet && isHeadingText(line.text));
}

function readParagraph({ runs, styleName, isListItem }) {
  const paragraphStyle = BODY_STYLE_NAME.test(styleName) ? "" : styleName;
  return splitAtLineBreaks(runs)
    .filter((lineRuns) => joinRuns(lineRuns))
    .map((lineRuns, index) => {
      const font = describeFont(lineRuns.find((run) => run.text.trim()));
      const fontChange = lineRuns.findIndex((run) => run.text.trim() && describeFont(run) !== font);
      return createLine(joinRuns(lineRuns), {
        style: paragraphStyle + font,
        leadingRun: joinRuns(lineRuns.slice(0, Math.max(0, fontChange))),
        isBullet: isListItem && index === 0,
      });
    });
}

function splitAtLineBreaks(runs) {
  const lines = [[]];
  for (const run of runs) {
    run.text.split(/[\n\v]/).forEach((text, index) => {
      if (index > 0) lines.push([]);
      lines.at(-1).push({ ...run, text });
    });
  }
  return lines;
}

function joinRuns(runs) {
  return cleanText(runs.map((run) => run.text).join(""));
}

function describeFont({ isBold, isItalic, fontSize }) {
  return [isBold && "bold", isItalic && "italic", fontSize].filter(Boolean).join();
}

function readRow(row) {
  const cells = row.map(readDocxLines).filter((lines) => lines.length > 0);
  if (cells.length < 2) return cells.flat();
  if (cells.every((lines) => lines.length === 1)) return [joinCells(cells.flat())];

  const lastCell = cells.at(-1);
  if (isDateRail(lastCell) && !hasHeading(cells[0])) {
    const [firstLine, ...otherLines] = cells.slice(0, -1).flat();
    return [joinCells([firstLine, ...lastCell]), ...otherLines];
  }
  for (const lines of cells.slice(1)) {
    lines[0].isFlowStart =
      cells[0].length > MAX_RAIL_LINE_COUNT && hasHeading(cells[0]) && hasHeading(lines);
  }
  return cells.flat();
}

function isDateRail(lines) {
  return (
    lines.length <= MAX_RAIL_LINE_COUNT &&
    lines.every((line) => line.text.length <= MAX_RAIL_LINE_LENGTH) &&
    lines.some((line) => line.periods.length > 0)
  );
}

function joinCells(lines) {
  return replaceLineText(lines[0], lines.map((line) => line.text).join("\t"));
}
