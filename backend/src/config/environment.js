import dotenv from "dotenv";
import { parseSettings, SettingsError } from "./settings.js";

/**
 * Reads the settings of an entry point from the environment and `.env`, over `defaults`.
 * Prints the problems and exits when they are invalid.
 */
export function loadSettings({ names, defaults = {} } = {}) {
  dotenv.config({ quiet: true });
  const environment = { ...process.env };
  for (const [name, value] of Object.entries(defaults)) environment[name] ||= value;

  try {
    return parseSettings(environment, names);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    process.stderr.write(`${error.message}\n`);
    return process.exit(1);
  }
}
