import { CATALOG_CURRENCY, resolveCoursePrice } from "@stepwell/rules/coursePrices.js";
import {
  getCourseLength,
  resolveCourseHours,
  resolveCourseLevel,
} from "@stepwell/rules/courses.js";
import { scoreCourse } from "./ranking.js";
import { listSearchTerms } from "./searchTerms.js";

const LOCALE_PREFIX = /^\/en-us(?=\/)/i;

export function normalizeLink(url) {
  const { host, pathname, search, hash } = new URL(url);
  const path = pathname.replace(LOCALE_PREFIX, "").replace(/\/$/, "");
  return `${host.replace(/^www\./, "")}${path}${search}${hash}`;
}

/** Identifies a listing by its link. One page can describe several credentials. */
export function getListingKey({ url, certification }) {
  const link = normalizeLink(url);
  return certification ? `${link} ${certification}` : link;
}

/** Derives a row of `courses` from a listing, leaving out skills that the taxonomy has dropped. */
export function buildCourseRow({ listing, isCurated }, { providersById, taxonomy }) {
  const provider = providersById.get(listing.provider);
  const skillIds = listing.skills.filter((skillId) => taxonomy.skills.has(skillId));
  const duration = resolveCourseHours(listing, provider);
  const price = resolveCoursePrice(listing, provider);
  return {
    key: getListingKey(listing),
    isCurated,
    listing,
    providerId: provider.id,
    kind: listing.kind,
    title: listing.title,
    url: listing.url,
    level: resolveCourseLevel(listing),
    ...duration,
    length: getCourseLength(duration.hours),
    ...price,
    currency: CATALOG_CURRENCY,
    skillIds,
    certificationId: listing.certification,
    score: scoreCourse({ ...listing, ...duration, ...price, isCurated }),
    searchTerms: listSearchTerms({ ...listing, skills: skillIds }, provider, taxonomy),
  };
}
