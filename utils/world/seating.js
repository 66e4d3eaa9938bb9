import { FIRESIDE_SPOTS, MY_SPOTS, SPOTS, spotsInUse } from "./spots";

// Seats are a Map from a member's key to the index of their spot.

const STROLL_CHANCE = 0.4;
const LONGEST_STROLL = 100;

const isWorking = (member) => member.state === "focus";

function freeSpots(seats) {
  const taken = new Set(seats.values());
  return SPOTS.map((_, index) => index).filter((index) => !taken.has(index));
}

/** Everyone keeps their spot, and newcomers take the free ones nearest the fire. */
export function seatMembers(earlierSeats, members, isNight) {
  const seated = members.filter(({ key }) => earlierSeats.has(key));
  const seats = new Map(seated.map(({ key }) => [key, earlierSeats.get(key)]));
  // The first screen is for you, then for those working by day and those resting by night.
  const turn = (member) =>
    member.isMe ? 0 : isWorking(member) === isNight ? 2 : 1;
  const newcomers = members
    .filter(({ key }) => !seats.has(key))
    .sort((one, other) => turn(one) - turn(other));
  const free = freeSpots(seats);
  newcomers
    .slice(0, free.length)
    .forEach(({ key }, index) => seats.set(key, free[index]));
  return seats;
}

// Whoever has the spot takes the mover's in exchange.
function moved(seats, key, spot) {
  const holder = [...seats.keys()].find((each) => seats.get(each) === spot);
  const next = new Map(seats).set(key, spot);
  return holder === undefined ? next : next.set(holder, seats.get(key));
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
  const choices = SPOTS.map((_, spot) => spot).filter(
    (spot) =>
      spot !== home &&
      Math.abs(SPOTS[spot].x - SPOTS[home].x) <= LONGEST_STROLL &&
      mayTake(stroller, spot) &&
      (!holderOf(spot) || mayTake(holderOf(spot), home)),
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
