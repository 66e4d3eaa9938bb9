#!/usr/bin/env node
import { createRequire } from "node:module";

import { Argument, program } from "commander";

import { PRODUCT_IDS } from "../rules/account/ownerRight.js";
import { moveToPostgres } from "./database/moveToPostgres.js";
import { backUp, grantOwnerRight, resetPassword } from "./operatorCommands.js";
import { OperatorError } from "./OperatorError.js";
import { readSettings } from "./settings.js";
import { startServer } from "./startServer.js";

const { version } = createRequire(import.meta.url)("../package.json");

const LOOPBACK = /^(127\.|::1$|localhost$)/;
const SETTINGS_HELP = `
Settings, as environment variables:
  PORT              8080 by default; 0 picks a free one
  HOST              127.0.0.1 by default; 0.0.0.0 lets other machines in
  DATA_DIR          where the SQLite database lives; ~/.focus-camp by default
  DATABASE_URL      a PostgreSQL database to use instead
  OWNER_RIGHTS      "local" gives owner rights to anyone who asks; off by default
  TRUST_PROXY       "true", or the addresses of the proxies in front
  OPERATOR_CONTACT  how members can reach you, shown in the app`;

async function serve(settings) {
  const server = await startServer(settings);
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, server.close);
  if (settings.acceptsLocalReceipts && !LOOPBACK.test(settings.host)) {
    console.error(
      "Warning: with OWNER_RIGHTS=local, anyone who can reach this server can own camps for free",
    );
  }
  return `Focus Camp is running at ${server.address}`;
}

async function move(settings) {
  return `Copied ${await moveToPostgres(settings)} rows to PostgreSQL`;
}

/** An action that gives a command the settings and its arguments, and prints its result. */
function printing(command) {
  return async (...args) =>
    console.log(await command(readSettings(process.env), ...args));
}

program
  .name("focus-camp")
  .description("Serves the Focus Camp app and its API on one address.")
  .version(version)
  .addHelpText("after", SETTINGS_HELP)
  .action(printing(serve));
program
  .command("reset-password <email>")
  .description("give an account a new password, and print it")
  .action(printing(resetPassword));
program
  .command("grant-right <email>")
  .description("give an account an owner right, or extend it")
  .addArgument(new Argument("<product>").choices(PRODUCT_IDS))
  .action(printing(grantOwnerRight));
program
  .command("back-up <file>")
  .description("copy the SQLite database, even while it is in use")
  .action(printing(backUp));
program
  .command("move-to-postgres")
  .description(
    "copy the data in DATA_DIR to the empty database at DATABASE_URL",
  )
  .action(printing(move));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(`focus-camp: ${error.message}`);
}
