import MurmurHash3 from "imurmurhash";

import { SCARVES } from "./profile.js";

/** One of `count` choices, always the same for a member. Each `topic` is drawn apart from the others. */
export function drawnFor(userId, topic, count) {
  return MurmurHash3(`${topic} ${userId}`).result() % count;
}

/** The scarf that a member wears: their choice, or else one drawn from their id. */
export function scarfOf({ userId, scarf }) {
  return scarf ?? SCARVES[drawnFor(userId, "scarf", SCARVES.length)];
}
