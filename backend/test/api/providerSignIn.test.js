import { generateKeyPairSync, randomUUID } from "node:crypto";
import jwt from "jsonwebtoken";
import { afterEach, describe, expect, test, vi } from "vitest";
import { createLocalIssuer } from "../../../dev/identity/localIssuer.js";
import { createIdentityProviders } from "../../src/services/identityProviders.js";
import { startHttpServer } from "../support/httpServer.js";
import {
  authorizeWithProvider,
  RETURN_URL,
  signInWithProvider,
} from "../support/providerSignIn.js";
import { setUpBackend } from "../support/testBackend.js";

const backend = await setUpBackend();
const { anonymousApi, clock, context, issuer } = backend;
const { signIdToken } = issuer;

afterEach(() => vi.restoreAllMocks());

const createEmail = () => `${randomUUID()}@example.com`;
const postProof = (proof) => anonymousApi.post("/auth/oauth").send(proof);
const postAttempt = (provider, returnUrl = RETURN_URL) =>
  anonymousApi.post("/auth/oauth/start").send({ provider, returnUrl });
const authorizeUser = (provider, consent) =>
  authorizeWithProvider(anonymousApi, provider, { email: createEmail(), ...consent });
const signInUser = (provider, consent) =>
  signInWithProvider(anonymousApi, provider, { email: createEmail(), ...consent });

function overrideClaims(overrides) {
  vi.spyOn(issuer, "signIdToken").mockImplementation((provider, claims) =>
    signIdToken(provider, { ...claims, ...overrides }),
  );
}

function replaceProviders(identityProviders) {
  vi.spyOn(context, "identityProviders", "get").mockReturnValue(identityProviders);
}

describe.each(["google", "apple"])("%s", (provider) => {
  test("a first sign-in creates an account and a session", async () => {
    const email = createEmail();
    const { body } = await signInUser(provider, { email });

    const response = await anonymousApi.get("/me").auth(body.token, { type: "bearer" });

    expect(response.body).toMatchObject({ email, plan: "free" });
  });

  test("a verified address joins its account, whatever its letter case", async () => {
    const { user } = await backend.signIn();

    const { body } = await signInUser(provider, { email: user.email.toUpperCase() });

    expect(body.user.id).toBe(user.id);
  });

  test("an unverified address joins no account", async () => {
    const { user } = await backend.signIn();

    const { body } = await signInUser(provider, { email: user.email, isVerified: "" });

    expect(body.code).toBe("email_not_verified");
  });

  test("an identity keeps its account when its address changes", async () => {
    overrideClaims({ sub: randomUUID() });
    const first = await signInUser(provider);

    const second = await signInUser(provider);

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test.each([
    ["issuer", { iss: "https://issuer.example.com" }],
    ["audience", { aud: "another-client" }],
    ["expiry", { exp: 1 }],
    ["nonce", { nonce: "another-nonce" }],
    ["absent nonce", { nonce: undefined }],
  ])("a token is refused for its %s", async (_claimName, overrides) => {
    overrideClaims(overrides);

    expect((await signInUser(provider)).body.code).toBe("sign_in_failed");
  });

  test("a token signed with another key is refused", async () => {
    const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
    vi.spyOn(issuer, "signIdToken").mockImplementation((...signArguments) => {
      const { header, payload } = jwt.decode(signIdToken(...signArguments), { complete: true });
      return jwt.sign(payload, privateKey, { header });
    });

    expect((await signInUser(provider)).body.code).toBe("sign_in_failed");
  });

  test("a credential works once, also when sent in parallel", async () => {
    const { proof } = await authorizeUser(provider);

    const responses = await Promise.all([proof, proof, proof].map(postProof));

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  test("a credential is refused without its attempt's verifier", async () => {
    const { proof } = await authorizeUser(provider);

    const { body } = await postProof({ ...proof, verifier: "another-verifier" });

    expect(body.code).toBe("sign_in_failed");
  });

  test("a credential is refused in another attempt", async () => {
    const { proof } = await authorizeUser(provider);
    const { body: otherAttempt } = await postAttempt(provider);

    const { body } = await postProof({ ...otherAttempt, credential: proof.credential });

    expect(body.code).toBe("sign_in_failed");
  });

  test("a malformed credential is refused", async () => {
    const { body: attempt } = await postAttempt(provider);

    const { body } = await postProof({ ...attempt, credential: "not.a.token" });

    expect(body.code).toBe("sign_in_failed");
  });

  test("a cancellation is handed to the app", async () => {
    const { returnUrl } = await authorizeUser(provider, { isCancelled: "on" });

    expect(returnUrl.href).toMatch(/^stepwell:\/\/oauth\?state=.+&error=\w+$/);
  });

  test("an outage at the provider answers 503", async () => {
    const failingUrl = await startHttpServer((_request, response) => response.writeHead(500).end());
    const { proof } = await authorizeUser(provider);
    replaceProviders(createLocalIssuer(failingUrl, clock).identityProviders);

    const { body } = await postProof(proof).expect(503);

    expect(body.code).toBe("provider_unavailable");
  });

  test("the credential and the verifier stay out of the log", async () => {
    const { proof } = await authorizeUser(provider);
    await postProof(proof).expect(200);

    const log = backend.logLines.join("");

    expect(Object.values(proof).filter((secret) => log.includes(secret))).toEqual([]);
  });
});

test.each([
  ["someone@gmail.com", 200],
  ["someone@example.com", 403],
])("a Google account at %s outside Workspace answers %i", async (email, expectedStatus) => {
  overrideClaims({ hd: undefined });

  expect((await signInUser("google", { email })).status).toBe(expectedStatus);
});

test.each([
  ["true", 200],
  ["false", 403],
])("Apple's email_verified as the string %j answers %i", async (value, expectedStatus) => {
  overrideClaims({ email_verified: value });

  expect((await signInUser("apple")).status).toBe(expectedStatus);
});

test("an attempt expires after fifteen minutes", async () => {
  overrideClaims({ exp: Number.MAX_SAFE_INTEGER });
  const { proof } = await authorizeUser("apple");
  clock.advanceBy({ minutes: 15 });

  expect((await postProof(proof)).body.code).toBe("sign_in_failed");
});

test("the callback refuses a state that no attempt has", async () => {
  const response = await anonymousApi.get("/auth/oauth/callback?state=unknown&code=code");

  expect(response.status).toBe(400);
});

describe("with only Apple configured, as in production", () => {
  const settings = { APPLE_CLIENT_ID: "client", PUBLIC_URL: "https://api.example.com" };
  const identityProviders = createIdentityProviders(settings, clock);

  test("only Apple is listed", async () => {
    replaceProviders(identityProviders);

    expect((await anonymousApi.get("/auth/providers")).body.items).toEqual(["apple"]);
  });

  test("Google is refused", async () => {
    replaceProviders(identityProviders);

    expect((await postAttempt("google")).body.code).toBe("provider_not_configured");
  });

  test.each([
    [RETURN_URL, 200],
    ["https://example.com/oauth", 400],
  ])("the return URL %s answers %i", async (returnUrl, expectedStatus) => {
    replaceProviders(identityProviders);

    expect((await postAttempt("apple", returnUrl)).status).toBe(expectedStatus);
  });
});
