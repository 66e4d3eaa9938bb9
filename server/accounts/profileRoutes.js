import { describeRight } from "../../rules/account/ownerRight.js";
import { goalsAfterChange } from "../../rules/goals/goalSync.js";
import { requireKindWords } from "../../rules/input/wordFilter.js";
import { describeCamp, findCampOf, findOwnedCamps } from "../camps/camps.js";
import { findOwnFootprint } from "../firewood/footprints.js";
import { findRight } from "../rights/rights.js";
import { deleteAccount } from "./deleteAccount.js";
import { accountExists, lockUser, pastGoalsOf, updateUser } from "./users.js";

async function readAccount({ db, user, now }) {
  const { id, email, timeZone, lastLogDate } = user;
  const camp = await findCampOf(db, id);
  const ownedCamps = await findOwnedCamps(db, id);
  return {
    profile: user,
    pastGoals: pastGoalsOf(user),
    email,
    timeZone,
    camp: describeCamp(camp, id, now()),
    ownerRight: describeRight(await findRight(db, id), now()),
    ownedCamps: ownedCamps.map((owned) => describeCamp(owned, id, now())),
    lastLogDate,
    lastFootprint: await findOwnFootprint(db, id, "date", lastLogDate),
  };
}

async function changeProfile({ user: { id }, body, write, live, now }) {
  requireKindWords(body);
  const { pastGoalsFrom, ...fields } = body;
  const changed = await write(async (trx) => {
    const user = await lockUser(trx, id);
    const held = { ...user, pastGoals: pastGoalsOf(user) };
    const pastGoals = goalsAfterChange(held, body, now());
    await updateUser(trx, id, {
      ...fields,
      pastGoals: JSON.stringify(pastGoals),
    });
    return { profile: { ...user, ...fields }, pastGoals };
  });
  await live.announce({ kind: "account", userId: id });
  return changed;
}

async function deleteOwnAccount(call) {
  await deleteAccount(call, call.user.id);
  return { profile: call.user };
}

export const profileRoutes = {
  "GET /me": readAccount,
  "PATCH /me": changeProfile,
  "DELETE /me": deleteOwnAccount,
  "GET /accounts/:userId": async ({ db, params }) => ({
    exists: await accountExists(db, params.userId),
  }),
};
