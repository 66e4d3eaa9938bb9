import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import * as v from "valibot";

import { REFUSALS } from "../../../rules/api/refusals.js";
import { SOCKET_MESSAGES } from "../../../rules/api/replies.js";
import { ROUTES } from "../../../rules/api/routes.js";
import { foldPresenceList } from "../../../rules/presence/presenceList.js";
import { foldTraces } from "../../../rules/presence/traces.js";
import { assertRefused, PASSWORD, TOKYO } from "./api.js";
import { finishedSession } from "./sessions.js";
import { waitUntil } from "./waitUntil.js";

export const nothingCovered = () => ({ routes: new Set(), events: new Set() });
export const pluck = (list, field) => list.map((item) => item[field]);

/**
 * A client of one of BACKENDS that calls routes by name. `covered` collects the
 * `routes` that succeed, and the socket `events` that a case waits for.
 */
export function createContractClient(backend, covered = nothingCovered()) {
  const sockets = [];

  function listen(token) {
    const heard = [];
    const listener = { members: {}, traces: {}, refusal: null };
    const socket = backend.openSocket({
      token,
      onConnect() {},
      onRefused: (refusal) => (listener.refusal = refusal),
      onMessage(event, message) {
        heard.push({ event, ...message });
        if (event !== "presence:list") return;
        listener.traces = foldTraces(
          listener.traces,
          message,
          listener.members,
        );
        listener.members = foldPresenceList(listener.members, message, 0);
      },
    });
    sockets.push(socket);
    return Object.assign(listener, {
      send: socket.send,
      all: (name) => heard.filter(({ event }) => event === name),
      /** Waits for a message that fits, and gives it with its `event`. */
      async hears(fits) {
        const found = await waitUntil(() => heard.findLast(fits));
        const { event, ...message } = found;
        assert.deepEqual(v.parse(SOCKET_MESSAGES[event], message), message);
        covered.events.add(event);
        return found;
      },
    });
  }

  function callerWith(token) {
    const send = (route, { id, userId, code, query, ...body } = {}) =>
      backend.send(route, {
        token,
        params: { id, userId, code },
        query,
        body: ROUTES[route].body && { id, userId, ...body },
      });
    return {
      /** `input` is the path's and the body's fields together, and any `query`. */
      async ask(route, input) {
        const { status, body } = await send(route, input);
        assert.equal(status, 200, `${route}: ${JSON.stringify(body)}`);
        assert.deepEqual(v.parse(ROUTES[route].reply, body), body);
        covered.routes.add(route);
        return body;
      },
      isRefused: (error, route, input) =>
        assertRefused(send(route, input), REFUSALS[error][0], error),
      listen: () => listen(token),
    };
  }

  const stranger = callerWith();

  async function register(fields) {
    const email = `${randomUUID()}@example.com`;
    const { token, profile } = await stranger.ask("POST /auth/register", {
      email,
      password: PASSWORD,
      timeZone: TOKYO,
      profile: { goalMinutes: 60, ...fields },
    });
    const member = { ...callerWith(token), id: profile.id, email, profile };
    return Object.assign(member, {
      buyRight: (transactionId = randomUUID()) =>
        member.ask("POST /owner-rights", {
          store: "local",
          productId: "owner_1m",
          transactionId,
        }),
      focusFor: (minutes) =>
        member.ask("POST /sessions/sync", {
          sessions: [finishedSession(backend.clock.now(), minutes)],
        }),
      async addLog(comment = "Awful day but did it") {
        await member.focusFor(61);
        return (await member.ask("POST /firewood", { comment })).footprint;
      },
    });
  }

  async function campOf(size, fields) {
    const owner = await register();
    await owner.buyRight();
    const { camp } = await owner.ask("POST /camps", {
      name: "Glen",
      ...fields,
    });
    const members = [];
    while (members.length < size - 1) {
      members.push(await register());
      await members.at(-1).ask("POST /camps/:id/join", camp);
    }
    return { camp, id: camp.id, owner, members };
  }

  const closeSockets = () => sockets.forEach((socket) => socket.close());
  return { stranger, callerWith, register, campOf, closeSockets };
}
