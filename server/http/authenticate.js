import { Refusal } from "../../rules/api/refusals.js";
import { findUserByToken } from "../accounts/tokens.js";

/**
 * The account behind a request or a socket, for a route's `access`. The call
 * counts against that account's limit, or else against its address's.
 */
export async function authenticate({ db, limits }, { token, address, access }) {
  const isOffered = access !== "open" && token !== undefined;
  const user =
    isOffered && typeof token === "string"
      ? await findUserByToken(db, token)
      : undefined;
  if (user) await limits.requestsPerAccount.spend(user.id);
  else if (address) await limits.requestsPerAddress.spend(address);

  const isNeeded = isOffered || (access !== "open" && access !== "optional");
  if (isNeeded && !user) throw new Refusal("signed_out");
  if (user?.isSuspended && access !== "evenSuspended")
    throw new Refusal("suspended");
  return user;
}
