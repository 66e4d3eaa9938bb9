import { randomUUID } from "node:crypto";

import { PASSWORD, TOKYO } from "./api.js";
import { finishedSession } from "./sessions.js";

/** A well-formed [route, body] for a route's name, by a `caller`, about a `camp` and its member `target`. */
export function sampleRequest(name, { caller, camp, target, now }) {
  const credentials = { email: caller.email, password: PASSWORD };
  const profile = {
    displayName: "Fern",
    animal: "fox",
    bio: "Hi",
    goalMinutes: 60,
    appearMode: "always",
  };
  const settings = {
    name: "Glade",
    purpose: "Work",
    description: "Quiet",
    isPublic: true,
    memberCap: 200,
    timeZone: TOKYO,
  };
  const bodies = {
    "POST /auth/register": {
      email: `${randomUUID()}@example.com`,
      password: PASSWORD,
      profile,
      timeZone: TOKYO,
    },
    "POST /auth/login": credentials,
    "POST /auth/delete-account": credentials,
    "PATCH /me": { ...profile, timeZone: TOKYO },
    "POST /me/password": { currentPassword: PASSWORD, newPassword: PASSWORD },
    "POST /owner-rights": {
      store: "local",
      productId: "owner_1m",
      transactionId: randomUUID(),
    },
    "POST /camps": settings,
    "PATCH /camps/:id": settings,
    "POST /camps/join": { inviteCode: camp.inviteCode },
    "POST /camps/:id/join": { inviteCode: camp.inviteCode },
    "POST /camps/:id/ban": { userId: target.id },
    "POST /camps/:id/unban": { userId: target.id },
    "POST /firewood": { comment: "Done", timeZone: TOKYO, id: randomUUID() },
    "POST /me/sparks/told": { ids: [randomUUID()] },
    "POST /blocks": { userId: target.id },
    "POST /reports": {
      targetType: "profile",
      targetUserId: target.id,
      targetId: target.id,
      reason: "spam",
      note: "Ads",
    },
    "PUT /presence": {
      state: "focus",
      todayMinutes: 5,
      until: new Date(now).toISOString(),
      isLeaving: false,
    },
    "POST /sessions/sync": {
      sessions: [
        finishedSession(now, 25, { timeZone: TOKYO, plannedMinutes: 25 }),
      ],
      cursor: "",
    },
  };
  return [
    name
      .replace(":id", camp.id)
      .replace(":userId", target.id)
      .replace(":code", camp.inviteCode),
    bodies[name],
  ];
}
