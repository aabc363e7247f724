import { generateKeyPairSync, randomUUID } from "node:crypto";
import { getUnixTime } from "date-fns/getUnixTime";
import jwt from "jsonwebtoken";
import { createIdentityProviders } from "../../backend/src/services/identityProviders.js";

export const ISSUER_PATH = "/dev/issuer";

export const CLIENT_SETTINGS = {
  GOOGLE_CLIENT_ID: "local-google-client",
  GOOGLE_CLIENT_SECRET: "local-google-secret",
  APPLE_CLIENT_ID: "local-apple-client",
};

const TOKEN_LIFETIME_SECONDS = 600;

/** An OpenID issuer with its own key, served under `backendUrl` in place of Google and Apple. */
export function createLocalIssuer(backendUrl, clock) {
  const keyId = randomUUID();
  let keyPair;
  // Generated on first use, since most runs never sign in with a provider.
  const getKeyPair = () => (keyPair ??= generateKeyPairSync("rsa", { modulusLength: 2048 }));
  const getIssuerUrl = (provider) => `${backendUrl}${ISSUER_PATH}/${provider}`;

  function getEndpoints(provider) {
    const issuerUrl = getIssuerUrl(provider);
    return {
      issuers: [issuerUrl],
      authorizationUrl: `${issuerUrl}/authorize`,
      tokenUrl: `${issuerUrl}/token`,
      jwksUrl: `${issuerUrl}/keys`,
    };
  }

  function signIdToken(provider, claims) {
    const issuedAt = getUnixTime(clock.now());
    const payload = {
      iss: getIssuerUrl(provider),
      iat: issuedAt,
      exp: issuedAt + TOKEN_LIFETIME_SECONDS,
      ...claims,
    };
    return jwt.sign(payload, getKeyPair().privateKey, { algorithm: "RS256", keyid: keyId });
  }

  function getKeySet() {
    const publicKey = getKeyPair().publicKey.export({ format: "jwk" });
    return { keys: [{ ...publicKey, kid: keyId, use: "sig", alg: "RS256" }] };
  }

  const identityProviders = createIdentityProviders(
    { ...CLIENT_SETTINGS, PUBLIC_URL: backendUrl },
    clock,
    {
      endpoints: { google: getEndpoints("google"), apple: getEndpoints("apple") },
      // The dev app's scheme, host and port depend on where it runs.
      isReturnUrlAllowed: (url) => url.endsWith("/oauth"),
    },
  );
  return { identityProviders, signIdToken, getKeySet };
}
