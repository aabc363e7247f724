import { setTimeout as sleep } from "node:timers/promises";
import axios from "axios";
import * as catalog from "../../modules/courses/catalog.service.js";

const TIMEOUT_MS = 15_000;
const REQUEST_INTERVAL_MS = 500;
const MAX_REDIRECTS = 5;
const DEAD_STATUSES = new Set([404, 410]);
const MIN_OUTAGE_LINK_COUNT = 10;

/** Returns `{ verdict: "alive" | "dead" | "unverified", reason }`. Only `hosts` are contacted. */
async function probeLink({ url, hosts }, timeoutMs) {
  try {
    // GET, since some providers answer HEAD with 404 for a page that exists.
    const { status, data: body } = await axios.get(url, {
      responseType: "stream",
      validateStatus: null,
      maxRedirects: MAX_REDIRECTS,
      signal: AbortSignal.timeout(timeoutMs),
      headers: { "User-Agent": "Mozilla/5.0 (compatible; Stepwell link checker)" },
      beforeRedirect({ hostname }) {
        if (!hosts.includes(hostname)) throw new Error(`${hostname} is not a host of the provider`);
      },
    });
    body.destroy();
    const reason = `HTTP ${status}`;
    if (DEAD_STATUSES.has(status)) return { verdict: "dead", reason };
    return { verdict: status < 300 ? "alive" : "unverified", reason };
  } catch (error) {
    const reason = axios.isCancel(error) ? `no answer in ${timeoutMs} ms` : error.message;
    return { verdict: "unverified", reason: reason || error.code };
  }
}

/** Probes the hosts in parallel, and each host's links one at a time. */
async function probeLinks(
  links,
  { timeoutMs = TIMEOUT_MS, intervalMs = REQUEST_INTERVAL_MS, onProgress },
) {
  const getHost = (link) => new URL(link.url).host;
  const results = [];
  async function probeHost(host) {
    for (const link of links.filter((candidate) => getHost(candidate) === host)) {
      const outcome = await probeLink(link, timeoutMs);
      results.push({ record: link, ...outcome });
      onProgress?.("Checking links", results.length, links.length);
      await sleep(intervalMs);
    }
  }
  await Promise.all([...new Set(links.map(getHost))].map(probeHost));
  return results;
}

/**
 * Retires courses whose link is gone, and restores those whose link answers again. A block, a
 * timeout or a server error changes nothing.
 *
 * @param options `{ providerIds, isDryRun, onProgress, timeoutMs, intervalMs }`
 * @returns {{ checkedCount, retired, restored, unverified }} lists of `{ record, reason }`
 */
export async function checkLinks(context, options) {
  const links = await catalog.listCourseLinks(context, options.providerIds);
  const results = await probeLinks(links, options);
  const listByVerdict = (verdict) => results.filter((result) => result.verdict === verdict);
  if (links.length >= MIN_OUTAGE_LINK_COUNT && listByVerdict("dead").length === links.length) {
    throw new Error(
      `All ${links.length} links seem dead, which suggests a proxy or an outage. Nothing was retired.`,
    );
  }

  const retired = listByVerdict("dead").filter(({ record }) => !record.isLinkDead);
  const restored = listByVerdict("alive").filter(({ record }) => record.isLinkDead);
  if (!options.isDryRun) {
    await catalog.recordLinkStatuses(context, {
      deadIds: retired.map(({ record }) => record.id),
      restoredIds: restored.map(({ record }) => record.id),
    });
  }
  return { checkedCount: links.length, retired, restored, unverified: listByVerdict("unverified") };
}
