import { findDegrees } from "../../degrees.js";
import { findCertificationMentions } from "../../skills/certifications.js";
import { memoizeIndex } from "../../skills/indexCache.js";
import { findSkillByName } from "../../skills/names.js";
import { findHeadingLabel } from "../sections/splitIntoSections.js";
import { createPhraseSet } from "../../phrasePatterns.js";
import { getFields } from "./fields.js";

export const CREDENTIAL_WORD =
  /\b(?:certifi(?:ed|cates?|cations?)|licen[cs](?:ed?|ure)|credential|chartered|endorsement)\b/i;

const CELL = /[^|;•·▪*\t]+/g;
const DETAIL =
  /^(?:(?:lic|licen[cs]e|cert\w*|credential|registration)\.? ?(?:id\b|no\b|number|#|\d|$)|active$|awarded|completed$|current|date|earned|exp\b|expir|expected|id\b|in (?:progress|good)|issue|obtained|renew|score|status|valid (?:thr|un|t)|verif)|\bdate$/i;
const GENERIC_NAME =
  /^certificates? of (?:achievement|appreciation|excellence|merit|recognition|completion$)|\bcertifications$/i;
const ISSUER_SUFFIX = / (?:issued |offered )?(?:by|from|through) (.*)/;
const COURSE_PROVIDERS = createPhraseSet(`codecademy, coursera, datacamp, edx, freecodecamp,
  linkedin, linkedin learning, pluralsight, red cross, udacity, udemy`);
const MAX_NAME_LENGTH = 120;
// A name, an issuer and a department at most; more names than that make a list.
const MAX_NAMES_PER_ITEM = 3;

const getIssuerNames = memoizeIndex(({ certifications }) => {
  const issuers = Array.from(certifications.values(), ({ issuer }) => issuer?.toLowerCase());
  return new Set([...issuers, ...COURSE_PROVIDERS]);
});

/**
 * Reads the lines of a list of credentials as `{ name, issuer, certificationId, line, start, end,
 * context }`. `context` is the text that may hold the item's dates and state.
 */
export function readCertificationList(lines, taxonomy) {
  const items = [];
  lines.forEach((line, lineIndex) => {
    for (const cell of splitIntoCells(line)) {
      const cellItems = readCell(cell, taxonomy);
      const [previous, item] = [items.at(-1), cellItems[0]];
      if (item && previous && continuesName(previous, item)) {
        previous.name += ` ${item.name}`;
        previous.context += ` ${cell.text}`;
      } else if (
        item &&
        !(previous && isIssuerOf(previous, item, lines[lineIndex + 1], taxonomy))
      ) {
        items.push(...cellItems);
      } else if (previous && !isLeadingDate(cell)) {
        previous.context += `\t${cell.text}`;
        previous.issuer ??= item?.name;
      }
    }
  });
  return items;
}

function splitIntoCells(line) {
  const label = findHeadingLabel(line.text);
  const offset = label && label.strength !== "partial" && line.text.includes(":") ? label.end : 0;
  return Array.from(line.text.slice(offset).matchAll(CELL), ({ 0: text, index }) => ({
    line,
    text,
    start: offset + index,
    end: offset + index + text.length,
  }));
}

function isLeadingDate({ line, start, end }) {
  return start === 0 && end < line.text.length && line.periods[0]?.start === 0;
}

function readCell(cell, taxonomy) {
  const { line } = cell;
  return findItemRanges(cell, taxonomy)
    .map((item, index, items) => {
      const text = line.text.slice(item.start, item.end).replace(/[“”"]|^and |\.$/g, "");
      const [name, issuer] = text.split(ISSUER_SUFFIX);
      const context = line.text.slice(
        index === 0 ? cell.start : item.start,
        items[index + 1]?.start ?? cell.end,
      );
      return { issuer, ...item, name, line, context };
    })
    .filter(({ name, certificationId }) => certificationId || isPlausibleName(name));
}

function findItemRanges(cell, taxonomy) {
  const { line } = cell;
  const mentions = findKnownCredentials(cell, taxonomy);
  const fields = getFields(line).filter(({ start }) => start >= cell.start && start < cell.end);
  const names = fields.filter(isCredentialName);
  const isSentence = fields[0]?.kind === "prose" && !names.includes(fields[0]);

  const items = [];
  for (const field of fields) {
    const previous = items.at(-1);
    const fieldMentions = mentions.filter(
      ({ start, end }) => start < field.end && end > field.start,
    );
    const newMentions = fieldMentions.filter(
      ({ certificationId }) => certificationId !== previous?.certificationId,
    );
    const newIds = [...new Set(newMentions.map((mention) => mention.certificationId))];

    if (isSentence || newIds.length > 1 || !names.includes(field)) {
      items.push(...newMentions);
    } else if (!previous || newIds.length > 0 || startsListItem(field, previous, names)) {
      items.push({
        start: field.start,
        end: field.end,
        kind: field.kind,
        certificationId: newIds[0],
      });
    } else if (
      fieldMentions.length > 0 ||
      /^ ?: $/.test(line.text.slice(previous.end, field.start))
    ) {
      previous.end = field.end;
    } else {
      previous.issuer ??= field.text;
    }
  }
  return items;
}

// An abbreviation after another vendor's name ("Citrix CCA") is not the taxonomy's credential.
function findKnownCredentials({ text, start: offset }, taxonomy) {
  return findCertificationMentions(text, taxonomy, { isCredentialContext: true })
    .filter(({ certificationId, start }) => {
      const { name, issuer } = taxonomy.certifications.get(certificationId);
      const prefix = text.slice(0, start).trim().toLowerCase();
      const isOwnVendor = `${name} ${issuer}`.toLowerCase().includes(prefix);
      return (
        isOwnVendor || !/\w$/.test(prefix) || findSkillByName(prefix, taxonomy)?.type !== "tool"
      );
    })
    .map((mention) => ({ ...mention, start: offset + mention.start, end: offset + mention.end }));
}

function isCredentialName({ kind, text }) {
  if (kind === "place" || kind === "detail" || DETAIL.test(text)) return false;
  return kind !== "prose" || text.search(CREDENTIAL_WORD) === 0;
}

// After a comma comes the issuer, unless it has a credential's wording or the cell is a list.
function startsListItem(field, previous, names) {
  if (field.line.text[previous.end] !== "," || field.kind === "organisation") return false;
  return CREDENTIAL_WORD.test(field.text) || names.length > MAX_NAMES_PER_ITEM;
}

function isPlausibleName(name) {
  if (name.length <= 2 || name.length > MAX_NAME_LENGTH || GENERIC_NAME.test(name)) return false;
  return findDegrees(name).every(({ level }) => level === "certificate");
}

// A name wraps in a narrow column.
function continuesName(previous, { line, name, start, certificationId }) {
  const words = name.split(" ");
  return (
    !certificationId &&
    start === 0 &&
    words.length <= 2 &&
    line.style === previous.line.style &&
    !line.isAfterGap &&
    !line.isBullet &&
    previous.end === previous.line.text.length &&
    previous.line.remainingWidth <= words[0].length &&
    !previous.name.endsWith(")")
  );
}

// The issuer often follows in a cell or a line of its own, in a plainer style or before the date.
function isIssuerOf(previous, item, nextLine, taxonomy) {
  if (getIssuerNames(taxonomy).has(item.name.toLowerCase())) return true;
  if (item.certificationId || item.issuer || CREDENTIAL_WORD.test(item.name)) return false;
  if (item.kind === "organisation") return true;

  const { line } = item;
  if (line === previous.line) return !previous.issuer && line.periods.length === 1;
  if (previous.line.isBullet) return !line.isBullet || line.indent > previous.line.indent + 1;
  if (line.isBullet || line.style !== previous.line.style) return true;

  const precedesDate =
    line.periods.length > 0 ||
    (nextLine?.periods.length > 0 && !getFields(nextLine).some(isCredentialName));
  return precedesDate && previous.line.periods.length === 0 && !previous.context.includes("\t");
}
