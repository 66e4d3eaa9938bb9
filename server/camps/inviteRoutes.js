import {
  describeInvite,
  requireMayShare,
} from "../../rules/camps/invitation.js";
import { findNetworkAddress } from "../addresses.js";
import { isFromThisMachine } from "../rights/freeRights.js";
import { findCampByCode } from "./camps.js";
import { weighGuess } from "./codeGuesses.js";
import { findStanding } from "./standing.js";

async function readInviteCode(call) {
  const standing = await findStanding(call);
  requireMayShare(standing);
  const { raw } = call.request;
  return {
    inviteCode: standing.camp.inviteCode,
    // Everyone else already has an address that works away from this machine.
    networkAddress: isFromThisMachine(raw)
      ? findNetworkAddress(call.settings, raw.socket.localPort)
      : undefined,
  };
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
