// What the app may rely on, whether the server answers or the stand-in. Every
// file in contract/ exports CASES, and each case runs against both.
import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { afterEach, beforeEach, describe, it } from "node:test";

import { SOCKET_MESSAGES } from "../../rules/api/replies.js";
import { ROUTES } from "../../rules/api/routes.js";
import { BACKENDS } from "./support/backends.js";
import {
  createContractClient,
  nothingCovered,
} from "./support/contractClient.js";
import { NOON } from "./support/suite.js";

const FOLDER = new URL("contract/", import.meta.url);
const subjects = await Promise.all(
  readdirSync(FOLDER)
    .filter((file) => file.endsWith(".js"))
    .map((file) => import(new URL(file, FOLDER))),
);
const cases = subjects.flatMap(({ CASES }) => Object.entries(CASES));

const missingFrom = (covered, table) =>
  Object.keys(table).filter((name) => !covered.has(name));

for (const [name, start] of Object.entries(BACKENDS)) {
  describe(`The ${name}`, () => {
    const covered = nothingCovered();
    let backend;
    let client;

    beforeEach(async () => {
      backend = await start(NOON);
      client = createContractClient(backend, covered);
    });
    afterEach(() => {
      client.closeSockets();
      return backend.close();
    });

    for (const [behaviour, check] of cases)
      it(behaviour, () => check({ ...client, backend, clock: backend.clock }));

    it("has answered every route above", () => {
      assert.deepEqual(missingFrom(covered.routes, ROUTES), []);
    });

    it("has sent every socket event to a case that waited for it", () => {
      assert.deepEqual(missingFrom(covered.events, SOCKET_MESSAGES), []);
    });
  });
}
