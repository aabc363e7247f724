// Sign-in with a provider through the API, following the local issuer's pages as a browser would.
import { parseHTML } from "linkedom";

export const RETURN_URL = "stepwell://oauth";

function submitFormPage(api, html) {
  const form = parseHTML(html).document.querySelector("form");
  const fields = [...form.querySelectorAll("input")].map((input) => [input.name, input.value]);
  return api.post(form.getAttribute("action")).type("form").send(Object.fromEntries(fields));
}

/**
 * Runs a sign-in up to the return to the app.
 *
 * @param consent the fields of the issuer's form: `email`, `isVerified`, `isCancelled`
 * @returns `returnUrl`, and `proof`: the body for POST /auth/oauth
 */
export async function authorizeWithProvider(api, provider, consent) {
  const attemptRequest = { provider, returnUrl: RETURN_URL };
  const { body: attempt } = await api.post("/auth/oauth/start").send(attemptRequest).expect(200);
  const { pathname, search } = new URL(attempt.authorizationUrl);
  const issuerResponse = await api
    .post(pathname + search)
    .type("form")
    .send({ isVerified: "on", ...consent });
  const callbackResponse = await (issuerResponse.redirect
    ? api.get(issuerResponse.headers.location)
    : submitFormPage(api, issuerResponse.text));

  const returnUrl = new URL(callbackResponse.headers.location);
  const credential = returnUrl.searchParams.get("id_token") ?? returnUrl.searchParams.get("code");
  return { returnUrl, proof: { state: attempt.state, verifier: attempt.verifier, credential } };
}

/** Resolves to the response of POST /auth/oauth. */
export async function signInWithProvider(api, provider, consent) {
  const { proof } = await authorizeWithProvider(api, provider, consent);
  return api.post("/auth/oauth").send(proof);
}
