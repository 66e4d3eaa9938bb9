import fc from "fast-check";

import { streamAt } from "../../constants/meadow";
import {
  crowd,
  member,
  newLegs,
  openCamp,
  STATES,
} from "../../test/support/campLife";
import { MY_SPOTS, OBSTACLES, SPOTS } from "./spots";
import { MOST_MOUNTED, viewAround, walkersInView } from "./view";

const RUNS = { seed: 7, numRuns: 20 };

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
