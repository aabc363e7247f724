import path from "node:path";

/** Resolves a command-line path. npm runs scripts in the project root and sets INIT_CWD. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), argument);
}
