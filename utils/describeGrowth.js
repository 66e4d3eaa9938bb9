import { formatCount } from "./format";

/** Each step's `name`, and the `news` of its arrival. */
export const STEP_WORDS = {
  lanterns: { name: "Lanterns", news: "Lanterns now light the bridge" },
  bunting: { name: "Bunting", news: "The bunting is up" },
  bench: { name: "A bench", news: "There’s a bench by the stream" },
  vegetables: { name: "A vegetable patch", news: "A vegetable patch is dug" },
  jetty: { name: "A jetty", news: "The canoe has a jetty" },
  beehives: { name: "Beehives", news: "Bees have moved in" },
  waterwheel: { name: "A water wheel", news: "A water wheel is turning" },
  treehouse: { name: "A treehouse", news: "The treehouse is finished" },
  sailboat: { name: "A sailing boat", news: "A boat has set sail" },
  cabin: { name: "A cabin", news: "The cabin is built" },
};

/** "3 lit nights" in a camp, or "3 goal days" in the meadow, with any word such as "more" between. */
export function describeNights(count, isInCamp, between = "") {
  const noun = isInCamp ? "lit night" : "goal day";
  return formatCount(count, `${between} ${noun}`.trim());
}
