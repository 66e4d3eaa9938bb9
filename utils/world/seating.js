import {
  FIRESIDE_SPOTS,
  HOME_SPOTS,
  MY_SPOTS,
  SPOTS,
  spotsInUse,
} from "./spots";

// Seats are a Map from a member's key to the index of their spot. A member's
// trace has the same key, so it lies where they sat, and they come back to it.

const STROLL_CHANCE = 0.4;
const LONGEST_STROLL = 100;

const isWorking = (member) => member.state === "focus";

function freeSpots(seats) {
  const taken = new Set(seats.values());
  return SPOTS.map((_, index) => index).filter((index) => !taken.has(index));
}

// Whoever has the spot takes the mover's in exchange.
function moved(seats, key, spot) {
  const holder = [...seats.keys()].find((each) => seats.get(each) === spot);
  const next = new Map(seats).set(key, spot);
  return holder === undefined ? next : next.set(holder, seats.get(key));
}

// No trace keeps an animal off the first screen.
function livingFirst(seats, members, traces) {
  const isHome = ({ key }) => seats.get(key) < HOME_SPOTS;
  const outwards = (one, other) => seats.get(one.key) - seats.get(other.key);
  const yielding = traces.filter(isHome).sort(outwards);
  if (yielding.length === 0) return seats;
  return members
    .filter((member) => seats.has(member.key) && !isHome(member))
    .sort(outwards)
    .slice(0, yielding.length)
    .reduce(
      (next, { key }, index) =>
        moved(next, key, seats.get(yielding[index].key)),
      seats,
    );
}

/** Members and traces keep their spots, and new ones take those free nearest the fire, the living first. */
export function seatEveryone(earlierSeats, { members, traces, isNight }) {
  const everyone = [...members, ...traces];
  const kept = everyone.filter(({ key }) => earlierSeats.has(key));
  if (kept.length === everyone.length && kept.length === earlierSeats.size)
    return livingFirst(earlierSeats, members, traces);
  const seats = new Map(kept.map(({ key }) => [key, earlierSeats.get(key)]));
  // The first screen is for you, then for those working by day and those resting by night.
  const turn = (member) =>
    member.isMe ? 0 : isWorking(member) === isNight ? 2 : 1;
  const isNew = ({ key }) => !seats.has(key);
  const newcomers = [
    ...members.filter(isNew).sort((one, other) => turn(one) - turn(other)),
    ...traces.filter(isNew),
  ];
  const free = freeSpots(seats);
  newcomers
    .slice(0, free.length)
    .forEach(({ key }, index) => seats.set(key, free[index]));
  return livingFirst(seats, members, traces);
}

function closeRanks(seats) {
  const stragglers = [...seats.keys()].filter(
    (key) => seats.get(key) >= spotsInUse(seats.size),
  );
  if (stragglers.length === 0) return null;
  const free = freeSpots(seats);
  return new Map([
    ...seats,
    ...stragglers.map((key, index) => [key, free[index]]),
  ]);
}

function gatherByFire(seats, members, holderOf) {
  const [guest] = members
    .filter(
      (member) => !isWorking(member) && seats.get(member.key) >= FIRESIDE_SPOTS,
    )
    .sort((one, other) => seats.get(one.key) - seats.get(other.key));
  const fireside = Array.from({ length: FIRESIDE_SPOTS }, (_, spot) => spot);
  const spot =
    freeSpots(seats).find((each) => each < FIRESIDE_SPOTS) ??
    fireside.find((each) => !holderOf(each)) ??
    fireside.find((each) => isWorking(holderOf(each)) && !holderOf(each).isMe);
  return guest && spot !== undefined ? moved(seats, guest.key, spot) : null;
}

function stroll(seats, members, holderOf, { isNight, view, random }) {
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const isInView = ({ x }) => x > view.left && x < view.right;
  const mayTake = (member, spot) => {
    if (isWorking(member)) return false;
    if (member.isMe) return spot < MY_SPOTS;
    if (isNight && seats.get(member.key) < FIRESIDE_SPOTS)
      return spot < FIRESIDE_SPOTS;
    return spot < spotsInUse(seats.size);
  };

  const stroller = pick(
    members.filter(
      (member) => !isWorking(member) && isInView(SPOTS[seats.get(member.key)]),
    ),
  );
  if (!stroller || random() > STROLL_CHANCE) return null;
  const home = seats.get(stroller.key);
  const free = new Set(freeSpots(seats));
  const choices = SPOTS.map((_, spot) => spot).filter(
    (spot) =>
      spot !== home &&
      Math.abs(SPOTS[spot].x - SPOTS[home].x) <= LONGEST_STROLL &&
      mayTake(stroller, spot) &&
      (free.has(spot) || (holderOf(spot) && mayTake(holderOf(spot), home))),
  );
  return choices.length > 0 ? moved(seats, stroller.key, pick(choices)) : null;
}

/** One calm change: a thinned crowd draws in, someone comes to the night's fire, or someone strolls. */
export function roam(seats, members, surroundings) {
  const seated = members.filter(({ key }) => seats.has(key));
  const holders = new Map(
    seated.map((member) => [seats.get(member.key), member]),
  );
  const holderOf = (spot) => holders.get(spot);
  return (
    closeRanks(seats) ??
    (surroundings.isNight ? gatherByFire(seats, seated, holderOf) : null) ??
    stroll(seats, seated, holderOf, surroundings) ??
    seats
  );
}
