#!/usr/bin/env node
import { existsSync } from "node:fs";
import { createRequire } from "node:module";

import { Argument, program } from "commander";

import { PRODUCT_IDS } from "../rules/account/ownerRight.js";
import { describeAddresses } from "./addresses.js";
import { moveToPostgres } from "./database/moveToPostgres.js";
import { sqliteFile } from "./database/sqlite.js";
import { describeFirstSteps, hasAccounts } from "./firstSteps.js";
import { backUp, grantOwnerRight, resetPassword } from "./operatorCommands.js";
import { OperatorError } from "./OperatorError.js";
import { isLoopback } from "./rights/freeRights.js";
import { CHECKOUT_DATA_DIR, readSettings } from "./settings.js";
import { startServer } from "./startServer.js";

const { version } = createRequire(import.meta.url)("../package.json");

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT              8080 by default; 0 picks a free one
  HOST              127.0.0.1 by default; 0.0.0.0 lets other machines in
  DATA_DIR          where the SQLite database lives; ~/.focus-camp by default
  DATABASE_URL      a PostgreSQL database to use instead
  OWNER_RIGHTS      "local" gives owner rights to anyone who asks, and
                    "this-machine" only to requests made on it; off by default
  TRUST_PROXY       "true", or the addresses of the proxies in front
  OPERATOR_CONTACT  how members can reach you, shown in the app`;

async function serve(settings) {
  const server = await startServer(settings);
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, server.close);
  if (settings.ownerRights === "local" && !isLoopback(settings.host)) {
    console.error(
      "Warning: with OWNER_RIGHTS=local, anyone who can reach this server can own camps for free",
    );
  }
  const running = describeAddresses(settings, server.address);
  if (await hasAccounts(server.db)) return running;
  return `${running}\n\n${describeFirstSteps(settings, server.address)}`;
}

async function move(settings) {
  return `Copied ${await moveToPostgres(settings)} rows to PostgreSQL`;
}

/** In a checkout, the operator's commands work on what `npm start` has stored, if anything. */
function withCheckoutData(environment) {
  if (
    environment.DATA_DIR?.trim() ||
    !existsSync(sqliteFile(CHECKOUT_DATA_DIR))
  )
    return environment;
  console.error(`DATA_DIR is ${CHECKOUT_DATA_DIR}, as for npm start`);
  return { ...environment, DATA_DIR: CHECKOUT_DATA_DIR };
}

/** An action that gives a command the settings and its arguments, and prints its result. */
function printing(command) {
  return async (...args) => {
    const environment =
      command === serve ? process.env : withCheckoutData(process.env);
    console.log(await command(readSettings(environment), ...args));
  };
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
