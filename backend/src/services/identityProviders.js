import querystring from "node:querystring";
import axios from "axios";
import { getUnixTime } from "date-fns/getUnixTime";
import jwt from "jsonwebtoken";
import createJwksClient from "jwks-rsa";

const APP_RETURN_URL = "stepwell://oauth";
const CALLBACK_PATH = "/auth/oauth/callback";
const REQUEST_TIMEOUT_MS = 10_000;

const PUBLISHED_ENDPOINTS = {
  google: {
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    authorizationUrl: "https://accounts.google.com/o/oauth2/v2/auth",
    tokenUrl: "https://oauth2.googleapis.com/token",
    jwksUrl: "https://www.googleapis.com/oauth2/v3/certs",
  },
  apple: {
    issuers: ["https://appleid.apple.com"],
    authorizationUrl: "https://appleid.apple.com/auth/authorize",
    jwksUrl: "https://appleid.apple.com/auth/keys",
  },
};

/** The credential is invalid. Any other error from a provider means that it is unavailable. */
export class InvalidCredentialError extends Error {
  name = "InvalidCredentialError";
}

function readKeyId(idToken) {
  try {
    return jwt.decode(idToken, { complete: true }).header.kid;
  } catch {
    throw new InvalidCredentialError("idToken is not a JWT");
  }
}

/** Returns `verifyIdToken(idToken, nonce)`, which resolves to the token's claims. */
function createIdTokenVerifier({ issuers, jwksUrl }, clientId, clock) {
  const jwksClient = createJwksClient({ jwksUri: jwksUrl, timeout: REQUEST_TIMEOUT_MS });

  return async function verifyIdToken(idToken, nonce) {
    try {
      const signingKey = await jwksClient.getSigningKey(readKeyId(idToken));
      return jwt.verify(idToken, signingKey.getPublicKey(), {
        algorithms: ["RS256"],
        issuer: issuers,
        audience: clientId,
        nonce,
        clockTimestamp: getUnixTime(clock.now()),
      });
    } catch (error) {
      throw error.isEndpointUnavailable ? error : new InvalidCredentialError(error.message);
    }
  };
}

/** Google's OpenID Connect server flow, with PKCE. The credential is an authorization code. */
function createGoogleProvider({ endpoints, clientId, clientSecret, callbackUrl, clock }) {
  const verifyIdToken = createIdTokenVerifier(endpoints, clientId, clock);
  const clientParameters = { client_id: clientId, redirect_uri: callbackUrl };

  function buildAuthorizationUrl({ state, challenge }) {
    return `${endpoints.authorizationUrl}?${querystring.stringify({
      ...clientParameters,
      response_type: "code",
      scope: "openid email",
      prompt: "select_account",
      state,
      nonce: challenge,
      code_challenge: challenge,
      code_challenge_method: "S256",
    })}`;
  }

  async function exchangeCode(code, verifier) {
    const form = new URLSearchParams({
      ...clientParameters,
      client_secret: clientSecret,
      grant_type: "authorization_code",
      code,
      code_verifier: verifier,
    });
    try {
      const { data } = await axios.post(endpoints.tokenUrl, form, {
        timeout: REQUEST_TIMEOUT_MS,
        proxy: false,
      });
      return data.id_token;
    } catch (error) {
      const isCodeInvalid = error.response?.data?.error === "invalid_grant";
      throw isCodeInvalid ? new InvalidCredentialError("code was refused") : error;
    }
  }

  async function verifyCredential({ credential, verifier, challenge }) {
    const claims = await verifyIdToken(await exchangeCode(credential, verifier), challenge);
    // Google is authoritative only for Gmail and Workspace (`hd`) addresses. Any other mailbox may
    // have changed owner since Google verified it.
    const isAuthoritative = Boolean(claims.hd || claims.email?.endsWith("@gmail.com"));
    const isVerified = claims.email_verified === true && isAuthoritative;
    return { subject: claims.sub, verifiedEmail: isVerified ? claims.email : null };
  }

  return { buildAuthorizationUrl, verifyCredential };
}

/** Sign in with Apple for other platforms. The credential is the identity token that Apple posts. */
function createAppleProvider({ endpoints, clientId, callbackUrl, clock }) {
  const verifyIdToken = createIdTokenVerifier(endpoints, clientId, clock);

  function buildAuthorizationUrl({ state, challenge }) {
    // Apple requires %20 for a space, where URLSearchParams would write "+".
    return `${endpoints.authorizationUrl}?${querystring.stringify({
      client_id: clientId,
      redirect_uri: callbackUrl,
      response_type: "code id_token",
      response_mode: "form_post",
      scope: "email",
      state,
      nonce: challenge,
    })}`;
  }

  async function verifyCredential({ credential, challenge }) {
    const claims = await verifyIdToken(credential, challenge);
    // Apple sends `email_verified` as a boolean or as a string.
    const isVerified = String(claims.email_verified) === "true";
    return { subject: claims.sub, verifiedEmail: isVerified ? claims.email : null };
  }

  return { buildAuthorizationUrl, verifyCredential };
}

/**
 * Returns `{ providersByName, isReturnUrlAllowed }`, with the providers that `settings` configure.
 *
 * @param options.endpoints each provider's addresses; by default the published ones
 * @param options.isReturnUrlAllowed whether a provider's response may be forwarded to a URL
 */
export function createIdentityProviders(settings, clock, options = {}) {
  const { endpoints = PUBLISHED_ENDPOINTS, isReturnUrlAllowed = (url) => url === APP_RETURN_URL } =
    options;
  const callbackUrl = `${settings.PUBLIC_URL}${CALLBACK_PATH}`;
  const providersByName = new Map();

  if (settings.GOOGLE_CLIENT_ID) {
    const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = settings;
    const config = { endpoints: endpoints.google, clientId, clientSecret, callbackUrl, clock };
    providersByName.set("google", createGoogleProvider(config));
  }
  if (settings.APPLE_CLIENT_ID) {
    const { APPLE_CLIENT_ID: clientId } = settings;
    const config = { endpoints: endpoints.apple, clientId, callbackUrl, clock };
    providersByName.set("apple", createAppleProvider(config));
  }
  return { providersByName, isReturnUrlAllowed };
}
