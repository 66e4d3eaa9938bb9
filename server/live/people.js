import { FRESH_FOR, isHeld } from "../../rules/presence.js";

const NO_ONE = new Set();

/**
 * Everyone who has a socket here, or a report on any server. A person's
 * `account`, `card`, `blockedIds` and `room` are filled in by refreshPeople.
 */
export function createPeople({ rooms, scene, now, onHoldChanged }) {
  const byId = new Map();

  function meet(id) {
    if (!byId.has(id)) {
      byId.set(id, {
        id,
        sockets: new Set(),
        report: null,
        account: null,
        card: null,
        blockedIds: NO_ONE,
        room: null,
      });
    }
    return byId.get(id);
  }

  function setReport(person, report) {
    if ([person.report, report].some((one) => one && isHeld(one)))
      onHoldChanged(person.id);
    person.report = report;
    scene.update(person);
  }

  function forget(person) {
    setReport(person, null);
    rooms.leave(person);
    byId.delete(person.id);
  }

  function expireReports() {
    const at = now();
    for (const person of byId.values()) {
      const { report, sockets } = person;
      if (report?.expiresAt > at) continue;
      // A report to leave is kept a while, to outrank older ones from other servers.
      if (report && report.reportedAt + FRESH_FOR > at) scene.hide(person);
      else if (sockets.size === 0) forget(person);
      else if (report) setReport(person, null);
    }
  }

  return { byId, meet, setReport, forget, expireReports };
}
