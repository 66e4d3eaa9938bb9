import { isIP } from "node:net";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

import * as v from "valibot";

import { describeIssues } from "../rules/input/fields.js";
import { OperatorError } from "./OperatorError.js";

const WEB_DIR = fileURLToPath(new URL("../dist", import.meta.url));
/** Where `npm start` keeps its data. An installed package has no such folder. */
export const CHECKOUT_DATA_DIR = fileURLToPath(
  new URL("../data", import.meta.url),
);
export const HOME_DATA_DIR = join(homedir(), ".focus-camp");
const NOT_A_PORT = "Must be a whole number from 0 to 65535";
const NEARBY = ["loopback", "uniquelocal"];
const PROXY_SHORTHANDS = new Map([
  ["true", NEARBY],
  ["1", NEARBY],
  ["false", []],
  ["0", []],
]);

function isProxyRange(range) {
  const [, address = "", bits = 1] = range.match(/^([^/]+)(?:\/(\d+))?$/) ?? [];
  const mostBits = { 4: 32, 6: 128 }[isIP(address)];
  return NEARBY.includes(range) || (bits > 0 && bits <= mostBits);
}

const EnvironmentSchema = v.object({
  PORT: v.pipe(
    v.optional(v.string(), "8080"),
    v.digits(NOT_A_PORT),
    v.transform(Number),
    v.maxValue(65535, NOT_A_PORT),
  ),
  HOST: v.optional(v.string(), "127.0.0.1"),
  DATA_DIR: v.optional(v.string(), HOME_DATA_DIR),
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (url) => /^postgres(ql)?:\/\//.test(url),
        "Must look like postgres://user:password@host/database",
      ),
    ),
  ),
  OWNER_RIGHTS: v.optional(
    v.pipe(
      v.string(),
      v.toLowerCase(),
      v.picklist(
        ["off", "this-machine", "local"],
        "Must be off, this-machine or local",
      ),
    ),
    "off",
  ),
  TRUST_PROXY: v.pipe(
    v.optional(v.string(), "false"),
    v.toLowerCase(),
    v.transform((text) => PROXY_SHORTHANDS.get(text) ?? text.split(/\s*,\s*/)),
    v.everyItem(
      isProxyRange,
      "Must be true, false, or the proxies' addresses, such as 10.0.0.0/8,::1",
    ),
  ),
  OPERATOR_CONTACT: v.optional(
    v.pipe(v.string(), v.maxLength(200, "Can have at most 200 characters")),
  ),
});

/** The server's settings, read from environment variables. Blank means unset. */
export function readSettings(environment) {
  const given = Object.keys(EnvironmentSchema.entries).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const { output, issues } = v.safeParse(
    EnvironmentSchema,
    Object.fromEntries(given),
  );
  if (issues) throw new OperatorError(describeIssues(issues));
  return {
    port: output.PORT,
    host: output.HOST,
    dataDir: resolve(output.DATA_DIR),
    databaseUrl: output.DATABASE_URL,
    ownerRights: output.OWNER_RIGHTS,
    trustedProxies: output.TRUST_PROXY,
    operatorContact: output.OPERATOR_CONTACT ?? null,
    webDir: WEB_DIR,
  };
}
