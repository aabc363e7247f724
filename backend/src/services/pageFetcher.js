import axios from "axios";
import { decodeBuffer } from "encoding-sniffer";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { createPageError } from "../reading/posting/page/pageError.js";

const TIMEOUT_MS = 10_000;
const MAX_BODY_BYTES = 3 * 1024 * 1024;
const MAX_REDIRECTS = 5;
const PROTOCOLS = new Set(["http:", "https:"]);
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const HTML_CONTENT_TYPE = /^(?:text\/html|application\/xhtml\+xml)\b/i;
const CHARSET_PARAMETER = /charset="?([\w-]+)/i;

const PUBLIC_ONLY_AGENTS = {
  httpAgent: new RequestFilteringHttpAgent(),
  httpsAgent: new RequestFilteringHttpsAgent(),
};

/**
 * Downloads HTML pages from public http(s) addresses. `fetchPage(url)` resolves to
 * `{ html, url }`, where `url` is the address after redirects, or rejects with a ReadingError.
 *
 * @param {string[]} [options.allowedOrigins] exact origins exempt from the public-address check
 * @param {number} [options.timeoutMs] deadline for a page, its redirects and body included
 * @param {number} [options.maxBodyBytes] limit on the body after decompression
 */
export function createPageFetcher({
  allowedOrigins = [],
  timeoutMs = TIMEOUT_MS,
  maxBodyBytes = MAX_BODY_BYTES,
} = {}) {
  const client = axios.create({
    // Only the http adapter uses agents, and a proxy would hide the target address from them.
    adapter: "http",
    proxy: false,
    // Redirects are followed below, so that each hop gets the agent that its origin requires.
    maxRedirects: 0,
    maxContentLength: maxBodyBytes,
    responseType: "arraybuffer",
    validateStatus: (status) => status === 200 || REDIRECT_STATUSES.has(status),
    headers: {
      Accept: "text/html, application/xhtml+xml",
      "Accept-Language": "en",
      "User-Agent": "Mozilla/5.0 (compatible; Stepwell/1.0)",
    },
  });

  async function requestPage(url, signal, redirectCount = 0) {
    if (!PROTOCOLS.has(url.protocol)) throw new Error(`Unsupported protocol ${url.protocol}`);
    if (redirectCount > MAX_REDIRECTS) throw new Error(`More than ${MAX_REDIRECTS} redirects`);

    const agents = allowedOrigins.includes(url.origin) ? {} : PUBLIC_ONLY_AGENTS;
    const response = await client.get(url.href, { ...agents, signal });
    if (!REDIRECT_STATUSES.has(response.status)) {
      return { html: decodeHtml(response), url: url.href };
    }
    if (!response.headers.location) throw new Error("Redirect without a Location header");
    return requestPage(new URL(response.headers.location, url), signal, redirectCount + 1);
  }

  async function fetchPage(url) {
    try {
      return await requestPage(new URL(url), AbortSignal.timeout(timeoutMs));
    } catch (error) {
      throw createPageError(error.message);
    }
  }

  return { fetchPage };
}

function decodeHtml({ data, headers }) {
  const contentType = headers["content-type"] ?? "text/html";
  if (!HTML_CONTENT_TYPE.test(contentType)) {
    throw new Error(`Unsupported content type ${contentType}`);
  }
  return decodeBuffer(data, {
    transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType)?.[1],
    defaultEncoding: "utf-8",
  });
}
