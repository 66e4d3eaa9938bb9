import { crowd, openCamp } from "../../test/support/campLife";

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
