// What a camp's lit nights build. A meadow builds the same by the days on which its goal was met.

/** The solo meadow's name among places, beside the ids of camps. */
export const MEADOW = "meadow";

/** The steps in order, each with the `nights` that it takes. */
export const STEPS = [
  { id: "lanterns", nights: 1 },
  { id: "bunting", nights: 3 },
  { id: "bench", nights: 6 },
  { id: "vegetables", nights: 12 },
  { id: "jetty", nights: 20 },
  { id: "beehives", nights: 30 },
  { id: "waterwheel", nights: 60 },
  { id: "treehouse", nights: 100 },
  { id: "sailboat", nights: 200 },
  { id: "cabin", nights: 365 },
];

/** The logs from which the woodpile takes each larger size. */
export const WOODPILE_LOGS = [1, 3, 10, 30, 80, 200, 500, 1200];
/** The days of focus in one year from which the rock takes each deeper moss. */
export const MOSS_DAYS = [1, 7, 30, 90, 200];

const MOST_ARRIVALS_IN_TURN = 3;

/** How many of some `thresholds` a count has reached. */
export function stageOf(count, thresholds) {
  return thresholds.filter((threshold) => count >= threshold).length;
}

/** The steps that some nights have built. */
export function stepsBuiltBy(nights) {
  return STEPS.filter((step) => nights >= step.nights);
}

/**
 * The step to show arriving to someone who last saw the place at `seenNights`,
 * or null. They come in turn, but of a great many only the newest.
 */
export function nextArrival(nights, seenNights) {
  const unseen = stepsBuiltBy(nights).filter(
    (step) => step.nights > seenNights,
  );
  return unseen.at(unseen.length > MOST_ARRIVALS_IN_TURN ? -1 : 0) ?? null;
}

/** A camp's counts once a log is added on one of its dates. Nothing ever lowers them. */
export function withLogCounted(
  { litNights = 0, totalLogs = 0, lastLitDate = "" },
  campDate,
  isNewNight = campDate > lastLitDate,
) {
  return {
    litNights: litNights + Number(isNewNight),
    totalLogs: totalLogs + 1,
    lastLitDate: campDate > lastLitDate ? campDate : lastLitDate,
  };
}
