import fc from "fast-check";

import { randomStream } from "../../art/noise";
import { streamAt } from "../../constants/meadow";
import { advanceCampLife, createCampLife } from "./campLife";
import { FIRESIDE_SPOTS, MY_SPOTS, OBSTACLES, SPOTS } from "./spots";
import { MOST_MOUNTED, viewAround, walkersInView } from "./view";

const RUNS = { seed: 7, numRuns: 20 };
const STATES = ["focus", "break", "idle"];

function member(number, state = "focus") {
  return { key: `m${number}`, userId: `m${number}`, isMe: number === 0, state };
}

function crowd(size, stateOf = () => "focus") {
  return Array.from({ length: size }, (_, number) =>
    member(number, stateOf(number)),
  );
}

/** Drives a camp as the app does, showing `watch` each change. */
function openCamp(opening, watch = () => {}) {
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

const comingsAndGoings = fc.array(
  fc.record({
    present: fc.uniqueArray(fc.integer({ min: 1, max: 260 }), {
      maxLength: 199,
      size: "large",
    }),
    mood: fc.nat(9),
    isNight: fc.boolean(),
    cameraX: fc.oneof(fc.constant(0), fc.integer({ min: -500, max: 500 })),
    halfWidth: fc.integer({ min: 65, max: 240 }),
    addsLog: fc.boolean(),
    ms: fc.integer({ min: 0, max: 20_000 }),
  }),
  { minLength: 1, maxLength: 8 },
);

function inEveryHistory(watch, atTheEnd = () => {}) {
  fc.assert(
    fc.property(comingsAndGoings, (turns) => {
      const camp = openCamp({ members: crowd(1) }, watch);
      turns.forEach(
        ({ present, mood, isNight, cameraX, halfWidth, addsLog, ms }, turn) => {
          camp.change({
            members: [...present, 0].map((number) =>
              member(number, STATES[(number * mood + mood) % 3]),
            ),
            traces: [261, 262, 263, 264]
              .slice(mood % 5)
              .map((number) => member(number)),
            isNight,
            view: viewAround(cameraX, halfWidth),
            logs: addsLog
              ? [{ id: `log${turn}`, userId: `m${present[0] ?? 0}` }]
              : [],
          });
          camp.wait(ms);
        },
      );
      atTheEnd(camp);
    }),
    RUNS,
  );
}

function newLegs({ earlier, life }) {
  return [...life.walkers].filter(
    ([key, { leg }]) => leg && leg !== earlier.walkers.get(key)?.leg,
  );
}

describe("whoever comes and goes", () => {
  test("everyone has a spot of their own, and yours is by the fire", () => {
    inEveryHistory(({ life, scene }) => {
      expect(new Set(life.seats.values()).size).toBe(
        scene.members.length + scene.traces.length,
      );
      expect(life.seats.get("m0")).toBeLessThan(MY_SPOTS);
    });
  });

  test("nobody walks through the fire or the water", () => {
    let legs = 0;
    inEveryHistory((change) => {
      for (const [, { x, y, leg }] of newLegs(change)) {
        legs++;
        const steps = Array.from({ length: leg.pixels + 1 }, (_, step) => ({
          x: leg.from.x + ((x - leg.from.x) * step) / leg.pixels,
          y: leg.from.y + ((y - leg.from.y) * step) / leg.pixels,
        }));
        const isBlocked = (step) =>
          step.y > streamAt(step.x) - 10 ||
          OBSTACLES.some(
            (each) =>
              Math.hypot(
                (step.x - each.x) / each.radiusX,
                (step.y - each.y) / each.radiusY,
              ) <= 1,
          );
        expect(steps.filter(isBlocked)).toEqual([]);
      }
    });
    expect(legs).toBeGreaterThan(500);
  });

  test("no animal appears, vanishes or jumps where it can be seen", () => {
    inEveryHistory(({ earlier, life, scene: { view }, now }) => {
      if (earlier.walkers.size === 0) return;
      const seen = (place) =>
        place && place.x > view.left - 12 && place.x < view.right + 12
          ? `${place.x},${place.y}`
          : "unseen";
      const jumpers = [
        ...new Set([...earlier.walkers.keys(), ...life.walkers.keys()]),
      ].filter((key) => {
        const [before, after] = [
          earlier.walkers.get(key),
          life.walkers.get(key),
        ];
        if (before?.leg?.endsAt > now) return after?.leg !== before.leg;
        return seen(before) !== seen(after?.leg?.from ?? after);
      });
      expect(jumpers).toEqual([]);
    });
  });

  test("in the end those who left are gone and the rest are on their spots", () => {
    inEveryHistory(undefined, (camp) => {
      const members = [...camp.life.seats.keys()].map((key) =>
        member(Number(key.slice(1))),
      );
      camp.change({ members, traces: [] });
      camp.wait(120_000);
      expect(camp.life.walkers.size).toBe(members.length);
      for (const [key, spot] of camp.life.seats)
        expect(camp.life.walkers.get(key)).toMatchObject({
          ...SPOTS[spot],
          isSettled: true,
        });
    });
  });

  test("the list's order and newcomers move nobody", () => {
    const camp = openCamp({ members: crowd(40) });
    const { walkers } = camp.life;
    camp.change({
      members: crowd(90)
        .slice(0, 60)
        .reverse()
        .filter(({ key }) => key !== "m7"),
    });
    for (const [key, { x, y }] of walkers) {
      if (key !== "m7")
        expect(camp.life.walkers.get(key)).toMatchObject({ x, y, leg: null });
    }
  });
});

test("a crowd that arrives together comes in single file", () => {
  const entries = {};
  const camp = openCamp({ members: crowd(1) }, (change) => {
    for (const [, { leg }] of newLegs(change)) {
      if (Math.abs(leg.from.x) > 80)
        (entries[[leg.from.x, leg.from.y]] ??= []).push(change.now);
    }
  });
  camp.change({ members: crowd(8) });
  camp.wait(11_000);
  const gaps = Object.values(entries).flatMap((times) =>
    times.slice(1).map((time, index) => time - times[index]),
  );
  expect(gaps).toEqual([1200, 1200, 1200]);
  expect(
    [...camp.life.walkers.values()].every(({ isSettled }) => isSettled),
  ).toBe(true);
});

test("a camp of 200 mounts only those in view", () => {
  const { walkers } = openCamp({ members: crowd(200) }).life;
  expect(walkersInView(walkers, viewAround(0, 65))).toHaveLength(16);
  expect(walkersInView(walkers, viewAround(0, 900))).toHaveLength(MOST_MOUNTED);
});

test("an animal's pose answers its member's state at once", () => {
  const camp = openCamp({ members: [member(0, "idle")] });
  expect(camp.walker(0).pose).toBe("idle");
  camp.change({ members: [member(0, "focus")] });
  expect(["read", "write", "type"]).toContain(camp.walker(0).pose);
  camp.change({ members: [member(0, "break")] });
  expect(["tea", "nap"]).toContain(camp.walker(0).pose);
});

test("by day those at rest roam and those at work stay", () => {
  const walked = new Set();
  const camp = openCamp(
    { members: crowd(6, (number) => STATES[number % 3]) },
    (change) => newLegs(change).forEach(([key]) => walked.add(key)),
  );
  camp.wait(600_000);
  expect([...walked].sort()).toEqual(["m1", "m2", "m4", "m5"]);
});

test("at night those who aren't working gather by the fire", () => {
  const camp = openCamp({ members: crowd(60) });
  camp.change({
    isNight: true,
    members: crowd(60, (number) => (number > 55 ? "break" : "focus")),
  });
  camp.wait(60_000);
  for (const number of [56, 57, 58, 59])
    expect(camp.life.seats.get(`m${number}`)).toBeLessThan(FIRESIDE_SPOTS);
});

test("a paused camp has nobody walking and never wakes", () => {
  const camp = openCamp({ members: crowd(1) });
  camp.change({ members: crowd(8) });
  expect(camp.walker(1).leg).not.toBeNull();
  camp.change({ isPaused: true, isStill: true });
  expect([...camp.life.walkers.values()].filter(({ leg }) => leg)).toEqual([]);
  expect(camp.life.wakesAt).toBeNull();
});

describe("adding a log", () => {
  const logOf = (number) => ({ id: `log${number}`, userId: `m${number}` });

  function watchedCamp(opening) {
    const burnt = [];
    const camp = openCamp(
      { members: crowd(8), ...opening },
      ({ earlier, life }) => {
        const { current } = life.ceremony;
        if (
          current?.phase === "burning" &&
          current !== earlier.ceremony.current
        )
          burnt.push(current.log.id);
      },
    );
    return { camp, burnt };
  }

  test("the fire grows only when the animal has carried the log to it, once", () => {
    const { camp, burnt } = watchedCamp();
    camp.change({ logs: [logOf(6)], fireLevel: 1 });
    expect([camp.walker(6).pose, camp.life.shownLevel, burnt]).toEqual([
      "carry",
      0,
      [],
    ]);
    camp.wait(5000);
    expect([Math.abs(camp.walker(6).x), camp.life.shownLevel]).toEqual([19, 1]);
    camp.change({ logs: [logOf(6)] });
    camp.wait(20_000);
    expect(burnt).toEqual(["log6"]);
    expect(camp.walker(6).isSettled).toBe(true);
  });

  test("a hidden member's log burns with no animal", () => {
    const { camp, burnt } = watchedCamp();
    camp.change({ logs: [logOf(99)], fireLevel: 1 });
    expect([camp.life.shownLevel, burnt]).toEqual([1, ["log99"]]);
  });

  test("a log still burns if its bearer leaves on the way", () => {
    const { camp, burnt } = watchedCamp();
    camp.change({ logs: [logOf(7)] });
    camp.change({ members: crowd(7) });
    expect(burnt).toEqual(["log7"]);
  });

  test("a burst of 200 is over within a minute, and yours isn't dropped", () => {
    const { camp, burnt } = watchedCamp({ members: crowd(200) });
    camp.change({
      logs: crowd(200).map((_, number) => logOf(number)),
      fireLevel: 3,
    });
    camp.wait(60_000);
    expect(burnt).toEqual(
      [0, 192, 193, 194, 195, 196, 197, 198, 199].map(
        (number) => `log${number}`,
      ),
    );
    expect(camp.life.ceremony.current).toBeNull();
  });

  test("logs from before opening, or from while paused, aren't played later", () => {
    const { camp, burnt } = watchedCamp({ logs: [logOf(1)] });
    camp.change({ logs: [logOf(1), logOf(2)], isPaused: true, isStill: true });
    camp.change({ isPaused: false, isStill: false });
    camp.wait(20_000);
    expect(burnt).toEqual([]);
  });
});

test("a member cheers in their spot, and then does what their state says", () => {
  const camp = openCamp({ members: crowd(2) });
  const me = member(0, "idle");
  camp.change({ members: [{ ...me, isCheering: true }, member(1)] });
  expect(camp.walker(0)).toMatchObject({ pose: "cheer", isSettled: true });
  expect(camp.walker(1).pose).not.toBe("cheer");
  camp.change({ members: [me, member(1)] });
  expect(camp.walker(0).pose).toBe("idle");
});

test("those who were here are seated at once, after a lost connection too", () => {
  const camp = openCamp({ members: crowd(1) });
  const members = crowd(12).map((each) => ({ ...each, wasHere: true }));
  const countSettled = () =>
    [...camp.life.walkers.values()].filter(({ isSettled }) => isSettled).length;
  camp.change({ members });
  expect(countSettled()).toBe(12);
  camp.change({ members: crowd(1) });
  camp.wait(500);
  camp.change({ members });
  expect(countSettled()).toBe(12);
});

describe("a trace", () => {
  test("lies where its member sat, whoever strolls, until they take it back", () => {
    const camp = openCamp({ members: crowd(4) });
    const pitch = camp.life.seats.get("m1");
    const others = [0, 2, 3, 4, 5].map((number) => member(number, "idle"));
    camp.change({ members: others, traces: [member(1)] });
    camp.wait(600_000);
    expect(camp.life.seats.get("m1")).toBe(pitch);
    expect(camp.walker(1)).toBeUndefined();
    camp.change({ members: crowd(6), traces: [] });
    camp.wait(30_000);
    expect(camp.walker(1)).toMatchObject({ ...SPOTS[pitch], isSettled: true });
  });

  test("gives up the first screen to the living", () => {
    const traces = crowd(40).slice(20);
    const camp = openCamp({ members: crowd(1), traces });
    camp.change({ members: crowd(12) });
    const spots = crowd(12).map(({ key }) => camp.life.seats.get(key));
    expect(Math.max(...spots)).toBe(11);
    expect(new Set(camp.life.seats.values()).size).toBe(32);
  });
});

describe("campmates at rest", () => {
  function speakersAmong(members, opening) {
    const speakers = new Set();
    openCamp({ members, ...opening }, ({ life }) => {
      const speaking = [...life.walkers].filter(([, { remark }]) => remark);
      expect(speaking.length).toBeLessThanOrEqual(1);
      speaking.forEach(([key]) => speakers.add(key));
    }).wait(600_000);
    return [...speakers].sort();
  }
  const twoAtRest = crowd(7, (number) =>
    [0, 6].includes(number) ? "idle" : "focus",
  );

  test("turn from the fire to each other", () => {
    const camp = openCamp({ members: crowd(9), isStill: true });
    expect(camp.walker(0).facing).toBe(1);
    camp.change({
      members: crowd(9, (number) => (number % 8 === 0 ? "idle" : "focus")),
    });
    expect([camp.walker(0).facing, camp.walker(8).facing]).toEqual([-1, 1]);
  });

  test("have a word in turn, and leave those at work alone", () => {
    expect(speakersAmong(twoAtRest)).toEqual(["m0", "m6"]);
    expect(speakersAmong(twoAtRest.slice(0, 6))).toEqual([]);
    expect(speakersAmong(twoAtRest, { isStill: true })).toEqual([]);
  });
});

describe("a log that lands", () => {
  const log = { id: "log", userId: "m1" };
  const states = ["focus", "idle", "break", "idle", "break", "idle"];
  const open = (scene) =>
    openCamp({ members: crowd(6, (number) => states[number]), ...scene });
  const resting = (camp) => [2, 3, 4, 5].map(camp.walker);
  const posesOf = (walkers) => [...new Set(walkers.map(({ pose }) => pose))];

  function land(camp, fireLevel) {
    camp.change({ logs: [log], footprints: [log], fireLevel });
    while (camp.life.ceremony.current.phase === "carried") camp.wait(50);
  }

  test("is watched by all who aren't working, who then go back to their rest", () => {
    const camp = open({ fireLevel: 2 });
    const before = resting(camp).map(({ pose, facing }) => [pose, facing]);
    land(camp, 2);
    expect(posesOf(resting(camp))).toEqual(["idle"]);
    for (const { x, facing } of resting(camp))
      expect(facing).toBe(-Math.sign(x));
    expect(["read", "write", "type"]).toContain(camp.walker(0).pose);
    camp.wait(4500);
    expect(resting(camp).map(({ pose }) => pose)).toEqual(
      before.map(([pose]) => pose),
    );
  });

  test.each([false, true])(
    "is cheered for a moment if it raises the fire (still: %s)",
    (isStill) => {
      const camp = open({ fireLevel: 1, isStill });
      land(camp, 2);
      expect(posesOf(resting(camp))).toEqual(["cheer"]);
      expect(camp.walker(0).pose).not.toBe("cheer");
      camp.wait(3100);
      expect(posesOf(resting(camp))).toEqual(["idle"]);
    },
  );

  test("takes the place of last night's tracks only as it lands", () => {
    const camp = open({ lastNight: [{ id: "old" }] });
    const laid = () => camp.life.tracks.map(({ footprint }) => footprint.id);
    camp.change({ logs: [log], footprints: [log], fireLevel: 1 });
    expect([laid(), camp.life.areTracksOld]).toEqual([["old"], true]);
    camp.wait(5000);
    expect([laid(), camp.life.areTracksOld]).toEqual([["log"], false]);
  });
});
