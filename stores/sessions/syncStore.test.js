import { toExchangedSession } from "../../rules/sessions/sessionExchange";
import { createPhone, settle } from "../../test/support/phone";
import { sessionOf, tokyo } from "../../test/support/sessions";

const ACCOUNT_ID = "me";

/** A server that keeps what it is sent, and gives everything after a cursor, two at a time. */
function createServer(sessions) {
  const held = sessions.map(toExchangedSession);
  const asSynced = (session) => ({
    ...session,
    userId: ACCOUNT_ID,
    syncedAt: session.updatedAt,
  });
  async function send(route, { body }) {
    held.push(
      ...body.sessions.filter(
        ({ id }) => !held.some((session) => session.id === id),
      ),
    );
    const from = Number(body.cursor);
    const to = Math.min(from + 2, held.length);
    const reply = {
      sessions: [...body.sessions, ...held.slice(from, to)].map(asSynced),
      cursor: String(to),
      rejected: [],
      hasMore: to < held.length,
      remaining: held.length - to,
    };
    return { status: 200, body: reply };
  }
  return { held, send };
}

test("a kill at any write of a sync loses nothing, and the next sync completes it", async () => {
  const elsewhere = ["2026-11-03", "2026-12-03", "2027-01-03"].map((date) =>
    sessionOf({ start: tokyo(`${date}T09:00`), end: tokyo(`${date}T09:25`) }),
  );
  let writes = 0;
  for (let wasCutShort = true; wasCutShort; writes++) {
    const server = createServer(elsewhere);
    jest.doMock("../../services/backend", () => ({ backend: server }));
    jest.doMock("../../device/token", () => ({
      readToken: async () => "token",
    }));
    const phone = createPhone({ at: tokyo("09:00") });
    const first = await phone.open();
    first.start();
    first.finish();
    await require("../account/accountStore").changeAccount(() => ({
      accountId: ACCOUNT_ID,
    }));

    phone.writesLeft = writes;
    require("./syncStore").syncSessions();
    await settle();
    wasCutShort = phone.writesLeft < 0;

    const again = await phone.open();
    await require("./syncStore").syncSessions();
    const stored = await again.storedSessions();
    expect(stored.map(({ id }) => id).sort()).toEqual(
      server.held.map(({ id }) => id).sort(),
    );
    expect(
      stored.filter(
        ({ syncedAt, userId }) => syncedAt && userId === ACCOUNT_ID,
      ),
    ).toHaveLength(4);
    expect(again.useStorageStore.getState().hasSetAsideData).toBe(false);
  }
  expect(writes).toBeGreaterThan(10);
});
