import { spellingsOfEmail } from "../../rules/account/email.js";
import { animalName, cardOf } from "../../rules/account/profile.js";
import { Refusal } from "../../rules/api/refusals.js";

const selectUsers = (db) =>
  db.selectFrom("users").selectAll().where("isDeleted", "=", 0);

/** The account with this address, however its domain is spelt. */
export async function findUserByEmail(db, email) {
  const users = await selectUsers(db)
    .where("email", "in", spellingsOfEmail(email))
    .execute();
  return users.find((user) => user.email === email) ?? users[0];
}

export async function accountExists(db, id) {
  return Boolean(await selectUsers(db).where("id", "=", id).executeTakeFirst());
}

/** Another member's account, or a refusal. */
export function getMember(db, id) {
  return selectUsers(db)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Refusal("member_not_found"));
}

/** The account, locked so that its changes happen one after another. */
export function lockUser(trx, id, refusalIfGone = "signed_out") {
  return selectUsers(trx)
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal(refusalIfGone));
}

export function updateUser(trx, id, changes) {
  return trx.updateTable("users").set(changes).where("id", "=", id).execute();
}

export function pastGoalsOf(user) {
  return JSON.parse(user.pastGoals);
}

/** When each profile field was last changed, as ISO times. */
export function editTimesOf(user) {
  return JSON.parse(user.editedAt);
}

/** The name that others see. */
export function publicName({ displayName, animal, isNameHidden }) {
  return isNameHidden ? animalName(animal) : displayName;
}

/** What others see of a profile. */
export function publicCard(user) {
  return {
    ...cardOf(user),
    displayName: publicName(user),
    bio: user.isBioHidden ? "" : user.bio,
  };
}
