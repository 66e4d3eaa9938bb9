import { after, before, beforeEach } from "node:test";

import { startTestServer } from "./testServer.js";

export const NOON = "2027-01-12T12:00:00+09:00";

/**
 * One server for a file's tests, each of which begins at noon in Tokyo. Unless
 * asked, it never reviews the database, so changes have to be announced.
 */
export function sharedServer(options) {
  const server = {};
  before(async () =>
    Object.assign(
      server,
      await startTestServer({ reviewEvery: 3600000, ...options }),
    ),
  );
  beforeEach(() => server.clock.set(NOON));
  after(() => server.close());
  return server;
}
