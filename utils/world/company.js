// Campmates at rest notice each other: they turn to the nearest, and now and then two have a word.
import { SPOTS } from "./spots";

const EARSHOT = 60;
// A remark, its answer, and then a quiet while.
const TURNS_TO_A_CHAT = 5;

/** For each of the `resting` with another in earshot, by key, the nearest one's `key` and `spot`. */
export function companionsOf(resting, seats) {
  const seated = resting.map(({ key }) => ({
    key,
    spot: SPOTS[seats.get(key)],
  }));
  return new Map(
    seated.flatMap(({ key, spot }) => {
      const distanceTo = (other) =>
        Math.hypot(other.spot.x - spot.x, other.spot.y - spot.y);
      const [nearest] = seated
        .filter((other) => other.key !== key && distanceTo(other) <= EARSHOT)
        .sort((one, other) => distanceTo(one) - distanceTo(other));
      return nearest ? [[key, nearest]] : [];
    }),
  );
}

/** Who speaks on this `turn`, as `{ key, remark }`, or null. One pair talks at a time. */
export function speakerOn(turn, companions) {
  const [chat, line] = [
    Math.floor(turn / TURNS_TO_A_CHAT),
    turn % TURNS_TO_A_CHAT,
  ];
  if (companions.size === 0 || (line !== 1 && line !== 2)) return null;
  const [key, companion] = [...companions][chat % companions.size];
  return line === 1
    ? { key, remark: chat % 2 === 0 ? "dots" : "note" }
    : { key: companion.key, remark: chat % 3 === 0 ? "heart" : "smile" };
}
