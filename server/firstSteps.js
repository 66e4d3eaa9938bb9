// What a server with no accounts prints: the way to a first camp, for its own settings.
import { quote } from "shlex";

import { grantCommand } from "../rules/account/grantCommand.js";
import { findNetworkAddress, ownAddress } from "./addresses.js";
import { IS_CHECKOUT, OPERATOR_PROGRAM } from "./operatorProgram.js";
import { isLoopback } from "./rights/freeRights.js";
import { CHECKOUT_DATA_DIR, HOME_DATA_DIR } from "./settings.js";

export async function hasAccounts(db) {
  const some = db.selectFrom("users").select("id").limit(1);
  return Boolean(await some.executeTakeFirst());
}

function stepsToRight({ ownerRights, dataDir, databaseUrl }) {
  if (ownerRights !== "off")
    return [
      "Tap Buy beside 1 year, create your account, and confirm. Nothing is charged.",
    ];
  const usualDir = IS_CHECKOUT ? CHECKOUT_DATA_DIR : HOME_DATA_DIR;
  const setting =
    databaseUrl || dataDir === usualDir ? "" : `DATA_DIR=${quote(dataDir)} `;
  // The URL holds a password, which must stay out of logs.
  const needs = databaseUrl ? " and this server's DATABASE_URL" : "";
  return [
    "Tap Create account, and fill it in.",
    `In a second terminal in this folder, run this with your email${needs}:
     ${setting}${grantCommand("you@example.com", OPERATOR_PROGRAM)}`,
  ];
}

function stepToFriends(settings) {
  const { host, port, trustedProxies } = settings;
  if (findNetworkAddress(settings, port)) return "Tap Share camp.";
  if (!isLoopback(host) || trustedProxies.length > 0)
    return "Sign in at the address that your friends will use, and tap Share camp.";
  return `To let in friends on your Wi-Fi, stop the server and start it again with
   HOST=0.0.0.0 before the command. Then tap Share camp.
   Friends elsewhere need a TLS proxy in front of the server.`;
}

export function describeFirstSteps(settings, address) {
  const steps = [
    `Open ${ownAddress(settings, address)}, and tap Camps (the tent), then Create camp.`,
    ...stepsToRight(settings),
    "Tap Create camp, and give it a name.",
    stepToFriends(settings),
  ];
  return [
    "There are no accounts yet. To make the first camp:",
    ...steps.map((step, index) => `${index + 1}. ${step}`),
  ].join("\n");
}
