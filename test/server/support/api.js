import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { finishedSession } from "./sessions.js";
import { createSocket } from "./socket.js";

export const PASSWORD = "a quiet meadow";
export const TOKYO = "Asia/Tokyo";

/** Asserts that a reply, or the promise of one, is this refusal, and gives its body. */
export async function assertRefused(reply, status, error) {
  const { status: actualStatus, body } = await reply;
  assert.deepEqual([actualStatus, body.error], [status, error]);
  assert.ok(body.message);
  return body;
}

/**
 * A client of the API. `send("POST /camps", body)` gives { status, body, headers };
 * `ask` gives the body, and fails unless the status is 200. Members have both too.
 */
export function createApi(address, clock = Date) {
  const sockets = [];

  function callerWith(token) {
    async function send(route, body, headers) {
      const [method, path] = route.split(" ");
      const response = await fetch(address + path, {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body !== undefined && { "Content-Type": "application/json" }),
          ...headers,
        },
        body: typeof body === "string" ? body : JSON.stringify(body),
      });
      return {
        status: response.status,
        headers: response.headers,
        body: await response.json(),
      };
    }
    async function ask(route, body) {
      const reply = await send(route, body);
      assert.equal(
        reply.status,
        200,
        `${route}: ${JSON.stringify(reply.body)}`,
      );
      return reply.body;
    }
    async function connect(options) {
      const client = createSocket(address, token, options);
      sockets.push(client.socket);
      await client.entered;
      return client;
    }
    return { send, ask, connect };
  }

  /** The member that a { token, profile, email, timeZone } signs in. */
  function asMember({ token, profile, email, timeZone = TOKYO }) {
    const { send, ask, connect } = callerWith(token);
    const member = {
      id: profile.id,
      token,
      profile,
      email,
      password: PASSWORD,
      timeZone,
      send,
      ask,
      connect,
      buyRight: (productId = "owner_1m") =>
        ask("POST /owner-rights", {
          store: "local",
          productId,
          transactionId: randomUUID(),
        }),
      createCamp: async (fields) =>
        (await ask("POST /camps", { name: "Pine Hollow", timeZone, ...fields }))
          .camp,
      join: ({ id, inviteCode }) =>
        ask(`POST /camps/${id}/join`, { inviteCode }),
      sync: (sessions, cursor) =>
        ask("POST /sessions/sync", { sessions, cursor }),
      /** Syncs a session that has just ended and is as long as the goal. Needs that long since midnight. */
      reachGoal: (minutes = profile.goalMinutes) =>
        member.sync([finishedSession(clock.now(), minutes, { timeZone })]),
      async addLog(comment = "A good day") {
        await member.reachGoal();
        return ask("POST /firewood", { comment, timeZone });
      },
    };
    return member;
  }

  const stranger = callerWith();

  async function register({
    email = `${randomUUID()}@example.com`,
    timeZone = TOKYO,
    ...profile
  } = {}) {
    const body = {
      email,
      password: PASSWORD,
      timeZone,
      profile: { goalMinutes: 60, ...profile },
    };
    return asMember({
      ...(await stranger.ask("POST /auth/register", body)),
      email,
      timeZone,
    });
  }

  /** The same account on another phone. */
  async function logIn({ email, password, timeZone }) {
    return asMember({
      ...(await stranger.ask("POST /auth/login", { email, password })),
      email,
      timeZone,
    });
  }

  /** A camp of `size`. `members` are the others, beside its `owner`. */
  async function campOf(size, fields) {
    const owner = await register();
    await owner.buyRight();
    const camp = await owner.createCamp(fields);
    const members = await Promise.all(
      Array.from({ length: size - 1 }, () => register()),
    );
    for (const member of members) await member.join(camp);
    return { camp, owner, members };
  }

  const closeSockets = () => sockets.forEach((socket) => socket.close());
  return {
    ...stranger,
    callerWith,
    asMember,
    register,
    logIn,
    campOf,
    closeSockets,
  };
}
