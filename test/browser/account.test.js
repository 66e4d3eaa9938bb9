import assert from "node:assert/strict";
import { test } from "node:test";

import { assertRefused, PASSWORD } from "../server/support/api.js";
import { longHistory, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import {
  loseNextReply,
  seesScene,
  submitCredentials,
  tapAndConfirm,
} from "./support/camps.js";
import { withServerAndPhones } from "./support/member.js";
import { eventually, handsOn } from "./support/phone.js";
import { storedSessions } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones({
  at: tokyo("12:00"),
  env: { OPERATOR_CONTACT: "warden@example.com" },
});

function holdsSessions(member, count) {
  return eventually(async () =>
    assert.equal((await member.sync([])).sessions.length, count),
  );
}

/** A member's phone on Settings, with three synced sessions from before they had an account. */
async function openWithHistory(member) {
  const sessions = [
    ...longHistory(2, tokyo("11:00")),
    ...longHistory(1, tokyo("2026-03-01T11:00")),
  ];
  const phone = await openAs(member, {
    time: server.clock.now(),
    contents: { sessions },
  });
  await holdsSessions(member, 3);
  await phone.tap("Settings");
  return phone;
}

async function adopt(phone, member, count) {
  await phone.tap("Review");
  await phone.sees(`Add ${count} sessions to your account?`);
  await holdsSessions(member, 0);
  await phone.tap("Add sessions");
  await holdsSessions(member, count);
}

test("Sign in shows each refusal in place, and links to the small print", async () => {
  const { email } = await server.api.register();
  const phone = await open();
  await phone.tap("Settings");
  await phone.tap("Sign in");
  await submitCredentials(phone, "Create account", {
    email: "fox",
    password: "short",
  });
  await phone.sees("Enter an email address");
  await phone.sees("Password needs at least 8 characters");
  await assertAccessible(phone.page);
  await submitCredentials(phone, "Create account", {
    email,
    password: "あ".repeat(25),
  });
  await phone.sees("Password is too long");
  await submitCredentials(phone, "Create account", { email });
  await phone.sees("An account with this email already exists");
  await submitCredentials(phone, "Sign in", { email, password: "wrong" });
  await phone.sees("Wrong email or password");

  for (const [link, words] of [
    ["Terms of use", "Be kind"],
    ["Privacy", "What others see"],
    ["About and credits", "Jersey 10"],
  ]) {
    await phone.tap(link);
    await phone.sees(words);
    await phone.sees("warden@example.com");
    await assertAccessible(phone.page);
    await phone.tap("Go back");
  }

  await phone.field("Password").fill(PASSWORD);
  await phone.field("Password").press("Enter");
  await phone.sees(`Signed in as ${email}`);
});

test("a new password signs the other phone out, and this one stays in", async () => {
  const member = await server.api.register();
  const other = await openAs(await server.api.logIn(member));
  const phone = await openAs(member);
  await phone.tap("Settings");
  await phone.tap("Change password");
  await phone.field("Current password").fill("not this one");
  await phone.field("New password").fill("a brighter fire");
  await phone.tap("Change password");
  await phone.sees("Your current password is wrong");
  await assertAccessible(phone.page);
  await phone.field("Current password").fill(PASSWORD);
  await phone.tap("Change password");
  await phone.sees("Password changed");
  await member.ask("GET /me");

  await other.sees("You were signed out");
  await other.tap("Sign in");
  await submitCredentials(other, "Sign in", {
    ...member,
    password: "a brighter fire",
  });
  await seesScene(other, "Your meadow");
  await other.stopsSeeing("You were signed out");
});

test("signing out revokes the token and keeps the records", async () => {
  const { owner } = await server.api.campOf(1);
  const phone = await openWithHistory(owner);
  await tapAndConfirm(phone, "Sign out");
  await phone.button("Sign in").waitFor();
  await eventually(() =>
    assertRefused(owner.send("GET /me"), 401, "signed_out"),
  );
  assert.equal((await storedSessions(phone.page)).length, 3);
  await phone.tap("Go back");
  await seesScene(phone, "Your meadow");
});

test("signing out offline names what is unsent, and the next account is told where the records are", async () => {
  const member = await server.api.register();
  const phone = await openWithHistory(member);
  await phone.context.setOffline(true);
  await phone.field("Daily goal minutes").fill("90");
  await phone.tap("Go back");
  await phone.tap("Start");
  await phone.tap("Settings");
  await phone.tap("Sign out");
  await phone.sees("Your running session will end.");
  await phone.sees("Not sent to your account yet: 1 session, your goal.");
  await assertAccessible(phone.page);
  await phone.tap("Sign out");
  await phone.button("Sign in").waitFor();
  await phone.context.setOffline(false);
  await eventually(() =>
    assertRefused(member.send("GET /me"), 401, "signed_out"),
  );
  await phone.tap("Sign in");
  await submitCredentials(phone, "Sign in", await server.api.register());
  await phone.sees("This phone keeps 4 sessions of another account");
});

test("a suspended member is told whom to contact", async () => {
  const member = await server.api.register();
  const phone = await openAs(member);
  await server.sql(
    `update users set is_suspended = 1 where id = '${member.id}'`,
  );
  await phone.sees(/suspended.*warden@example\.com/);
});

test("a deleted account's sessions stay, the running one too, and go to the next account if it asks", async () => {
  const [member, next] = [
    await server.api.register(),
    await server.api.register(),
  ];
  const phone = await openWithHistory(member);
  await phone.tap("Go back");
  await phone.tap("Start");
  await holdsSessions(member, 4);
  await phone.tap("Settings");
  await phone.tap("Delete account");
  await assertAccessible(phone.page);
  await phone.tap("Delete account");
  await phone.sees("Account deleted. Your records are still on this phone.");
  await assertRefused(
    server.api.send("POST /auth/login", {
      email: member.email,
      password: PASSWORD,
    }),
    401,
    "wrong_credentials",
  );

  await phone.tap("Go back");
  await phone.tap("Finish");
  await phone.stopsSeeing("You were signed out");
  await eventually(async () => {
    const sessions = await storedSessions(phone.page);
    assert.deepEqual(
      sessions.map(({ userId, syncedAt, events }) => [
        userId,
        syncedAt,
        events.at(-1).kind,
      ]),
      Array(4).fill([member.id, null, "finish"]),
    );
  });
  await phone.tap("Settings");
  await phone.tap("Sign in");
  await submitCredentials(phone, "Sign in", next);
  await adopt(phone, next, 4);
});

async function signInAsAnother(phone) {
  const next = await server.api.register();
  await phone.tap("Settings");
  await phone.tap("Sign in");
  await submitCredentials(phone, "Sign in", next);
  await adopt(phone, next, 3);
}

test("after a deletion whose reply is lost, the erase that was chosen is one tap away", async () => {
  const phone = await openWithHistory(await server.api.register());
  await loseNextReply(phone, "DELETE", "/me");
  await phone.tap("Delete account");
  await phone.page
    .getByRole("switch", { name: "Also erase local data" })
    .click();
  await phone.tap("Delete account");
  await phone.sees("may be deleted already");
  assert.equal((await storedSessions(phone.page)).length, 3);
  await phone.tap("Erase local data");
  await phone.sees("Local data erased");
  assert.deepEqual(await storedSessions(phone.page), []);
});

test("a deletion whose reply is lost still frees the sessions", async () => {
  const phone = await openWithHistory(await server.api.register());
  await loseNextReply(phone, "DELETE", "/me");
  await tapAndConfirm(phone, "Delete account");
  await phone.sees("may be deleted already");
  await phone.tap("Sign in");
  await phone.field("Email").waitFor();
  await phone.page.reload();
  await signInAsAnother(phone);
});

test("an account deleted elsewhere leaves its sessions to the next one", async () => {
  const member = await server.api.register();
  const phone = await openWithHistory(member);
  await member.ask("DELETE /me");
  await phone.button("Sign in").waitFor();
  await phone.page.reload();
  await signInAsAnother(phone);
});

test("a second tab counts a deleted account's sessions for the next account", async () => {
  const first = await openWithHistory(await server.api.register());
  const second = handsOn(await first.context.newPage());
  await second.page.goto(server.address);
  await second.shows("today-minutes", "17 / 60 min");
  await tapAndConfirm(first, "Delete account");
  await first.button("Sign in").waitFor();

  const next = await server.api.register({ goalMinutes: 30 });
  await second.tap("Settings");
  await second.tap("Sign in");
  await submitCredentials(second, "Sign in", next);
  await adopt(second, next, 3);
  await second.tap("Go back");
  await second.shows("today-minutes", "17 / 30 min");
});

test("deleting an account can erase local data too", async () => {
  const member = await server.api.register();
  const phone = await openWithHistory(member);
  await phone.tap("Delete account");
  await phone.page
    .getByRole("switch", { name: "Also erase local data" })
    .click();
  await phone.tap("Delete account");
  await phone.sees("Local data erased");
  assert.deepEqual(await storedSessions(phone.page), []);
  await assertRefused(member.send("GET /me"), 401, "signed_out");
});

test("offline, nothing is deleted or erased", async () => {
  const member = await server.api.register();
  const phone = await openWithHistory(member);
  await phone.context.setOffline(true);
  await phone.tap("Delete account");
  await phone.page
    .getByRole("switch", { name: "Also erase local data" })
    .click();
  await phone.tap("Delete account");
  await phone.sees("The server can’t be reached");
  await phone.tap("Cancel");
  await phone.sees(`Signed in as ${member.email}`);
  assert.equal((await storedSessions(phone.page)).length, 3);
});
