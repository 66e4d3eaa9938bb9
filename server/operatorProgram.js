import { existsSync } from "node:fs";

// An installed package has no scripts.
export const IS_CHECKOUT = existsSync(new URL("../scripts", import.meta.url));

function findProgram() {
  if (IS_CHECKOUT) return "node server/cli.js";
  const isInstalledLocally = process.argv[1]?.includes("node_modules");
  return isInstalledLocally ? "npx focus-camp" : "focus-camp";
}

/** What this server's operator types before a command such as grant-right. */
export const OPERATOR_PROGRAM = findProgram();
