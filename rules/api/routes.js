// Every route of the API. A route needs a signed-in, unsuspended account unless
// its `access` is "open" (no token is read), "optional" or "evenSuspended".
import * as v from "valibot";

import {
  CredentialsSchema,
  PasswordChangeSchema,
  RegistrationSchema,
} from "../account/account.js";
import { ReceiptSchema } from "../account/ownerRight.js";
import { ProfileChangeSchema } from "../account/profileChange.js";
import {
  CampChangeSchema,
  InviteSchema,
  JoinSchema,
  NewCampSchema,
  TypedCodeSchema,
} from "../camps/camp.js";
import { SearchSchema } from "../camps/campSearch.js";
import { FirewoodSchema, FootprintsQuerySchema } from "../firewood/firewood.js";
import {
  OwnFootprintsQuerySchema,
  ToldSparksSchema,
} from "../firewood/sparks.js";
import { IdSchema } from "../input/fields.js";
import { PresenceSchema } from "../presence/presence.js";
import { ReportSchema } from "../safety/reports.js";
import { MemberChoiceSchema } from "../safety/targets.js";
import { SYNC_LIMITS, SyncSchema } from "../sessions/sessionSync.js";
import { MOST_PROFILE_BYTES } from "./limits.js";
import { REPLIES } from "./replies.js";

export const PathSchema = v.partial(
  v.object({ id: IdSchema, userId: IdSchema, code: TypedCodeSchema }),
);

export const ROUTES = {
  "GET /health": { access: "open", reply: REPLIES.health },
  "GET /server-info": { access: "open", reply: REPLIES.serverInfo },
  "POST /auth/register": {
    access: "open",
    body: RegistrationSchema,
    reply: REPLIES.signedIn,
  },
  "POST /auth/login": {
    access: "open",
    body: CredentialsSchema,
    reply: REPLIES.signedIn,
  },
  "POST /auth/logout": { access: "evenSuspended", reply: REPLIES.nothing },
  "POST /auth/delete-account": {
    access: "open",
    body: CredentialsSchema,
    reply: REPLIES.nothing,
  },
  "GET /me": { reply: REPLIES.me },
  "PATCH /me": {
    body: ProfileChangeSchema,
    mostBytes: MOST_PROFILE_BYTES,
    reply: REPLIES.changedProfile,
  },
  "DELETE /me": { access: "evenSuspended", reply: REPLIES.profile },
  "POST /me/password": { body: PasswordChangeSchema, reply: REPLIES.nothing },
  "GET /accounts/:userId": { reply: REPLIES.existence },
  "GET /owner-rights": { reply: REPLIES.ownerRight },
  "POST /owner-rights": { body: ReceiptSchema, reply: REPLIES.ownerRight },
  "GET /camps": {
    access: "optional",
    query: SearchSchema,
    reply: REPLIES.camps,
  },
  "POST /camps": { body: NewCampSchema, reply: REPLIES.camp },
  "POST /camps/join": { body: InviteSchema, reply: REPLIES.camp },
  "GET /camps/:id": { reply: REPLIES.camp },
  "PATCH /camps/:id": { body: CampChangeSchema, reply: REPLIES.camp },
  "DELETE /camps/:id": { reply: REPLIES.camp },
  "GET /camps/:id/invite-code": { reply: REPLIES.inviteCode },
  "POST /camps/:id/invite-code": { reply: REPLIES.camp },
  "POST /camps/:id/join": { body: JoinSchema, reply: REPLIES.camp },
  "POST /camps/:id/leave": { reply: REPLIES.camp },
  "GET /camps/:id/members": { reply: REPLIES.members },
  "GET /camps/:id/members/:userId": { reply: REPLIES.member },
  "POST /camps/:id/ban": { body: MemberChoiceSchema, reply: REPLIES.camp },
  "POST /camps/:id/unban": { body: MemberChoiceSchema, reply: REPLIES.camp },
  "GET /invites/:code": { access: "open", reply: REPLIES.invite },
  "POST /firewood": { body: FirewoodSchema, reply: REPLIES.firewood },
  "GET /camps/:id/footprints": {
    query: FootprintsQuerySchema,
    reply: REPLIES.footprints,
  },
  "PUT /firewood/:id/spark": { reply: REPLIES.nothing },
  "DELETE /firewood/:id/spark": { reply: REPLIES.nothing },
  "GET /me/sparks": { reply: REPLIES.sparks },
  "POST /me/sparks/told": { body: ToldSparksSchema, reply: REPLIES.nothing },
  "GET /me/footprints": {
    query: OwnFootprintsQuerySchema,
    reply: REPLIES.ownFootprints,
  },
  "GET /blocks": { reply: REPLIES.blocks },
  "POST /blocks": { body: MemberChoiceSchema, reply: REPLIES.blocks },
  "DELETE /blocks/:userId": { reply: REPLIES.blocks },
  "POST /reports": { body: ReportSchema, reply: REPLIES.report },
  "PUT /presence": { body: PresenceSchema, reply: REPLIES.nothing },
  "POST /sessions/sync": {
    body: SyncSchema,
    mostBytes: SYNC_LIMITS.bytes,
    reply: REPLIES.sync,
  },
};
