// A token that the phone stops using is kept until the server has revoked it.
import {
  readRetiredTokens,
  readToken,
  writeRetiredTokens,
  writeToken,
} from "../../device/token";
import { request } from "../../services/api";
import { noteReachable, useConnectionStore } from "../api/connectionStore";
import { oneAtATime } from "../api/oneAtATime";

async function revoke(token) {
  try {
    await request("POST /auth/logout", { token });
  } catch (error) {
    if (error.code === "offline") noteReachable(false);
    if (error.code !== "signed_out") throw error;
  }
  const retired = await readRetiredTokens();
  await writeRetiredTokens(retired.filter((other) => other !== token));
}

/** Has the server revoke the retired tokens. Those that it can't yet are kept for next time. */
export const revokeRetiredTokens = oneAtATime(async () => {
  if (!useConnectionStore.getState().isNetworkUp) return;
  for (const token of await readRetiredTokens()) {
    // The stand-in gives an account the same token each time.
    if (token !== (await readToken())) await revoke(token);
  }
});

/** Takes the token out of use, if there is one. */
export async function retireToken() {
  const token = await readToken();
  if (!token) return;
  await writeRetiredTokens([...new Set(await readRetiredTokens()).add(token)]);
  await writeToken(null);
}
