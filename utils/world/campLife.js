import { advanceCeremony, createCeremony } from "./ceremony";
import { advanceHerd, createHerd, stokingPlaceFor } from "./herd";
import { roam, seatEveryone } from "./seating";
import { SPOTS } from "./spots";
import { layTracks } from "./tracks";
import { isAt } from "./walking";

const FIRST_ROAM_MS = 12_000;
const ROAM_MS = 6000;
const CHEER_MS = 3000;

export function createCampLife({ logs, fireLevel }, now) {
  return {
    ...createHerd(),
    seats: new Map(),
    ceremony: createCeremony(logs),
    shownLevel: fireLevel,
    cheersUntil: 0,
    tracks: [],
    roamsAt: now + FIRST_ROAM_MS,
    turn: 0,
  };
}

/**
 * The camp as it is `now`: who sits where, or has left a trace there, who is walking, which log is
 * being added, and where the tracks lie. It next needs advancing at `wakesAt`, or when `scene` changes.
 */
export function advanceCampLife(life, scene, now, random) {
  const { members, traces, logs, fireLevel, footprints, lastNight } = scene;
  const { isNight, view, isStill, isPaused } = scene;
  const isRoamDue = now >= life.roamsAt && !isPaused;
  const seated = seatEveryone(life.seats, { members, traces, isNight });
  const seats =
    isRoamDue && !isStill && !life.ceremony.current
      ? roam(seated, members, { isNight, view, random })
      : seated;
  const roamsAt = isRoamDue ? now + ROAM_MS : life.roamsAt;
  const turn = life.turn + Number(isRoamDue);

  function isOnTheWay(userId) {
    const key = members.find((member) => member.userId === userId)?.key;
    if (isStill || !seats.has(key)) return false;
    const walker = life.walkers.get(key);
    return (
      !walker ||
      walker.leg?.endsAt > now ||
      !isAt(walker, stokingPlaceFor(SPOTS[seats.get(key)]))
    );
  }

  const myUserId = members.find(({ isMe }) => isMe)?.userId;
  const ceremony = advanceCeremony(life.ceremony, {
    logs,
    myUserId,
    isOnTheWay,
    isPaused,
    now,
  });
  const { current } = ceremony;
  const bearerId = current?.hasBearer ? current.log.userId : null;
  const isCarried = current?.phase === "carried";
  const shownLevel = isCarried
    ? Math.min(life.shownLevel, fireLevel)
    : fireLevel;
  const cheersUntil =
    current && shownLevel > life.shownLevel ? now + CHEER_MS : life.cheersUntil;
  const isCheered = cheersUntil > now;
  const watching = isCheered ? "cheer" : current && "idle";
  const herd = advanceHerd(
    life,
    { members, seats, bearerId, watching, view, isStill, turn },
    now,
  );

  const laid = footprints.filter(
    ({ id }) => !isCarried || id !== current.log.id,
  );
  const isOld = laid.length === 0 && shownLevel === 0;
  const tracks = layTracks(life.tracks, isOld ? lastNight : laid, seats);

  // A bearer who got there unseen has no leg whose end would wake the ceremony.
  const hasArrived =
    isCarried &&
    ![...herd.walkers.values()].some(({ pose }) => pose === "carry");
  return {
    ...herd,
    seats,
    ceremony,
    roamsAt,
    turn,
    shownLevel,
    cheersUntil,
    tracks,
    areTracksOld: isOld,
    wakesAt: isPaused
      ? null
      : Math.min(
          hasArrived ? now : roamsAt,
          current?.endsAt ?? Infinity,
          isCheered ? cheersUntil : Infinity,
          herd.wakesAt,
        ),
  };
}
