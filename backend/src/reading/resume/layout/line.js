import { findPeriods } from "../dates.js";

const BULLET_MARKER =
  /^(?:[•●○◦▪▫■□◆◇❖►▶▸➢➤➔→⇒✓✔★☐·∙⋅‣⁃»]\s?|[-–—*+>o§Ø]\s|[-*](?=\p{L})|\d\d?[.)]\s){1,3}/u;

/** Returns the length of the bullet or list number that starts `text`, or 0. */
export function getBulletLength(text) {
  return BULLET_MARKER.exec(text)?.[0].length ?? 0;
}

/**
 * Creates the record that every format is reduced to. In `text`, a tab separates cells.
 *
 * @param {string} cleanedText the result of `cleanText`, with its bullet marker if it has one
 * @param {object} [layout]
 * @param {string} [layout.style] equal for lines that start in the same font; "" for body text
 * @param {string} [layout.leadingRun] the text up to the first change of font
 * @param {number} [layout.indent] where the line starts, in characters
 * @param {number} [layout.remainingWidth] the characters that would still fit on the line
 * @param {boolean} [layout.isAfterGap] whether extra vertical space precedes the line
 * @param {boolean} [layout.isFlowStart] whether the line starts an independent column
 */
export function createLine(cleanedText, layout = {}) {
  const bulletLength = getBulletLength(cleanedText);
  const text = cleanedText.slice(bulletLength).trim();
  return {
    text,
    periods: findPeriods(text),
    isBullet: bulletLength > 0 || Boolean(layout.isBullet),
    style: layout.style ?? "",
    leadingRun: layout.leadingRun ?? "",
    indent: layout.indent ?? 0,
    remainingWidth: layout.remainingWidth ?? Infinity,
    isAfterGap: layout.isAfterGap ?? false,
    isFlowStart: layout.isFlowStart ?? false,
  };
}

export function replaceLineText(line, text) {
  return createLine(text, line);
}
