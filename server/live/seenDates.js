// The date on which a camp last saw each member working, which is all that is stored of a trace.
import { dateAt } from "../../rules/time/calendar.js";
import { chunksOf } from "../database/chunks.js";
import { loadAccounts } from "./loadAccounts.js";

/** The accounts that were seen working today in some camps, or have a check-in. */
export async function loadSeenAccounts({ db, people, now }, camps) {
  if (camps.length === 0) return [];
  const todays = new Map(
    camps.map(({ id, timeZone }) => [id, dateAt(now(), timeZone)]),
  );
  const members = await db
    .selectFrom("memberships")
    .select(["userId", "campId", "seenDate"])
    .where("campId", "in", [...todays.keys()])
    .execute();
  const ids = members
    .filter(
      ({ userId, campId, seenDate }) =>
        seenDate === todays.get(campId) || people.byId.get(userId)?.checkIn,
    )
    .map(({ userId }) => userId);
  const accounts = [];
  for (const chunk of chunksOf(ids))
    accounts.push(...(await loadAccounts(db, chunk)).values());
  return accounts;
}

/** Stores the dates in each room's `unsavedIds`. Every server tries, and only the first changes a row. */
export async function saveSeenDates({ write, rooms, people, now }) {
  for (const room of [...rooms.byCampId.values()]) {
    if (room.unsavedIds.size === 0) continue;
    const seenDate = dateAt(now(), room.camp.timeZone);
    const waiting = [...room.unsavedIds];
    const ids = waiting.filter(
      (id) => people.byId.get(id)?.seenDate === seenDate,
    );
    if (ids.length > 0) {
      await write((trx) =>
        trx
          .updateTable("memberships")
          .set({ seenDate })
          .where("campId", "=", room.camp.id)
          .where("userId", "in", ids)
          .where("status", "=", "active")
          .where("seenDate", "<", seenDate)
          .execute(),
      );
    }
    // If midnight came meanwhile, the next round stores the new date.
    if (seenDate === dateAt(now(), room.camp.timeZone))
      waiting.forEach((id) => room.unsavedIds.delete(id));
  }
}
