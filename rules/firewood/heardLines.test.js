import fc from "fast-check";

import { unheardLines, withHeard } from "./heardLines.js";

const NOTHING = { since: "", ids: [] };
const lineAt = (id, minute, userId = "wren") => ({
  id: `line ${id}`,
  userId,
  createdAt: new Date(minute * 60_000).toISOString(),
});

test("a line waits until it is heard and never after, in whatever order lines come and are heard", () => {
  const turn = fc.record({
    minutes: fc.nat(1),
    hears: fc.option(fc.nat(), { freq: 2 }),
    isMine: fc.boolean(),
    isKnown: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(turn, { maxLength: 40, size: "max" }), (turns) => {
      let [heard, footprints, waiting, minute] = [NOTHING, [], [], 0];
      turns.forEach(({ minutes, hears, isMine, isKnown }, id) => {
        minute += minutes;
        const line = lineAt(id, minute, isMine ? "me" : "wren");
        footprints = [line, ...footprints];
        if (!isMine) waiting = [...waiting, line];
        if (hears !== null && waiting.length > 0) {
          const [told] = waiting.splice(hears % waiting.length, 1);
          heard = withHeard(
            heard,
            [told.id],
            isKnown ? footprints : null,
            "me",
          );
        }
        expect(unheardLines(footprints, heard, "me")).toEqual(waiting);
      });
    }),
    { seed: 3, numRuns: 100 },
  );
});

test("a night of 200 lines leaves one id stored", () => {
  const footprints = Array.from({ length: 200 }, (_, age) =>
    lineAt(age, 200 - age),
  );
  const ids = footprints.map(({ id }) => id);
  expect(withHeard(NOTHING, ids, footprints, "me").ids).toEqual(["line 0"]);
});
