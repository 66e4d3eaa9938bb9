import { TENT_CLOTHS, TREE_KINDS } from "../../constants/campLook";
import { campLookOf, campSeedOf } from "./campSeed";

const lookOf = (campId) => campLookOf(campSeedOf(campId));

test("the solo meadow has the look of the stills", () => {
  expect(lookOf(undefined)).toEqual({ cloth: 0, trees: TREE_KINDS[0] });
});

test("camps whose ids differ by a little have every tent among every kind of tree", () => {
  const looks = Array.from({ length: 300 }, (_, number) =>
    JSON.stringify(lookOf(`camp-${number}`)),
  );
  expect(new Set(looks).size).toBe(TENT_CLOTHS.length * TREE_KINDS.length);
});
