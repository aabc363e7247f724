import { createServices } from "../backend/src/services/createServices.js";
import { createPageReader } from "../backend/src/services/pageReader.js";
import { startBackend } from "../backend/src/startBackend.js";
import { createLocalIssuer, ISSUER_PATH } from "./identity/localIssuer.js";
import { startInbox } from "./inbox.js";
import { createStandInModel } from "./languageModel/standInModel.js";
import { createInboxRouter } from "./pages/inbox.js";
import { createIssuerRouter } from "./pages/issuer.js";
import { samplesRouter } from "./pages/samples.js";
import { createStoreRouter } from "./pages/store.js";
import { createLocalStore } from "./store/localStore.js";

/**
 * Starts the backend with the stand-ins handed in.
 *
 * @param services replaces individual services, such as the clock in tests
 * @param seedDatabase called with the context before the workers and the API start
 * @param onMessage called with each mail that the inbox receives
 * @param storeFilePath where the local store keeps its purchases; in memory when omitted
 */
export async function startDevBackend({
  settings,
  services,
  seedDatabase,
  onMessage,
  storeFilePath,
}) {
  const inbox = await startInbox({ onMessage });
  const url = `http://localhost:${settings.PORT}`;
  const realServices = createServices({ ...settings, SMTP_URL: inbox.url });
  const { clock, logger } = { ...realServices, ...services };
  const issuer = createLocalIssuer(url, clock);
  const store = createLocalStore(clock, storeFilePath);

  const backend = await startBackend({
    settings,
    beforeStart: seedDatabase,
    services: {
      ...realServices,
      languageModel: realServices.languageModel ?? createStandInModel(),
      pageReader: createPageReader(logger, { allowedOrigins: [url] }),
      identityProviders: issuer.identityProviders,
      purchaseVerifier: store,
      ...services,
    },
    extraRouters: {
      [ISSUER_PATH]: createIssuerRouter(issuer),
      "/dev/samples": samplesRouter,
      "/dev/store": createStoreRouter(store, clock),
      "/dev": createInboxRouter(inbox),
    },
  });

  async function stop() {
    await backend.stop();
    await inbox.stop();
  }
  return { url, context: backend.context, inbox, issuer, store, stop };
}
