#!/usr/bin/env node
import { createRequire } from "node:module";

import { program } from "commander";

import { OperatorError } from "./OperatorError.js";
import { readSettings } from "./settings.js";
import { startServer } from "./startServer.js";

const { version } = createRequire(import.meta.url)("../package.json");

async function serve() {
  const server = await startServer(readSettings(process.env));
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, server.close);
  console.log(`Focus Camp is running at ${server.address}`);
}

program
  .name("focus-camp")
  .description("Serves the Focus Camp app and its API on one address.")
  .version(version)
  .action(serve);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(`focus-camp: ${error.message}`);
}
