import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

import * as v from "valibot";

import { describeIssues } from "../rules/fields.js";
import { OperatorError } from "./OperatorError.js";

const WEB_DIR = fileURLToPath(new URL("../dist", import.meta.url));
const NOT_A_PORT = "Must be a whole number from 0 to 65535";

const EnvironmentSchema = v.object({
  PORT: v.pipe(
    v.optional(v.string(), "8080"),
    v.digits(NOT_A_PORT),
    v.transform(Number),
    v.maxValue(65535, NOT_A_PORT),
  ),
  HOST: v.optional(v.string(), "127.0.0.1"),
  DATA_DIR: v.optional(v.string(), join(homedir(), ".focus-camp")),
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
      v.picklist(["off", "local"], "Must be off or local"),
    ),
    "off",
  ),
  TRUST_PROXY: v.pipe(
    v.optional(v.string(), "0"),
    v.toLowerCase(),
    v.transform((text) => ({ true: "1", false: "0" })[text] ?? text),
    v.regex(/^\d$/, "Must be the number of proxies in front, such as 1"),
    v.transform(Number),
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
    acceptsLocalReceipts: output.OWNER_RIGHTS === "local",
    trustedProxies: output.TRUST_PROXY,
    operatorContact: output.OPERATOR_CONTACT ?? null,
    webDir: WEB_DIR,
  };
}
