import { createHash, randomBytes } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { ApiError } from "../../apiError.js";
import { InvalidCredentialError } from "../../services/identityProviders.js";
import * as plans from "../plans/plans.service.js";
import * as users from "../users/users.service.js";
import * as model from "./oauth.model.js";

const ATTEMPT_LIFETIME_MINUTES = 15;
const SECRET_BYTES = 32;

function generateSecret() {
  return randomBytes(SECRET_BYTES).toString("base64url");
}

/** The S256 transform of PKCE. The result is also the identity token's nonce. */
function deriveChallenge(verifier) {
  return createHash("sha256").update(verifier).digest("base64url");
}

function createSignInError() {
  return new ApiError(400, "sign_in_failed", "That sign-in didn't go through. Please try again.");
}

function requireProvider({ identityProviders }, providerName) {
  const provider = identityProviders.providersByName.get(providerName);
  if (provider) return provider;
  const message = "That way of signing in isn't available. Use your e-mail instead.";
  throw new ApiError(400, "provider_not_configured", message);
}

export function listProviderNames({ identityProviders }) {
  return [...identityProviders.providersByName.keys()];
}

/**
 * Starts a sign-in with a provider. Only the app that started it holds the returned `verifier`, so
 * a credential that is intercepted on its way back from the browser is useless.
 */
export async function startAttempt(context, { provider, returnUrl }) {
  const { database, clock, identityProviders } = context;
  const { buildAuthorizationUrl } = requireProvider(context, provider);
  if (!identityProviders.isReturnUrlAllowed(returnUrl)) throw createSignInError();

  const state = generateSecret();
  const verifier = generateSecret();
  const challenge = deriveChallenge(verifier);
  const expiresAt = addMinutes(clock.now(), ATTEMPT_LIFETIME_MINUTES);
  await model.insertAttempt(database, { state, provider, challenge, returnUrl, expiresAt });
  return { state, verifier, authorizationUrl: buildAuthorizationUrl({ state, challenge }) };
}

/** Returns the URL that hands a provider's response `parameters` to the app. */
export async function buildReturnUrl({ database }, parameters) {
  const attempt = await model.findAttempt(database, parameters.state);
  if (!attempt) throw createSignInError();
  return `${attempt.returnUrl}?${new URLSearchParams(parameters)}`;
}

async function verifyCredential({ logger }, provider, proof) {
  try {
    return await provider.verifyCredential(proof);
  } catch (error) {
    logger.warn({ err: error }, "identity verification failed");
    if (error instanceof InvalidCredentialError) throw createSignInError();
    const message = "We couldn't confirm that sign-in just now. Try again, or use your e-mail.";
    throw new ApiError(503, "provider_unavailable", message);
  }
}

/** Links a new identity to the account of its address, creating the account if it is missing. */
async function linkIdentity(context, { provider, subject, verifiedEmail }) {
  if (!verifiedEmail) {
    const message = "We couldn't confirm that account's e-mail. Sign in with a code instead.";
    throw new ApiError(403, "email_not_verified", message);
  }
  const user = await users.findOrCreateUser(context, { email: verifiedEmail.toLowerCase() });
  await model.insertIdentity(context.database, { provider, subject, userId: user.id });
  return user;
}

/** Consumes the attempt, so that its credential can't be replayed, and returns the user. */
export async function redeemAttempt(context, { state, verifier, credential }) {
  const { database, clock } = context;
  const challenge = deriveChallenge(verifier);
  const attempt = await model.deleteLiveAttempt(database, { state, challenge }, clock.now());
  if (!attempt) throw createSignInError();

  const provider = requireProvider(context, attempt.provider);
  const claims = await verifyCredential(context, provider, { credential, verifier, challenge });
  const identity = { ...claims, provider: attempt.provider };
  const linkedUser = await model.findIdentityUser(database, identity);
  return linkedUser ? plans.resolvePlan(context, linkedUser) : linkIdentity(context, identity);
}

export function purgeExpiredAttempts({ database, clock }) {
  return model.deleteExpiredAttempts(database, clock.now());
}
