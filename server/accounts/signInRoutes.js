import { canonicalEmail } from "../../rules/account/email.js";
import { newcomerProfile } from "../../rules/account/profile.js";
import { Refusal } from "../../rules/api/refusals.js";
import { requireKindWords } from "../../rules/input/wordFilter.js";
import { toIsoTime } from "../../rules/time/units.js";
import { newId } from "../newId.js";
import { deleteAccount } from "./deleteAccount.js";
import { issueToken, replacePassword, revokeToken } from "./tokens.js";
import { findUserByEmail, lockUser, pastGoalsOf } from "./users.js";

/** The account with these credentials. Each try counts as a guess until it succeeds. */
async function verifyCredentials(
  { db, limits, passwords, address },
  { email, password },
  refusal = "wrong_credentials",
) {
  await limits.passwordsPerAddress.spend(address);
  const user = await findUserByEmail(db, email);
  // Guesses count against one password, so a new one ends a lockout on every server.
  const secret = `${canonicalEmail(email)} ${user?.passwordHash}`;
  const guesser = `${secret} ${address}`;
  await limits.guessesPerEmailAndAddress.spend(guesser, "too_many_guesses");
  await limits.guessesPerEmail.spend(secret, "too_many_guesses");
  if (!(await passwords.matches(password, user?.passwordHash)))
    throw new Refusal(refusal);
  await limits.guessesPerEmailAndAddress.forget(guesser);
  await limits.guessesPerEmail.refund(secret);
  return user;
}

async function register({ body, address, limits, passwords, write, now }) {
  requireKindWords(body.profile);
  await limits.passwordsPerAddress.spend(address);
  const profile = {
    ...newcomerProfile(Math.random),
    ...body.profile,
    id: newId(),
    createdAt: toIsoTime(now()),
  };
  const passwordHash = await passwords.hash(body.password);
  const taken = () => new Refusal("email_taken", { field: "email" });
  return write(async (trx) => {
    if (await findUserByEmail(trx, body.email)) throw taken();
    await trx
      .insertInto("users")
      .values({
        ...profile,
        email: canonicalEmail(body.email),
        timeZone: body.timeZone,
        passwordHash,
      })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(taken);
    return {
      token: await issueToken(trx, profile.id, now()),
      profile,
      pastGoals: [],
    };
  });
}

async function logIn(call) {
  const { id, passwordHash } = await verifyCredentials(call, call.body);
  const signedIn = await call.write(async (trx) => {
    const user = await lockUser(trx, id, "wrong_credentials");
    // The password may have been changed while it was being checked.
    if (user.passwordHash !== passwordHash)
      throw new Refusal("wrong_credentials");
    if (user.isSuspended) throw new Refusal("suspended");
    return {
      token: await issueToken(trx, id, call.now()),
      profile: user,
      pastGoals: pastGoalsOf(user),
    };
  });
  // One device too many signs the oldest out.
  await call.live.announce({ kind: "account", userId: id });
  return signedIn;
}

async function logOut({ user, write, live }) {
  await write((trx) => revokeToken(trx, user.tokenHash));
  await live.announce({ kind: "account", userId: user.id });
  live.leaveRoster(user.id, user.tokenHash);
  return {};
}

async function changePassword(call) {
  const { user, body, passwords, write, live } = call;
  await verifyCredentials(
    call,
    { email: user.email, password: body.currentPassword },
    "wrong_password",
  );
  const passwordHash = await passwords.hash(body.newPassword);
  await write((trx) =>
    replacePassword(trx, {
      userId: user.id,
      passwordHash,
      keptTokenHash: user.tokenHash,
    }),
  );
  await live.announce({ kind: "account", userId: user.id });
  return {};
}

async function deleteByPassword(call) {
  const user = await verifyCredentials(call, call.body);
  await deleteAccount(call, user.id);
  return {};
}

export const signInRoutes = {
  "POST /auth/register": register,
  "POST /auth/login": logIn,
  "POST /auth/logout": logOut,
  "POST /auth/delete-account": deleteByPassword,
  "POST /me/password": changePassword,
};
