// Giving and reading invitations. Joining by one is in camps.js.
import { openInPhoneApp } from "../../device/links";
import { SERVER_ADDRESS } from "../../device/network";
import { shareText } from "../../device/shareText";
import {
  appLink,
  hostOf,
  invitationTo,
  inviteLink,
  isOtherServer,
} from "../../rules/camps/invitation";
import { callApi } from "../api/callApi";

export { CAN_OPEN_PHONE_APP } from "../../device/links";
export { HAS_SHARE_SHEET } from "../../device/shareText";

const server = SERVER_ADDRESS;

/** A camp's present `inviteCode` and its `link`, which a phone's demo lacks. On the server's machine, the link uses its `networkAddress`. */
export async function fetchInvitation(id) {
  const { inviteCode, networkAddress } = await callApi(
    "GET /camps/:id/invite-code",
    {
      params: { id },
    },
  );
  const link =
    server && inviteLink({ server: networkAddress ?? server, inviteCode });
  return { inviteCode, networkAddress, link };
}

/** The camp that a code invites to. */
export function lookUpInvite(code) {
  return callApi("GET /invites/:code", { params: { code } });
}

/** Why an invitation that names this server can't be used here, or null if it can. */
export function describeOtherServer(named) {
  if (!isOtherServer(named, server)) return null;
  const own = server ? `uses ${hostOf(server)}` : "has no server";
  return `This invitation is for ${hostOf(named) ?? "another server"}, and this app ${own}. Open its link in a browser to join there.`;
}

/** Opens the share sheet with an invitation, or throws words fit to show. */
export async function sendInvitation({ name, inviteCode, networkAddress }) {
  const text = invitationTo({
    name,
    inviteCode,
    server: networkAddress ?? server,
  });
  await shareText(text).catch(() => {
    throw new Error("The share sheet didn’t open. Copy the link instead.");
  });
}

export function handToPhoneApp(inviteCode) {
  openInPhoneApp(appLink({ server, inviteCode }, Date.now()));
}
