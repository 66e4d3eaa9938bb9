// The socket's messages, worked out from what a member saw last and sees now.
import isEqual from "fast-deep-equal";

import { accountChange } from "../../rules/account/account.js";
import { PROFILE_FIELD_NAMES } from "../../rules/account/profile.js";
import { cursorAt } from "../../rules/sessions/sessionSync.js";
import { memberCard } from "./activityRoutes.js";
import { sparksSentTo, untoldSparks, withOwnSpark } from "./sparkRoutes.js";
import {
  findCamp,
  fireOf,
  membersOf,
  names,
  visibleFootprints,
} from "./tables.js";
import { tracesOf } from "./traces.js";

/** What a member sees now. */
export function lookAround({ tables, account, now }) {
  const camp = findCamp(tables, account.campId);
  const campmates = (camp ? membersOf(tables, camp) : []).filter(
    ({ id }) => !names(account.blocks, id),
  );
  return {
    campId: account.campId,
    fire: camp ? fireOf(tables, camp, now) : null,
    members: campmates
      .map((member) => ({
        ...memberCard(member, camp.id, now),
        checkIn: member.checkIn,
      }))
      .filter(({ state }) => state),
    traces: tracesOf(campmates, camp, now),
    footprints: camp ? visibleFootprints({ tables, account }, camp) : [],
    sparkIds: sparksSentTo({ tables, account }).map(({ id }) => id),
    untoldSparks: untoldSparks({ tables, account }),
    sparkedIds: tables.footprints
      .filter((footprint) => withOwnSpark(footprint, account).isSparked)
      .map(({ id }) => id),
    lastId: tables.lastId,
    sessionVersion: account.sessionVersion,
    // By the reason that a change in each is announced with.
    watched: {
      profile_edited: PROFILE_FIELD_NAMES.map((name) => account[name]),
      owner_right_changed: account.right,
      blocks_changed: [...account.blocks],
      camp_edited: camp && { ...camp, bans: null },
    },
  };
}

function reasonForMove({ tables, account }, lastCampId) {
  if (account.campId) return "joined";
  const camp = findCamp(tables, lastCampId);
  if (!camp) return "camp_closed";
  return names(camp.bans, account.id) ? "banned" : "left";
}

function accountChanges(viewer, last, view) {
  if (last.campId !== view.campId) {
    const reason = reasonForMove(viewer, last.campId);
    return [accountChange(reason, view.campId ?? last.campId)];
  }
  return Object.keys(view.watched)
    .filter((reason) => !isEqual(last.watched[reason], view.watched[reason]))
    .map((reason) =>
      accountChange(reason, reason === "camp_edited" ? view.campId : null),
    );
}

function presenceChanges(last, view) {
  // Phones count the minutes on by themselves.
  const asCheckedIn = (member) => ({ ...member, todayMinutes: null });
  const members = view.members.filter((member) =>
    last.members.every(
      (was) => !isEqual(asCheckedIn(was), asCheckedIn(member)),
    ),
  );
  const traces = view.traces.filter((trace) =>
    last.traces.every((was) => !isEqual(was, trace)),
  );
  const gone = [
    ...last.members,
    ...last.traces.filter(({ userId }) => !names(view.traces, userId)),
  ]
    .map(({ userId }) => userId)
    .filter((userId) => !names(view.members, userId));
  const hasNews = members.length + gone.length + traces.length > 0;
  return hasNews ? [{ members, gone, traces }] : [];
}

function fireChanges(last, view) {
  const added = view.footprints.filter((log) => !last.footprints.includes(log));
  const isListStale =
    view.footprints.length !== last.footprints.length + added.length ||
    added.length > 1 ||
    // Footprints that come back with an unban aren't new logs.
    (added.length > 0 && view.lastId === last.lastId);
  const fire = { campId: view.campId, ...view.fire };
  if (isListStale) return [{ ...fire, isListStale }];
  if (added.length > 0) return [{ ...fire, footprint: added[0] }];
  return !isEqual(last.fire, view.fire) ? [fire] : [];
}

function sessionChanges({ account }, last, { sessionVersion }) {
  const hasSynced = last && sessionVersion > last.sessionVersion;
  return hasSynced ? [{ cursor: cursorAt(account.id, sessionVersion) }] : [];
}

function sparkMessages(last, view) {
  if (!last) return [];
  const isNew = ({ id }) => !last.sparkIds.includes(id);
  const older = view.untoldSparks.filter((spark) => !isNew(spark));
  return [
    ...view.untoldSparks.filter(isNew).map((spark) => ["spark:new", { spark }]),
    ...(isEqual(older, last.untoldSparks) ? [] : [["sparks:changed", {}]]),
  ];
}

function ownSparkChanges(last, view) {
  if (!last) return [];
  const onlyIn = (one, other, isSparked) =>
    one.sparkedIds
      .filter((id) => !other.sparkedIds.includes(id))
      .map((footprintId) => ({ footprintId, isSparked }));
  return [...onlyIn(view, last, true), ...onlyIn(last, view, false)];
}

/** Each [event, message] that takes a socket from its `last` view, if any, to the present `view`. */
export function messagesBetween(viewer, last, view) {
  const as = (event, messages) => messages.map((message) => [event, message]);
  const changes = last ? accountChanges(viewer, last, view) : [];
  const startsAfresh =
    last?.campId !== view.campId ||
    changes.some(({ reason }) => reason === "blocks_changed");
  return [
    ...as("account:changed", changes),
    ...as("sessions:changed", sessionChanges(viewer, last, view)),
    ...sparkMessages(last, view),
    ...as("spark:own", ownSparkChanges(last, view)),
    ...(startsAfresh
      ? as("presence:list", [{ ...view, isFull: true }])
      : [
          ...as("presence:list", presenceChanges(last, view)),
          ...as("fire:level", fireChanges(last, view)),
        ]),
  ];
}
