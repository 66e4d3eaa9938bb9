import * as v from "valibot";

import { accountChange } from "../../rules/account/account.js";
import { marksOf } from "../../rules/api/marks.js";
import { Refusal } from "../../rules/api/refusals.js";
import { SOCKET_MESSAGES } from "../../rules/api/replies.js";
import { readRequest } from "../../rules/api/request.js";
import { PathSchema, ROUTES } from "../../rules/api/routes.js";
import { cursorAt } from "../../rules/sessions/sessionSync.js";
import { SECOND } from "../../rules/time/units.js";
import { ACCOUNT_ROUTES } from "./accountRoutes.js";
import { ACTIVITY_ROUTES } from "./activityRoutes.js";
import { CAMP_ROUTES } from "./campRoutes.js";
import { lookAround, messagesBetween } from "./liveMessages.js";
import { SAFETY_ROUTES } from "./safetyRoutes.js";
import { SPARK_ROUTES } from "./sparkRoutes.js";
import { SYNC_ROUTES } from "./syncRoutes.js";
import { emptyTables } from "./tables.js";
import { noteWhoIsSeen } from "./traces.js";

const HANDLERS = {
  ...ACCOUNT_ROUTES,
  ...CAMP_ROUTES,
  ...ACTIVITY_ROUTES,
  ...SPARK_ROUTES,
  ...SAFETY_ROUTES,
  ...SYNC_ROUTES,
};
const LOOK_EVERY = 2 * SECOND;

function findByToken(tables, token) {
  return token && tables.accounts.find((account) => account.token === token);
}

function answer(route, { params, query, body, token }, { tables, now }) {
  const { access, ...schemas } = ROUTES[route];
  const isAnonymous = access === "open" || (access === "optional" && !token);
  const account = isAnonymous ? undefined : findByToken(tables, token);
  if (!isAnonymous && !account) throw new Refusal("signed_out");
  const reply = HANDLERS[route]({
    tables,
    now,
    account,
    params: readRequest(PathSchema, params),
    query: schemas.query && readRequest(schemas.query, query),
    body: schemas.body && readRequest(schemas.body, body),
  });
  return v.parse(schemas.reply, reply);
}

function marksFor({
  account: { id, token, campId, sessionVersion },
  ...state
}) {
  const read = (route, options) => answer(route, { token, ...options }, state);
  const nights = { params: { id: campId }, query: { include: "lastNight" } };
  return marksOf({
    ...read("GET /me"),
    ...read("GET /blocks"),
    ...read("GET /me/sparks"),
    ...(campId && read("GET /camps/:id/footprints", nights)),
    cursor: cursorAt(id, sessionVersion),
  });
}

/**
 * A server in memory, with the `send` of httpTransport and the `openSocket` of
 * socketTransport. `play(tables, now)` moves any scripted members on, and
 * `onChange(tables)` is awaited before a change is acknowledged.
 */
export function createStandIn({
  tables = emptyTables(),
  now = () => Date.now(),
  play,
  onChange,
} = {}) {
  const updates = new Set();

  async function send(route, options = {}) {
    try {
      play?.(tables, now());
      const body = answer(route, options, { tables, now: now() });
      noteWhoIsSeen(tables, now());
      if (!route.startsWith("GET")) await onChange?.(tables);
      updates.forEach((update) => update());
      return { status: 200, body };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, body: error.body };
    }
  }

  function openSocket({ token, onConnect, onRefused, onMessage }) {
    let last = null;
    const timers = [setTimeout(update), setInterval(update, LOOK_EVERY)];
    updates.add(update);

    function close() {
      clearTimeout(timers[0]);
      clearInterval(timers[1]);
      updates.delete(update);
    }

    function dismiss() {
      close();
      if (last) onMessage("account:changed", accountChange("signed_out"));
      else onRefused(new Refusal("signed_out").body);
    }

    function update() {
      play?.(tables, now());
      noteWhoIsSeen(tables, now());
      const viewer = {
        tables,
        account: findByToken(tables, token),
        now: now(),
      };
      if (!viewer.account) return dismiss();
      const [before, view] = [last, lookAround(viewer)];
      const messages = messagesBetween(viewer, before, view);
      last = view;
      if (!before) {
        messages.unshift(["connection:marks", marksFor(viewer)]);
        onConnect();
      }
      for (const [event, message] of messages)
        onMessage(event, v.parse(SOCKET_MESSAGES[event], message));
    }

    // presence:update is the only message that a client sends.
    return {
      send: (event, body) => void send("PUT /presence", { body, token }),
      close,
    };
  }

  return { send, openSocket };
}
