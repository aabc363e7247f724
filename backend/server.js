import { loadSettings } from "./src/config/environment.js";
import { warmUpIndexes } from "./src/reading/warmUp.js";
import { createServices } from "./src/services/createServices.js";
import { stopOnSignal } from "./src/shutdown.js";
import { startBackend } from "./src/startBackend.js";

const settings = loadSettings();
const services = createServices(settings);

try {
  const backend = await startBackend({ settings, services });
  stopOnSignal(backend.stop, services.logger);
  warmUpIndexes(backend.context.taxonomy);
} catch (error) {
  services.logger.fatal({ err: error }, "backend failed to start");
  process.exit(1);
}
