import { canonicalEmail, spellingsOfEmail } from "../../rules/account/email.js";
import {
  describeRight,
  extendRight,
  isNewReceipt,
} from "../../rules/account/ownerRight.js";
import { accountAfterChange } from "../../rules/account/profileChange.js";
import { Refusal } from "../../rules/api/refusals.js";
import { requireKindWords } from "../../rules/input/wordFilter.js";
import { addAccount, findCamp, moveTo, viewCamp } from "./tables.js";

const REFUSED_PASSWORD = "wrong";

function findByEmail(tables, email) {
  const spellings = spellingsOfEmail(email);
  return tables.accounts.find((account) => spellings.includes(account.email));
}

function admit(account) {
  account.token = `stand-in:${account.email}`;
  return { ...account, profile: account };
}

function register({ tables, body: { email, profile, timeZone }, now }) {
  requireKindWords(profile);
  if (findByEmail(tables, email))
    throw new Refusal("email_taken", { field: "email" });
  return admit(
    addAccount(
      tables,
      { ...profile, email: canonicalEmail(email), timeZone },
      now,
    ),
  );
}

function accountFor({ tables, body: { email, password }, now }) {
  if (password === REFUSED_PASSWORD) throw new Refusal("wrong_credentials");
  return (
    findByEmail(tables, email) ??
    addAccount(tables, { email: canonicalEmail(email) }, now)
  );
}

function logOut({ account }) {
  Object.assign(account, { token: null, checkIn: null });
  return {};
}

function readAccount(call) {
  const { tables, account, now } = call;
  return {
    ...account,
    profile: account,
    camp: viewCamp(call, findCamp(tables, account.campId)),
    ownerRight: describeRight(account.right, now),
    ownedCamps: tables.camps
      .filter(({ ownerId }) => ownerId === account.id)
      .map((camp) => viewCamp(call, camp)),
    lastFootprint:
      tables.footprints.find(
        ({ userId, date }) =>
          userId === account.id && date === account.lastLogDate,
      ) ?? null,
  };
}

function changeProfile({ account, body, now }) {
  requireKindWords(body);
  Object.assign(account, accountAfterChange(account, body, now));
  return { ...account, profile: account };
}

function changePassword({ body }) {
  if (body.currentPassword === REFUSED_PASSWORD)
    throw new Refusal("wrong_password");
  return {};
}

function deleteAccount({ tables, account, now }) {
  const isAnothers = ({ userId }) => userId !== account.id;
  tables.accounts = tables.accounts.filter((other) => other !== account);
  tables.footprints = tables.footprints.filter(isAnothers);
  for (const other of tables.accounts)
    other.blocks = other.blocks.filter(isAnothers);
  for (const camp of tables.camps) {
    camp.bans = camp.bans.filter(isAnothers);
    if (camp.ownerId === account.id) camp.ownerId = null;
  }
  moveTo(tables, account, null, now);
  return { profile: account };
}

function readRight({ account, now }) {
  return { ownerRight: describeRight(account.right, now) };
}

function redeemReceipt(call) {
  const { tables, account, body, now } = call;
  const { productId, transactionId } = body;
  const userId = account.id;
  const seen = tables.receipts.find(
    (receipt) => receipt.transactionId === transactionId,
  );
  if (isNewReceipt(seen, userId)) {
    tables.receipts.push({ transactionId, userId });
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
  "GET /accounts/:userId": ({ tables, params }) => ({
    exists: tables.accounts.some(({ id }) => id === params.userId),
  }),
  "GET /owner-rights": readRight,
  "POST /owner-rights": redeemReceipt,
};
