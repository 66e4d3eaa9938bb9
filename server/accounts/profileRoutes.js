import { accountAfterChange } from "../../rules/account/profileChange.js";
import { requireKindWords } from "../../rules/input/wordFilter.js";
import { leavesTraces } from "../../rules/presence/traces.js";
import { findCampOf, findOwnedCamps } from "../camps/camps.js";
import { clearSeenDate } from "../camps/memberships.js";
import { findOwnFootprint } from "../firewood/footprints.js";
import { findRight } from "../rights/rights.js";
import { deleteAccount } from "./deleteAccount.js";
import { describeAccount } from "./describeAccount.js";
import {
  accountExists,
  editTimesOf,
  lockUser,
  pastGoalsOf,
  updateUser,
} from "./users.js";

async function readAccount({ db, user, now }) {
  const { id, lastLogDate } = user;
  const rows = {
    camp: await findCampOf(db, id),
    right: await findRight(db, id),
    ownedCamps: await findOwnedCamps(db, id),
    lastFootprint: await findOwnFootprint(db, id, "date", lastLogDate),
  };
  return describeAccount(user, rows, now());
}

async function changeProfile({ user: { id }, body, write, live, now }) {
  requireKindWords(body);
  const changed = await write(async (trx) => {
    const user = await lockUser(trx, id);
    const held = {
      ...user,
      pastGoals: pastGoalsOf(user),
      editedAt: editTimesOf(user),
    };
    const { pastGoals, editedAt, ...fields } = accountAfterChange(
      held,
      body,
      now(),
    );
    await updateUser(trx, id, {
      ...fields,
      pastGoals: JSON.stringify(pastGoals),
      editedAt: JSON.stringify(editedAt),
    });
    const profile = { ...user, ...fields };
    if (!leavesTraces(profile.appearMode)) await clearSeenDate(trx, id);
    return { profile, pastGoals, editedAt };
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
