import { findDegrees } from "../../degrees.js";
import { findCertificationMentions } from "../../skills/certifications.js";
import { findHeadingLabel } from "../sections/splitIntoSections.js";
import { getFields, isProse } from "./fields.js";

export const CREDENTIAL_WORD =
  /\b(?:certifi(?:ed|cates?|cations?)|licen[cs](?:ed?|ure)|credential|chartered|endorsement)\b/i;
const ITEM = /[^|;•·▪\t]+/g;
const DETAIL =
  /^(?:(?:licen[cs]e|cert\w*|credential|registration)\.? ?(?:id\b|no\b|number|#|$)|active|awarded|completed|current|earned|exp\b|expir|id\b|in progress|issue|obtained|renew|score|status|valid|verif)/i;
const ISSUER_SUFFIX = / (?:issued |offered )?(?:by|from|through) (.*)/;
const MAX_NAME_LENGTH = 120;

/**
 * Reads the lines of a list of credentials as `{ name, issuer, certificationId, line, start, end,
 * context }`. `context` is the text that may hold the item's dates and state.
 */
export function readCertificationList(lines, taxonomy) {
  const items = [];
  for (const line of lines) {
    const labelEnd =
      findHeadingLabel(line.text)?.strength === "strong" ? findHeadingLabel(line.text).end : 0;
    for (const { 0: text, index } of line.text.slice(labelEnd).matchAll(ITEM)) {
      const range = { start: labelEnd + index, end: labelEnd + index + text.length };
      const found = readItems(line, range, taxonomy);
      const previous = items.at(-1);
      if (found.length > 0 && !isDetailOf(previous, found[0])) {
        items.push(...found);
      } else if (previous) {
        previous.context += `\t${text}`;
        previous.issuer ??= found[0]?.name;
      }
    }
  }
  return items;
}

function readItems(line, range, taxonomy) {
  const context = line.text.slice(range.start, range.end);
  const mentions = findCertificationMentions(context, taxonomy, { isCredentialContext: true }).map(
    (mention) => ({
      ...mention,
      start: range.start + mention.start,
      end: range.start + mention.end,
    }),
  );
  const fields = getFields(line).filter(({ start }) => start >= range.start && start < range.end);

  const items = [];
  for (const field of fields) {
    const fieldMentions = mentions.filter(
      ({ start, end }) => start < field.end && end > field.start,
    );
    const previous = items.at(-1);
    const newMentions = fieldMentions.filter(
      ({ certificationId }) => certificationId !== previous?.certificationId,
    );
    const isName =
      ["name", "title", "organisation"].includes(field.kind) && !DETAIL.test(field.text);

    if (new Set(newMentions.map((mention) => mention.certificationId)).size > 1 || !isName) {
      items.push(...newMentions);
    } else if (previous && newMentions.length === 0 && !startsItem(field, previous, fields)) {
      if (fieldMentions.length > 0 || line.text.slice(previous.end, field.start).includes(":"))
        previous.end = field.end;
      else previous.issuer ??= field.text;
    } else if (newMentions.length > 0 || !isProse(context.trim())) {
      items.push({
        start: field.start,
        end: field.end,
        certificationId: newMentions[0]?.certificationId,
      });
    }
  }
  return items
    .map((item, index) => {
      const [name, issuer] = line.text
        .slice(item.start, item.end)
        .replace(/[“”"]/g, "")
        .split(ISSUER_SUFFIX);
      const contextStart = index === 0 ? range.start : item.start;
      return {
        issuer,
        ...item,
        name,
        line,
        context: line.text.slice(contextStart, items[index + 1]?.start ?? range.end),
      };
    })
    .filter(({ name, certificationId }) => certificationId || isPlausibleName(name));
}

// After a comma comes the issuer, unless it has a credential's wording or the line is a long list.
function startsItem(field, previous, fields) {
  if (field.line.text[previous.end] !== "," || field.kind === "organisation") return false;
  const nameCount = fields.filter(
    ({ kind, text }) => kind !== "place" && !DETAIL.test(text),
  ).length;
  return CREDENTIAL_WORD.test(field.text) || nameCount > 3;
}

function isPlausibleName(name) {
  const isDegree = findDegrees(name).some(({ level }) => level !== "certificate");
  return name.length > 2 && name.length <= MAX_NAME_LENGTH && !isDegree;
}

// The issuer often follows in a cell or a line of its own, in a plainer style.
function isDetailOf(previous, item) {
  if (!previous || item.certificationId || CREDENTIAL_WORD.test(item.name)) return false;
  const field = getFields(item.line).find(({ start }) => start === item.start);
  if (field?.kind === "organisation") return true;
  if (item.line === previous.line) return !previous.issuer && item.line.periods.length === 1;
  if (previous.line.isBullet)
    return !item.line.isBullet || item.line.indent > previous.line.indent + 1;
  return item.line.isBullet || item.line.style !== previous.line.style;
}
