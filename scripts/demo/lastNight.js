import { addDays, dateAt } from "../../rules/time/calendar.js";
import { DAY, MINUTE, toIsoTime } from "../../rules/time/units.js";
import { newId } from "../../server/newId.js";
import { LAST_NIGHTS_COMMENTS } from "./cast.js";
import { noonZone } from "./sampleMember.js";

function footprintOf(camp, { id, displayName, animal, goalMinutes }, index) {
  const comments = LAST_NIGHTS_COMMENTS;
  return {
    id: newId(),
    campId: camp.id,
    userId: id,
    date: addDays(dateAt(Date.now(), noonZone()), -1),
    campDate: addDays(camp.fireDate, -1),
    displayName,
    animal,
    comment: comments[index % comments.length],
    minutesThatDay: goalMinutes + 7 * index,
    goalMinutes,
    createdAt: toIsoTime(Date.now() - DAY + index * MINUTE),
  };
}

/** Gives the first `count` of a camp's members a footprint of yesterday, which no route can. The owner sparks the others'. */
export async function addLastNight(db, camp, members, count) {
  const footprints = members
    .slice(0, count)
    .map(({ profile }, index) => footprintOf(camp, profile, index));
  await db.insertInto("firewood").values(footprints).execute();
  await db
    .insertInto("fires")
    .values({
      campId: camp.id,
      date: footprints[0].campDate,
      logCount: count,
      memberCount: members.length,
    })
    .execute();
  for (const footprint of footprints.slice(1))
    await members[0].spark(footprint);
}
