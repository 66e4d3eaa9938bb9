// An invitation is the link /join/<invite code>, and all that travels with it.
import { Refusal } from "../api/refusals.js";
import { MINUTE } from "../time/units.js";
import { formatInviteCode, readCode, requireMember } from "./camp.js";

/** The `scheme` of app.json. */
export const APP_SCHEME = "focuscamp";

const LOOPBACK = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;
const LINK = /^[a-z]+:\/(?:\/[^/?#]+)?\/join\/([^/?#]{0,64})/i;
const SERVERS_IN_TEXT = /https?:\/\/[^\s/]+(?=\/join\/)/gi;
const LONGEST_HAND_OVER = 5 * MINUTE;

/** Refuses unless this member may be given the camp's code. An owner needs no active right. */
export function requireMayShare({ camp, userId, status }) {
  if (camp?.ownerId !== userId) {
    requireMember({ camp, status });
    if (!camp.isPublic) {
      throw new Refusal("not_owner", {
        message: "Only its owner can share a private camp",
      });
    }
  }
  if (camp.isHidden) throw new Refusal("camp_hidden");
}

/** Whether `requireMayShare` lets this member through. */
export function mayShare(standing) {
  try {
    requireMayShare(standing);
    return true;
  } catch {
    return false;
  }
}

/** What anyone with a camp's code may know of it. */
export function describeInvite(camp) {
  if (!camp || camp.isHidden)
    throw new Refusal("unknown_invite_code", { field: "inviteCode" });
  const { id, name, purpose, memberCount, memberCap } = camp;
  return {
    camp: { name, purpose, memberCount },
    campId: id,
    isFull: memberCount >= memberCap,
  };
}

/** The link that opens an invitation in the web app of a `server`. */
export function inviteLink({ server, inviteCode }) {
  return `${server}/join/${inviteCode}`;
}

/** The link that hands an invitation from a browser to the phone app. */
export function appLink({ server, inviteCode }, now) {
  return `${APP_SCHEME}://join/${inviteCode}?${new URLSearchParams({ server, at: now })}`;
}

/** The message for the share sheet. Without a `server` it has no link. */
export function invitationTo({ name, inviteCode, server }) {
  const words = `Join ${name} in Focus Camp with the invite code ${formatInviteCode(inviteCode)}`;
  return server
    ? `${words}, or at ${inviteLink({ server, inviteCode })}`
    : words;
}

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * The `inviteCode` of a link that opened the app, with the `server` that an
 * app link names. Null if the link is no invitation.
 */
export function readOpenedLink(link) {
  const [, code] = LINK.exec(link) ?? [];
  const url = parseUrl(link);
  if (code === undefined || !url) return null;
  const isAppLink = url.protocol === `${APP_SCHEME}:`;
  return {
    // A messenger may have taken the next word into the link.
    inviteCode: readCode(code.split("%")[0]),
    server: isAppLink ? url.searchParams.get("server") : null,
  };
}

/** Whether an app link was made too long ago to be the tap that has just opened the app. */
export function isOldAppLink(link, now) {
  const madeAt = parseUrl(link)?.searchParams.get("at");
  return Boolean(madeAt) && now - Number(madeAt) > LONGEST_HAND_OVER;
}

/** The server that the link in a pasted invitation names, or null. */
export function serverNamedIn(text) {
  return text.match(SERVERS_IN_TEXT)?.at(-1) ?? null;
}

/** An address's host and port, or null if it has none. */
export function hostOf(address) {
  return parseUrl(address)?.host || null;
}

/** Whether an address leads each device to itself, as localhost does. */
export function isLoopback(address) {
  return LOOPBACK.test(parseUrl(address)?.hostname);
}

/** Whether an invitation's `server` is another than the app's. Localhost says nothing of whose it is. */
export function isOtherServer(server, ownServer) {
  return (
    Boolean(server) &&
    !isLoopback(server) &&
    hostOf(server) !== hostOf(ownServer)
  );
}
