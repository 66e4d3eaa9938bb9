// What the fire has to tell a member, one thing at a time.

const MOST_NAMES = 3;
// Up to five lines all rise. Of more, three do, and the list has the rest.
const LINES_BEFORE_LIST = 3;
const FEWEST_LEFT_TO_LIST = 3;

function whoOf(sparks) {
  const names = sparks.map(({ displayName }) => displayName);
  const said =
    names.length > MOST_NAMES
      ? [...names.slice(0, MOST_NAMES), "others"]
      : names;
  return [said.slice(0, -1).join(", "), said.at(-1)]
    .filter(Boolean)
    .join(" and ");
}

function newsOfSparks(waiting) {
  const { footprintId, comment, isLive } = waiting[0];
  const sparks = waiting.filter((spark) => spark.footprintId === footprintId);
  return {
    kind: "sparks",
    ids: sparks.map(({ id }) => id),
    members: sparks.slice(0, MOST_NAMES),
    heading: `“${comment}”`,
    words:
      isLive && sparks.length === 1
        ? `${whoOf(sparks)} sent you a spark`
        : `${whoOf(sparks)} warmed their paws at your log`,
  };
}

/**
 * The next thing to tell, or null: `{ kind, ids, members, heading, words }`. Sparks
 * come before `lines`, both oldest first. `risen` lines have been told in a row.
 */
export function nextNews({ sparks, lines, risen, lastNightDate }) {
  if (sparks.length > 0) return newsOfSparks(sparks);
  if (lines.length === 0) return null;
  const isOld = ({ campDate }) => campDate === lastNightDate;
  if (risen >= LINES_BEFORE_LIST && lines.length >= FEWEST_LEFT_TO_LIST)
    return {
      kind: "list",
      ids: lines.map(({ id }) => id),
      members: lines.slice(0, MOST_NAMES),
      heading: `${lines.length} more lines`,
      words: "Read them by the fire",
      date: lines.every(isOld) ? lastNightDate : undefined,
    };
  const [line] = lines;
  return {
    kind: "line",
    ids: [line.id],
    members: [line],
    heading: line.displayName,
    aside: isOld(line) ? "last night" : "earlier",
    words: line.comment,
  };
}
