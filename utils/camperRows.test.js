import { findCampers, rowsInOrder, withNewcomers } from "./camperRows";

const camper = (displayName, state = "focus") => ({
  userId: displayName,
  displayName,
  state,
});
const [ash, bea, cy] = [camper("Ash"), camper("Bea"), camper("Cy")];

test("a list opens with you, then by activity and name", () => {
  const me = { ...camper("Zed", "idle"), isMe: true };
  const campers = [camper("Al", "gone"), camper("Bo", "break"), cy, me, ash];
  expect(withNewcomers([], campers)).toEqual(["Zed", "Ash", "Cy", "Bo", "Al"]);
});

test("rows keep their places through breaks, arrivals and departures", () => {
  const order = withNewcomers([], [ash, bea, cy]);
  const later = [camper("Aa"), camper("Ash", "break"), cy];
  expect(rowsInOrder(withNewcomers(order, later), later)).toEqual([
    later[1],
    { userId: "Bea", isVacant: true },
    cy,
    later[0],
  ]);
  expect(rowsInOrder(order, [ash])).toEqual([ash]);
});

test.each([
  ["zoe", "Zoë Ünal"],
  [" UNAL  zo", "Zoë Ünal"],
  ["лиса", "Лиса"],
  ["ﾓﾐｼﾞ", "もみじ"],
  ["(", "a (b)"],
])("%s finds %s", (typed, name) => {
  const campers = ["Zoë Ünal", "Лиса", "もみじ", "a (b)"].map((each) =>
    camper(each),
  );
  expect(findCampers(campers, typed)).toEqual([camper(name)]);
});
