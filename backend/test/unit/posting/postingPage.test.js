import { describe, expect, test } from "vitest";
import { extractPostingPage } from "../../../src/reading/posting/postingPage.js";

const POSTING_HTML = `<p>Keep the books of a family dairy with three shops.</p>
  <h3>Requirements</h3><ul><li>Two years of payroll</li><li><p>Experience with Excel</p></li></ul>`;
const POSTING_LINES = [
  "Keep the books of a family dairy with three shops.",
  "Requirements",
  "• Two years of payroll",
  "• Experience with Excel",
];
const PAGE_ERROR = expect.objectContaining({
  name: "ReadingError",
  message: "Couldn't read that page, paste the text instead.",
});

function buildPage(body, head = "") {
  return `<!doctype html><html><head>${head}</head><body>${body}</body></html>`;
}

function buildJsonLd(data) {
  return `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
}

function buildJobPosting(properties) {
  return { "@type": "JobPosting", title: "Bookkeeper", description: POSTING_HTML, ...properties };
}

function extractLines(html) {
  return extractPostingPage(html).text.split("\n").filter(Boolean);
}

describe("schema.org data", () => {
  test("gives the title and employer", () => {
    const data = buildJobPosting({ hiringOrganization: { name: "Lark &amp; Field" } });
    expect(extractPostingPage(buildPage("<h1>Careers</h1>", buildJsonLd(data)))).toMatchObject({
      title: "Bookkeeper",
      employer: "Lark & Field",
    });
  });

  test.each([
    ["HTML", buildJobPosting()],
    ["escaped HTML", buildJobPosting({ description: POSTING_HTML.replaceAll("<", "&lt;") })],
    ["a graph", { "@graph": [{ "@type": "WebSite" }, buildJobPosting()] }],
  ])("gives the text from %s", (_name, data) => {
    expect(extractLines(buildPage("", buildJsonLd(data)))).toEqual(POSTING_LINES);
  });

  test("adds qualifications that the description leaves out", () => {
    const data = buildJobPosting({ qualifications: ["Knowledge of Sage"] });
    expect(extractLines(buildJsonLd(data)).slice(-2)).toEqual([
      "Qualifications",
      "Knowledge of Sage",
    ]);
  });

  test("gives way to the page when it is malformed", () => {
    const head = '<script type="application/ld+json">{"@type": </script>';
    expect(extractLines(buildPage(POSTING_HTML, head))).toEqual(POSTING_LINES);
  });
});

describe("main content", () => {
  test.each([
    ["a menu", "<ul><li><a href=/a>Machine learning</a></li><li><a href=/b>Cloud</a></li></ul>"],
    ["a footer", "<footer>Made with Python</footer>"],
    ["similar jobs", "<div><h2>Similar jobs</h2><p>Java Developer</p></div>"],
    ["an application form", "<form><p>Attach from Dropbox</p><input type=file></form>"],
    ["a hidden notice", "<p hidden>This job has expired</p>"],
  ])("leaves out %s", (_name, html) => {
    expect(extractLines(buildPage(POSTING_HTML + html))).toEqual(POSTING_LINES);
  });

  test.each([
    ["inside a form", buildPage(`<form>${POSTING_HTML}</form>`)],
    ["hidden until a script runs", buildPage(`<div hidden>${POSTING_HTML}</div>`)],
    ["without a root element", POSTING_HTML],
  ])("finds a posting %s", (_name, html) => {
    expect(extractLines(html)).toEqual(POSTING_LINES);
  });

  test("separates the job from the employer in the page title", () => {
    const html = buildPage(
      `<h2>Senior Bookkeeper</h2>${POSTING_HTML}`,
      "<title>Larkfield - Senior Bookkeeper</title>",
    );
    expect(extractPostingPage(html)).toMatchObject({
      title: "Senior Bookkeeper",
      employer: "Larkfield",
    });
  });

  test("points to the frame that holds the posting", () => {
    const frames =
      '<iframe src="/video?from=jobs"></iframe><iframe src="/jobs/7?embed=1"></iframe>';
    expect(extractPostingPage(buildPage(frames))).toEqual({ frameUrl: "/jobs/7?embed=1" });
  });
});

describe("pages without one open posting", () => {
  const jobCard = `<div><h3>Clerk</h3><p>A full-time role for a candidate with some experience of
    keeping the books of a shop.</p><p>Posted 3 days ago</p></div>`;
  const expiredData = buildJsonLd(buildJobPosting({ validThrough: "2020-01-31" }));

  test.each([
    ["a bot check", buildPage("<h1>One moment</h1><p>Verify you are human to continue.</p>")],
    ["an empty shell", buildPage('<div id="app"></div>', "<title>Bookkeeper</title>")],
    ["a list of jobs", buildPage(jobCard.repeat(6))],
    [
      "a list of jobs as data",
      buildJsonLd([buildJobPosting(), buildJobPosting({ title: "Cook" })]),
    ],
    ["an expired posting", buildPage(`<p>This job has expired.</p>${POSTING_HTML}`)],
    [
      "an expired posting with data",
      buildPage("<p>No longer accepting applications</p>", expiredData),
    ],
    ["deep nesting", "<div>".repeat(200) + POSTING_HTML],
    ["too many elements", "<br>".repeat(70_000) + POSTING_HTML],
    ["too much text", POSTING_HTML + "word ".repeat(20_000)],
    ["too many class names", `<div class="${"name ".repeat(200_000)}">${POSTING_HTML}</div>`],
  ])("refuses %s", (_name, html) => {
    expect(() => extractPostingPage(html)).toThrow(PAGE_ERROR);
  });
});
