import escapeHtml from "escape-html";
import { Router } from "express";
import { renderPage } from "./renderPage.js";

const REFRESH_SECONDS = 5;

function renderMessage({ to, subject, code }) {
  return `<article>${escapeHtml(to)}<strong>${escapeHtml(code)}</strong>${escapeHtml(subject)}</article>`;
}

export function createInboxRouter(inbox) {
  const router = Router();

  router.get("/mail", (request, response) => {
    response.json(inbox.listMessages(request.query.to));
  });

  router.get("/inbox", (_request, response) => {
    const messagesHtml = inbox.listMessages().map(renderMessage).join("");
    response.set("Refresh", REFRESH_SECONDS);
    response.send(
      renderPage("Dev inbox", messagesHtml || "<p>No mail yet. Ask the app for a code.</p>"),
    );
  });

  return router;
}
