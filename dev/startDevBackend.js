import { createServices } from "../backend/src/services/createServices.js";
import { createPageFetcher } from "../backend/src/services/pageFetcher.js";
import { startBackend } from "../backend/src/startBackend.js";
import { startInbox } from "./inbox.js";
import { createStandInModel } from "./languageModel/standInModel.js";
import { createInboxRouter } from "./pages/inbox.js";
import { samplesRouter } from "./pages/samples.js";

/**
 * Starts the backend with the stand-ins handed in.
 *
 * @param services replaces individual services, such as the clock in tests
 * @param seedDatabase called with the context before the API accepts requests
 * @param onMessage called with each mail that the inbox receives
 */
export async function startDevBackend({ settings, services, seedDatabase, onMessage }) {
  const inbox = await startInbox({ onMessage });
  const url = `http://localhost:${settings.PORT}`;
  const realServices = createServices({ ...settings, SMTP_URL: inbox.url });

  const backend = await startBackend({
    settings,
    beforeListening: seedDatabase,
    services: {
      ...realServices,
      languageModel: realServices.languageModel ?? createStandInModel(),
      pageFetcher: createPageFetcher({ allowedOrigins: [url] }),
      ...services,
    },
    extraRouters: {
      "/dev/samples": samplesRouter,
      "/dev": createInboxRouter(inbox),
    },
  });

  async function stop() {
    await backend.stop();
    await inbox.stop();
  }
  return { url, context: backend.context, inbox, stop };
}
