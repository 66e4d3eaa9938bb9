// What the server sends. Anything that these schemas don't name is left out.
import * as v from "valibot";

import { ACCOUNT_CHANGE_REASONS } from "../account/account.js";
import { CARD_FIELDS, PROFILE_FIELDS } from "../account/profile.js";
import { mapFields } from "../input/fieldTables.js";
import { PRESENCE_STATES } from "../presence/presence.js";
import { SESSION_FIELDS } from "../sessions/sessionFields.js";

const text = v.string();
const textOrNull = v.nullable(text);
const number = v.number();
const flag = v.boolean();

// A field that promises no `reply` is optional, as an older server doesn't send it.
function replyEntries(fields) {
  return mapFields(
    fields,
    ({ reply, schema, isTime }) => reply ?? v.nullish(isTime ? text : schema),
  );
}

const card = replyEntries(CARD_FIELDS);
const namedMember = {
  userId: text,
  displayName: text,
  animal: text,
  scarf: card.scarf,
};
const presence = { state: v.picklist(PRESENCE_STATES), todayMinutes: number };
const fire = {
  fireLevel: number,
  fireDate: text,
  logCount: number,
  memberCount: number,
  litNights: v.optional(number),
  totalLogs: v.optional(number),
};
export const FIRE_FIELD_NAMES = Object.keys(fire);

const Profile = v.object({
  id: text,
  ...replyEntries(PROFILE_FIELDS),
  createdAt: text,
});
const editedAt = v.optional(v.record(text, text));
const pastGoals = v.array(v.object({ until: text, goalMinutes: number }));
const OwnerRight = v.nullable(
  v.object({ userId: text, productId: text, expiresAt: text, status: text }),
);
const Camp = v.object({
  id: text,
  name: text,
  purpose: text,
  description: text,
  ownerId: textOrNull,
  isPublic: flag,
  memberCap: number,
  timeZone: text,
  ...fire,
  workingCount: v.optional(number),
  inviteCode: v.optional(text),
  isHidden: v.optional(flag),
});
const Footprint = v.object({
  id: text,
  campId: text,
  ...namedMember,
  date: text,
  campDate: text,
  comment: text,
  minutesThatDay: number,
  goalMinutes: number,
  createdAt: text,
});
const SeenFootprint = v.object({
  ...Footprint.entries,
  isSparked: v.optional(flag),
});
const OwnFootprint = v.object({
  ...Footprint.entries,
  campName: text,
  sparks: v.array(v.object(namedMember)),
});
const Spark = v.object({
  id: text,
  ...namedMember,
  footprintId: text,
  campId: text,
  date: text,
  comment: text,
  createdAt: text,
});
const Membership = v.object({ ...namedMember, status: text, joinedAt: text });
const Session = v.object({
  ...replyEntries(SESSION_FIELDS),
  startedAt: text,
  endedAt: textOrNull,
  state: text,
  clockTime: v.optional(text),
  events: v.array(
    v.object({ id: text, sessionId: text, kind: text, at: text }),
  ),
});

export const REPLIES = {
  nothing: v.object({}),
  health: v.object({ status: text }),
  serverInfo: v.object({
    acceptsLocalReceipts: flag,
    operatorContact: textOrNull,
    operatorCommand: v.optional(text),
  }),
  signedIn: v.object({ token: text, profile: Profile, pastGoals }),
  profile: v.object({ profile: Profile }),
  changedProfile: v.object({ profile: Profile, pastGoals, editedAt }),
  me: v.object({
    profile: Profile,
    pastGoals,
    editedAt,
    email: text,
    timeZone: text,
    camp: v.nullable(Camp),
    ownerRight: OwnerRight,
    ownedCamps: v.array(Camp),
    lastLogDate: textOrNull,
    lastFootprint: v.nullable(Footprint),
  }),
  existence: v.object({ exists: flag }),
  ownerRight: v.object({ ownerRight: OwnerRight }),
  camp: v.object({ camp: v.nullable(Camp) }),
  camps: v.object({ camps: v.array(Camp), nextCursor: textOrNull }),
  inviteCode: v.object({ inviteCode: text, networkAddress: v.optional(text) }),
  invite: v.object({
    camp: v.object({ name: text, purpose: text, memberCount: number }),
    campId: text,
    isFull: flag,
  }),
  members: v.object({
    members: v.array(Membership),
    banned: v.array(Membership),
  }),
  member: v.object({
    member: v.object({
      userId: text,
      ...card,
      state: v.nullable(presence.state),
      todayMinutes: v.nullable(number),
    }),
  }),
  firewood: v.object({ footprint: Footprint, ...fire }),
  footprints: v.object({
    date: text,
    ...fire,
    footprints: v.array(SeenFootprint),
    earlierDate: textOrNull,
    laterDate: textOrNull,
    myDates: v.array(text),
    lastNight: v.optional(
      v.object({
        date: text,
        wasLit: flag,
        footprints: v.array(SeenFootprint),
      }),
    ),
  }),
  ownFootprints: v.object({
    footprints: v.array(OwnFootprint),
    nextCursor: textOrNull,
  }),
  sparks: v.object({ sparks: v.array(Spark) }),
  blocks: v.object({
    blocks: v.array(
      v.object({
        ...namedMember,
        blockerId: text,
        blockedId: text,
        createdAt: text,
      }),
    ),
  }),
  report: v.object({ report: v.object({ id: text, createdAt: text }) }),
  sync: v.object({
    sessions: v.array(Session),
    cursor: text,
    rejected: v.array(v.object({ id: textOrNull, error: text, message: text })),
    hasMore: flag,
    remaining: number,
    hasLostSessions: v.optional(flag),
  }),
};

export const SOCKET_MESSAGES = {
  "connection:marks": v.record(text, v.nullable(v.union([text, number]))),
  "presence:list": v.partial(
    v.object({
      isFull: flag,
      campId: textOrNull,
      fire: v.nullable(v.object(fire)),
      members: v.array(
        v.object({
          userId: text,
          ...presence,
          ...v.partial(v.object(card)).entries,
        }),
      ),
      gone: v.array(text),
      traces: v.array(
        v.object({ userId: text, ...v.partial(v.object(card)).entries }),
      ),
    }),
  ),
  "fire:level": v.object({
    campId: text,
    ...fire,
    footprint: v.optional(Footprint),
    isListStale: v.optional(flag),
  }),
  "spark:new": v.object({ spark: Spark }),
  "spark:own": v.object({ footprintId: text, isSparked: flag }),
  "sparks:changed": v.object({}),
  "sessions:changed": v.object({ cursor: text }),
  "account:changed": v.object({
    reason: v.picklist(ACCOUNT_CHANGE_REASONS),
    message: text,
    campId: textOrNull,
  }),
};
