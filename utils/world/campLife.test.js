import {
  crowd,
  member,
  newLegs,
  openCamp,
  STATES,
} from "../../test/support/campLife";
import { FIRESIDE_SPOTS } from "./spots";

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

test("a member cheers in their spot, and then does what their state says", () => {
  const camp = openCamp({ members: crowd(2) });
  const me = member(0, "idle");
  camp.change({ members: [{ ...me, isCheering: true }, member(1)] });
  expect(camp.walker(0)).toMatchObject({ pose: "cheer", isSettled: true });
  expect(camp.walker(1).pose).not.toBe("cheer");
  camp.change({ members: [me, member(1)] });
  expect(camp.walker(0).pose).toBe("idle");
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
