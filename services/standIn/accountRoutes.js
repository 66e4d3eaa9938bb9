import { goalsAfterChange } from "../../rules/goalSync.js";
import {
  describeRight,
  extendRight,
  isNewReceipt,
} from "../../rules/ownerRight.js";
import { Refusal } from "../../rules/refusals.js";
import { requireKindWords } from "../../rules/wordFilter.js";
import { addAccount, findCamp, moveTo, viewCamp } from "./world.js";

const REFUSED_PASSWORD = "wrong";

function findByEmail(world, email) {
  return world.accounts.find((account) => account.email === email);
}

function admit(account) {
  account.token = `stand-in:${account.email}`;
  return { ...account, profile: account };
}

function register({ world, body: { email, profile, timeZone }, now }) {
  requireKindWords(profile);
  if (findByEmail(world, email))
    throw new Refusal("email_taken", { field: "email" });
  return admit(addAccount(world, { ...profile, email, timeZone }, now));
}

function accountFor({ world, body: { email, password }, now }) {
  if (password === REFUSED_PASSWORD) throw new Refusal("wrong_credentials");
  return findByEmail(world, email) ?? addAccount(world, { email }, now);
}

function logOut({ account }) {
  Object.assign(account, { token: null, report: null });
  return {};
}

function readAccount(call) {
  const { world, account, now } = call;
  return {
    ...account,
    profile: account,
    camp: viewCamp(call, findCamp(world, account.campId)),
    ownerRight: describeRight(account.right, now),
    ownedCamps: world.camps
      .filter(({ ownerId }) => ownerId === account.id)
      .map((camp) => viewCamp(call, camp)),
    lastFootprint:
      world.footprints.find(
        ({ userId, date }) =>
          userId === account.id && date === account.lastLogDate,
      ) ?? null,
  };
}

function changeProfile({ account, body, now }) {
  requireKindWords(body);
  const pastGoals = goalsAfterChange(account, body, now);
  return { profile: Object.assign(account, body, { pastGoals }), pastGoals };
}

function changePassword({ body }) {
  if (body.currentPassword === REFUSED_PASSWORD)
    throw new Refusal("wrong_password");
  return {};
}

function deleteAccount({ world, account, now }) {
  const isAnothers = ({ userId }) => userId !== account.id;
  world.accounts = world.accounts.filter((other) => other !== account);
  world.footprints = world.footprints.filter(isAnothers);
  for (const other of world.accounts)
    other.blocks = other.blocks.filter(isAnothers);
  for (const camp of world.camps) {
    camp.bans = camp.bans.filter(isAnothers);
    if (camp.ownerId === account.id) camp.ownerId = null;
  }
  moveTo(world, account, null, now);
  return { profile: account };
}

function readRight({ account, now }) {
  return { ownerRight: describeRight(account.right, now) };
}

function redeemReceipt(call) {
  const { world, account, body, now } = call;
  const { productId, transactionId } = body;
  const userId = account.id;
  const seen = world.receipts.find(
    (receipt) => receipt.transactionId === transactionId,
  );
  if (isNewReceipt(seen, userId)) {
    world.receipts.push({ transactionId, userId });
    account.right = extendRight(account.right, { userId, productId, now });
  }
  return readRight(call);
}

/** Accounts take any password but "wrong", and an email always gets the same token. */
export const ACCOUNT_ROUTES = {
  "GET /health": () => ({ status: "ok" }),
  "GET /server-info": () => ({
    acceptsLocalReceipts: true,
    operatorContact: null,
  }),
  "POST /auth/register": register,
  "POST /auth/login": (call) => admit(accountFor(call)),
  "POST /auth/logout": logOut,
  "POST /auth/delete-account": (call) =>
    deleteAccount({ ...call, account: accountFor(call) }),
  "GET /me": readAccount,
  "PATCH /me": changeProfile,
  "DELETE /me": deleteAccount,
  "POST /me/password": changePassword,
  "GET /accounts/:userId": ({ world, params }) => ({
    exists: world.accounts.some(({ id }) => id === params.userId),
  }),
  "GET /owner-rights": readRight,
  "POST /owner-rights": redeemReceipt,
};
