import { hash, randomUUID } from "node:crypto";
import escapeHtml from "escape-html";
import { Router, urlencoded } from "express";
import { CLIENT_SETTINGS } from "../identity/localIssuer.js";
import { relaxSecurityHeaders, renderPage } from "./renderPage.js";

const PROVIDERS = {
  google: { label: "Google", cancelError: "access_denied" },
  apple: { label: "Apple", cancelError: "user_cancelled_authorize" },
};

function renderConsentPage(provider) {
  const formHtml = `<article><form method="post">
    <p><label>E-mail <input name="email" type="email" value="${provider}@example.com" required></label></p>
    <p><label><input name="isVerified" type="checkbox" checked> The address is verified</label></p>
    <button>Continue</button>
    <button name="isCancelled" value="on" formnovalidate>Cancel</button>
  </form></article>`;
  return renderPage(`Dev stand-in for ${PROVIDERS[provider].label}`, formHtml);
}

function renderFormPostPage(action, parameters) {
  const inputs = Object.entries(parameters).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
  );
  const formHtml = `<form method="post" action="${escapeHtml(action)}">${inputs.join("")}</form>`;
  return renderPage("Signing in", `${formHtml}<script>document.forms[0].submit()</script>`);
}

/** Answers the authorization request `query` in the response mode that it asks for. */
function sendAuthorizationResponse(response, query, result) {
  // Only the path is used, so that a phone stays on the host by which it reached this server.
  const callbackPath = new URL(query.redirect_uri).pathname;
  const parameters = { state: query.state, ...result };
  if (query.response_mode === "form_post") {
    response.send(renderFormPostPage(callbackPath, parameters));
  } else {
    response.redirect(303, `${callbackPath}?${new URLSearchParams(parameters)}`);
  }
}

function isTokenRequestValid(form, authorizationQuery) {
  return (
    form.grant_type === "authorization_code" &&
    form.client_id === authorizationQuery.client_id &&
    form.client_secret === CLIENT_SETTINGS.GOOGLE_CLIENT_SECRET &&
    form.redirect_uri === authorizationQuery.redirect_uri &&
    hash("sha256", form.code_verifier ?? "", "base64url") === authorizationQuery.code_challenge
  );
}

function createProviderRouter(issuer, provider) {
  const router = Router();
  const grantsByCode = new Map();

  function grantAuthorization(query, { email, isVerified }) {
    const idToken = issuer.signIdToken(provider, {
      aud: query.client_id,
      nonce: query.nonce,
      sub: hash("sha256", email),
      email,
      email_verified: Boolean(isVerified),
      hd: email.split("@")[1],
    });
    const code = randomUUID();
    grantsByCode.set(code, { query, idToken });
    return query.response_type.includes("id_token") ? { code, id_token: idToken } : { code };
  }

  router.get("/keys", (_request, response) => response.json(issuer.getKeySet()));

  router.get("/authorize", (_request, response) => response.send(renderConsentPage(provider)));

  router.post("/authorize", ({ query, body }, response) => {
    const result = body.isCancelled
      ? { error: PROVIDERS[provider].cancelError }
      : grantAuthorization(query, body);
    sendAuthorizationResponse(response, query, result);
  });

  router.post("/token", ({ body }, response) => {
    const grant = grantsByCode.get(body.code);
    grantsByCode.delete(body.code);
    if (grant && isTokenRequestValid(body, grant.query)) response.json({ id_token: grant.idToken });
    else response.status(400).json({ error: "invalid_grant" });
  });

  return router;
}

/** The local issuer's authorization, token and key endpoints, under a path for each provider. */
export function createIssuerRouter(issuer) {
  const router = Router().use(relaxSecurityHeaders, urlencoded());
  for (const provider of Object.keys(PROVIDERS)) {
    router.use(`/${provider}`, createProviderRouter(issuer, provider));
  }
  return router;
}
