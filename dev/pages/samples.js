import escapeHtml from "escape-html";
import { Router } from "express";
import { listSampleNames, readSample } from "../samples/samples.js";
import { renderPage } from "./renderPage.js";

// Imported on use, so that starting a backend doesn't load the document libraries.
const BUILDERS_BY_EXTENSION = {
  pdf: async (text) => (await import("../documents/buildPdf.js")).buildPdf(text),
  docx: async (text) => (await import("../documents/buildDocx.js")).buildDocx(text),
  txt: (text) => Buffer.from(text),
};

function renderResumeLinks(name) {
  const links = Object.keys(BUILDERS_BY_EXTENSION).map(
    (extension) => `<a href="/dev/samples/resumes/${name}.${extension}">${extension}</a>`,
  );
  return `<article>${name}: ${links.join(" · ")}</article>`;
}

function renderPostingLink(name) {
  return `<article><a href="/dev/samples/postings/${name}">${name}</a></article>`;
}

function renderPostingPage(text) {
  const [title, ...lines] = text.split("\n").filter(Boolean).map(escapeHtml);
  return renderPage(title, `<article>${lines.map((line) => `<p>${line}</p>`).join("")}</article>`);
}

export const samplesRouter = Router();

samplesRouter.get("/", (_request, response) => {
  const bodyHtml = `<p>The people and employers are fictional.</p>
    <h2>Resumes to upload</h2>${listSampleNames("resumes").map(renderResumeLinks).join("")}
    <h2>Postings to paste or link to</h2>${listSampleNames("postings").map(renderPostingLink).join("")}`;
  response.send(renderPage("Sample documents", bodyHtml));
});

for (const name of listSampleNames("resumes")) {
  for (const [extension, buildFile] of Object.entries(BUILDERS_BY_EXTENSION)) {
    samplesRouter.get(`/resumes/${name}.${extension}`, async (_request, response) => {
      response
        .attachment(`${name}.${extension}`)
        .send(await buildFile(readSample("resumes", name)));
    });
  }
}

for (const name of listSampleNames("postings")) {
  samplesRouter.get(`/postings/${name}`, (_request, response) => {
    response.send(renderPostingPage(readSample("postings", name)));
  });
}
