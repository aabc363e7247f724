// The backend's dev entry. start.js runs it and restarts it when a source file changes.
import { loadSettings } from "../backend/src/config/environment.js";
import { createLogger } from "../backend/src/config/logger.js";
import { warmUpIndexes } from "../backend/src/reading/warmUp.js";
import { stopOnSignal } from "../backend/src/shutdown.js";
import { consoleLog } from "./consoleLog.js";
import { migrateAndLoadContent } from "./database.js";
import { DEV_SETTING_DEFAULTS } from "./settings.js";
import { printingSms } from "./sms.js";
import { startDevBackend } from "./startDevBackend.js";
import { createTestLogins, FREE_LOGIN, PREMIUM_LOGIN } from "./testLogins.js";

const [appUrl] = process.argv.slice(2);
const settings = loadSettings({ defaults: DEV_SETTING_DEFAULTS });
const logger = createLogger(settings.LOG_LEVEL, consoleLog);

await migrateAndLoadContent(settings.DATABASE_URL);
const backend = await startDevBackend({
  settings,
  services: { logger, sms: printingSms },
  storeFilePath: new URL("store/subscriptions.json", import.meta.url),
  seedDatabase: createTestLogins,
  onMessage: ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`),
});
stopOnSignal(backend.stop, logger);
warmUpIndexes(backend.context.taxonomy);

console.log(`
Stepwell is running. Ctrl-C stops it.
  App          ${appUrl ? `${appUrl} (or scan Expo's code with a phone)` : "not started"}
  API          ${backend.url}
  Inbox        ${backend.url}/dev/inbox
  Samples      ${backend.url}/dev/samples
  Store        ${backend.url}/dev/store
  Test logins  ${FREE_LOGIN}, ${PREMIUM_LOGIN}
`);
