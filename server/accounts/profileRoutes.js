import { describeRight } from "../../rules/ownerRight.js";
import { requireKindWords } from "../../rules/wordFilter.js";
import { describeCamp, findCampOf, findOwnedCamps } from "../camps/camps.js";
import { findOwnFootprint } from "../firewood/footprints.js";
import { findRight } from "../rights/rights.js";
import { deleteAccount } from "./deleteAccount.js";
import { accountExists, updateUser } from "./users.js";

async function readAccount({ db, user, now }) {
  const { id, email, timeZone, lastLogDate } = user;
  const camp = await findCampOf(db, id);
  const ownedCamps = await findOwnedCamps(db, id);
  return {
    profile: user,
    email,
    timeZone,
    camp: describeCamp(camp, id, now()),
    ownerRight: describeRight(await findRight(db, id), now()),
    ownedCamps: ownedCamps.map((owned) => describeCamp(owned, id, now())),
    lastLogDate,
    lastFootprint: await findOwnFootprint(db, id, "date", lastLogDate),
  };
}

async function changeProfile({ user, body, write, live }) {
  requireKindWords(body);
  if (Object.keys(body).length > 0) {
    await write((trx) => updateUser(trx, user.id, body));
    await live.announce({ userIds: [user.id] });
  }
  return { profile: { ...user, ...body } };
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
