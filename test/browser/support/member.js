import { after, before } from "node:test";

import { startTestServer } from "../../server/support/testServer.js";
import { storing } from "./storage.js";
import { withPhones } from "./suite.js";

/**
 * A `prepare` for openPhone that signs in a member of the server's test API,
 * as if they had used the phone before. `contents` is what `storing` takes.
 */
export function signedInAs(address, member, { documents, ...contents } = {}) {
  return async (page) => {
    const { profile, email, camp } = await member.ask("GET /me");
    const { blocks: blocked } = await member.ask("GET /blocks");
    await storing(address, {
      ...contents,
      documents: {
        account: {
          accountId: member.id,
          email,
          syncCursor: null,
          camp,
          blocked,
        },
        profile: {
          ...profile,
          createdAt: Date.parse(profile.createdAt),
          pastGoals: [],
          goalsUnsentFrom: null,
          unsentFields: [],
        },
        ...documents,
      },
    })(page);
    await page.evaluate(
      (token) => localStorage.setItem("focus-camp.token", token),
      member.token,
    );
  };
}

/**
 * Gives a test file one `server` of startTestServer(options), and its phones:
 * `open(options)` a fresh one, and `openAs(member, { contents, ...options })`.
 */
export function withServerAndPhones(serverOptions) {
  const openPhone = withPhones();
  const server = {};
  before(async () =>
    Object.assign(server, await startTestServer(serverOptions)),
  );
  after(() => server.close());

  function open(options) {
    return openPhone(server.address, options);
  }

  function openAs(member, { contents, ...options } = {}) {
    return open({
      prepare: signedInAs(server.address, member, contents),
      ...options,
    });
  }

  return { server, open, openAs };
}
