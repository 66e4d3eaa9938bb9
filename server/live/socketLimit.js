// An account's sockets on one server are limited. A dropped connection lingers until a
// ping fails, so one socket too many takes the place of the one heard from least lately.
import { MOST_SOCKETS_PER_ACCOUNT } from "../../rules/api/limits.js";
import { Refusal } from "../../rules/api/refusals.js";
import { SECOND } from "../../rules/time/units.js";

const GOODBYE_WITHIN = 5 * SECOND;

// By person, the tokens of the devices that were dropped although they were still there.
const displacedTokens = new WeakMap();

/** Refuses a live device that lost its place until there is room, or it would take another's in turn, for ever. */
export function requireTurn(person, tokenHash) {
  if (!person) return;
  if (person.sockets.size < MOST_SOCKETS_PER_ACCOUNT)
    displacedTokens.delete(person);
  else if (displacedTokens.get(person)?.has(tokenHash))
    throw new Refusal("too_many_sockets");
}

function displace(person, socket) {
  const { conn, data } = socket;
  // A device that is still there answers by closing its connection.
  function noteAlive() {
    const tokens = displacedTokens.get(person) ?? new Set();
    displacedTokens.set(person, tokens.add(data.tokenHash));
  }
  conn.once("close", noteAlive);
  setTimeout(
    () => conn.off("close", noteAlive).close(true),
    GOODBYE_WITHIN,
  ).unref();
  socket.disconnect();
}

/** Makes a socket one of its person's for as long as it is connected. */
export function addSocket(person, socket) {
  const { sockets } = person;
  if (sockets.size >= MOST_SOCKETS_PER_ACCOUNT) {
    const [stalest] = [...sockets].sort(
      (a, b) => a.data.heardAt - b.data.heardAt,
    );
    displace(person, stalest);
  }
  const noteHeard = () => (socket.data.heardAt = performance.now());
  noteHeard();
  socket.conn.on("packet", noteHeard);
  sockets.add(socket);
  socket.on("disconnect", () => {
    socket.conn.off("packet", noteHeard);
    sockets.delete(socket);
  });
}
