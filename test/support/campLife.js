// A camp's life, driven without a screen.
import { randomStream } from "../../art/noise";
import { advanceCampLife, createCampLife } from "../../utils/world/campLife";
import { viewAround } from "../../utils/world/view";

export const STATES = ["focus", "break", "idle"];

export function member(number, state = "focus") {
  return { key: `m${number}`, userId: `m${number}`, isMe: number === 0, state };
}

export function crowd(size, stateOf = () => "focus") {
  return Array.from({ length: size }, (_, number) =>
    member(number, stateOf(number)),
  );
}

/** Drives a camp as the app does, showing `watch` each change. */
export function openCamp(opening, watch = () => {}) {
  const random = randomStream(1);
  let scene = {
    traces: [],
    logs: [],
    footprints: [],
    lastNight: [],
    fireLevel: 0,
    isNight: false,
    view: viewAround(0, 65),
    isStill: false,
    isPaused: false,
    ...opening,
  };
  let now = 0;
  const camp = {
    life: createCampLife(scene, now),
    change,
    wait,
    walker: (number) => camp.life.walkers.get(`m${number}`),
  };

  function change(changes) {
    scene = { ...scene, ...changes };
    const earlier = camp.life;
    camp.life = advanceCampLife(earlier, scene, now, random);
    watch({ earlier, life: camp.life, scene, now });
  }

  function wait(ms) {
    const until = now + ms;
    for (
      let wakings = 0;
      camp.life.wakesAt !== null && camp.life.wakesAt <= until;
      wakings++
    ) {
      if (wakings > 5000) throw new Error("The camp never rests");
      now = camp.life.wakesAt;
      change();
    }
    now = until;
  }

  change();
  return camp;
}

export function newLegs({ earlier, life }) {
  return [...life.walkers].filter(
    ([key, { leg }]) => leg && leg !== earlier.walkers.get(key)?.leg,
  );
}
