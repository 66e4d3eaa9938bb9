export const HIGHEST_FIRE_LEVEL = 3;
const SHARE_OF_MEMBERS = { 1: 0, 2: 0.25, 3: 0.5 };

function logsNeeded(level, memberCount) {
  return Math.max(1, Math.ceil(memberCount * SHARE_OF_MEMBERS[level]));
}

/** The fire's level, 0–3. `logCount` is how many current members added a log today. */
export function fireLevelOf({ logCount, memberCount }) {
  const reached = (level) => logCount >= logsNeeded(level, memberCount);
  return [3, 2, 1].find(reached) ?? 0;
}

/** How many more logs raise the fire, and to what: { logs, level }, or null at its highest. */
export function nextFireStep({ logCount, memberCount }) {
  const level = fireLevelOf({ logCount, memberCount });
  if (level === HIGHEST_FIRE_LEVEL) return null;
  const needed = logsNeeded(level + 1, memberCount);
  return {
    logs: needed - logCount,
    level: fireLevelOf({ logCount: needed, memberCount }),
  };
}

/** What the scene shows of yesterday. A fire that only leavers fed has no level, but it burned. */
export function describeLastNight({ date, fireLevel, footprints }) {
  return { date, wasLit: fireLevel > 0 || footprints.length > 0, footprints };
}
