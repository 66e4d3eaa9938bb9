import assert from "node:assert/strict";
import { test } from "node:test";

import { ROUTES } from "../../rules/api/routes.js";
import { sampleRequest } from "./support/sampleRequests.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();

// Each role makes its caller, given a camp and its owner.
const ROLES = {
  async stranger() {
    return { send: server.api.send, email: "nobody@example.com" };
  },
  async member({ camp }) {
    const member = await server.api.register();
    await member.join(camp);
    return member;
  },
  async otherOwner() {
    return (await server.api.campOf(1)).owner;
  },
  async lapsedOwner({ owner }) {
    await server.sql(
      `update owner_rights set expires_at = '2026-01-01' where user_id = '${owner.id}'`,
    );
    return owner;
  },
  async banned({ camp, owner }) {
    const member = await ROLES.member({ camp });
    await owner.ask(`POST /camps/${camp.id}/ban`, { userId: member.id });
    return member;
  },
  async suspended({ owner }) {
    await server.sql(
      `update users set is_suspended = 1 where id = '${owner.id}'`,
    );
    return owner;
  },
  async owner({ owner }) {
    return owner;
  },
};

// The outcomes, in the order of the roles above.
const OPEN = "ok ok ok ok ok ok ok";
const ANY_ACCOUNT = "signed_out ok ok ok ok ok ok";
const SIGNED_IN = "signed_out ok ok ok ok suspended ok";
const NOT_BANNED = "signed_out ok ok ok banned suspended ok";
const MEMBERS = "signed_out ok not_member ok banned suspended ok";
const OWNER =
  "signed_out not_owner not_owner owner_right_needed not_owner suspended ok";
const NO_SUCH_FOOTPRINT = SIGNED_IN.replaceAll("ok", "footprint_not_found");
const EXPECTED = {
  "GET /health": OPEN,
  "GET /server-info": OPEN,
  "POST /auth/register": OPEN,
  "POST /auth/login": "wrong_credentials ok ok ok ok suspended ok",
  "POST /auth/logout": ANY_ACCOUNT,
  "POST /auth/delete-account": "wrong_credentials ok ok ok ok ok ok",
  "GET /me": SIGNED_IN,
  "PATCH /me": SIGNED_IN,
  "DELETE /me": ANY_ACCOUNT,
  "POST /me/password": SIGNED_IN,
  "GET /accounts/:userId": SIGNED_IN,
  "GET /owner-rights": SIGNED_IN,
  "POST /owner-rights": SIGNED_IN,
  "GET /camps": "ok ok ok ok ok suspended ok",
  "POST /camps":
    "signed_out owner_right_needed ok owner_right_needed owner_right_needed suspended ok",
  "POST /camps/join": NOT_BANNED,
  "GET /camps/:id": NOT_BANNED,
  "PATCH /camps/:id": OWNER,
  "DELETE /camps/:id": OWNER,
  "GET /invites/:code": OPEN,
  "GET /camps/:id/invite-code": MEMBERS,
  "POST /camps/:id/invite-code": OWNER,
  "POST /camps/:id/join": NOT_BANNED,
  "POST /camps/:id/leave": SIGNED_IN,
  "GET /camps/:id/members":
    "signed_out not_owner not_owner ok not_owner suspended ok",
  "GET /camps/:id/members/:userId": MEMBERS,
  "POST /camps/:id/ban": OWNER,
  "POST /camps/:id/unban": OWNER,
  "POST /firewood":
    "signed_out daytime daytime daytime no_camp suspended daytime",
  "GET /camps/:id/footprints": MEMBERS,
  // The sample names no footprint. contract/sparks.js has who may spark one.
  "PUT /firewood/:id/spark": NO_SUCH_FOOTPRINT,
  "DELETE /firewood/:id/spark": NO_SUCH_FOOTPRINT,
  "GET /me/sparks": SIGNED_IN,
  "POST /me/sparks/told": SIGNED_IN,
  "GET /me/footprints": SIGNED_IN,
  "GET /blocks": SIGNED_IN,
  "POST /blocks": SIGNED_IN,
  "DELETE /blocks/:userId": SIGNED_IN,
  "POST /reports": SIGNED_IN,
  "PUT /presence": SIGNED_IN,
  "POST /sessions/sync": SIGNED_IN,
};

async function outcomeFor(name, makeCaller) {
  const {
    camp,
    owner,
    members: [target],
  } = await server.api.campOf(2);
  const caller = await makeCaller({ camp, owner });
  const { body } = await caller.send(
    ...sampleRequest(name, { caller, camp, target, now: server.clock.now() }),
  );
  const isSharing = name === "GET /camps/:id/invite-code" && !body.error;
  const secrets = [
    target.email,
    "$2b$",
    ...(caller === owner ? [] : [owner.email]),
    ...(caller === owner || isSharing ? [] : [camp.inviteCode]),
  ];
  for (const secret of secrets)
    assert.ok(!JSON.stringify(body).includes(secret));
  return body.error ?? "ok";
}

for (const name of Object.keys(ROUTES)) {
  test(`who may ${name}`, async () => {
    const outcomes = await Promise.all(
      Object.values(ROLES).map((makeCaller) => outcomeFor(name, makeCaller)),
    );
    assert.equal(outcomes.join(" "), EXPECTED[name]);
  });
}
