import {
  describeInvite,
  requireMayShare,
} from "../../rules/camps/invitation.js";
import { findCampByCode } from "./camps.js";
import { weighGuess } from "./codeGuesses.js";
import { findStanding } from "./memberRoutes.js";

async function readInviteCode(call) {
  const standing = await findStanding(call);
  requireMayShare(standing);
  return { inviteCode: standing.camp.inviteCode };
}

async function readInvite(call) {
  const { code } = call.params;
  const camp = await findCampByCode(call.db, code);
  await weighGuess(call, { code, isRight: Boolean(camp) });
  return describeInvite(camp);
}

export const inviteRoutes = {
  "GET /camps/:id/invite-code": readInviteCode,
  "GET /invites/:code": readInvite,
};
