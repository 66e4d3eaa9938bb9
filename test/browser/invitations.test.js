import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import { invitationTo, readOpenedLink } from "../../rules/camps/invitation.js";
import { startTestServer } from "../server/support/testServer.js";
import { assertAccessible } from "./support/access.js";
import {
  loseNextReply,
  seesScene,
  submitCredentials,
  tapAndConfirm,
} from "./support/camps.js";
import { signedInAs } from "./support/member.js";
import { withPhones } from "./support/suite.js";

const open = withPhones();
let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const linkTo = ({ inviteCode }) => `${server.address}/join/${inviteCode}`;
const privateCamp = (size, fields) =>
  server.api.campOf(size, {
    name: "Glen",
    purpose: "Bar exam",
    isPublic: false,
    ...fields,
  });

function follow(camp, member) {
  return open(linkTo(camp), {
    prepare: member && signedInAs(server.address, member),
  });
}

test("a newcomer sees the camp first, reloads halfway, and ends in its Scene", async () => {
  const { camp } = await privateCamp(2);
  const phone = await follow(camp);
  const { page } = phone;
  const headers = [];
  page.on("request", (request) => headers.push(request.headers()));
  await phone.sees("Bar exam");
  await phone.sees("2 members");
  await assertAccessible(page);
  await phone.tap("Join Glen");
  await phone.sees("join Glen");
  await page.reload();
  await phone.tap("Join Glen");
  await submitCredentials(phone, "Create account", {
    name: "Ana",
    email: "ana@example.com",
  });
  await seesScene(phone, "Glen");
  assert.equal(page.url(), `${server.address}/`);
  assert.ok(headers.length > 0);
  assert.ok(!JSON.stringify(headers).includes(camp.inviteCode));

  await phone.tap("Camps");
  await phone.button("Leave").waitFor();
  await page.goBack();
  await seesScene(phone, "Glen");
  assert.equal(page.url(), `${server.address}/`);
});

test("a member is shown to their camp, on a new device after signing in", async () => {
  const { camp, members } = await privateCamp(2, { memberCap: 2 });
  const phone = await follow(camp, members[0]);
  await phone.sees("You are already in this camp");
  await phone.tap("Go to camp");
  await seesScene(phone, "Glen");

  const laptop = await follow(camp);
  await laptop.tap("Join Glen");
  await submitCredentials(laptop, "Sign in", members[0]);
  await seesScene(laptop, "Glen");
});

test("a member of another camp is asked first, and their session runs on", async () => {
  const { camp } = await privateCamp(1);
  const { members } = await server.api.campOf(2, { name: "Old Ridge" });
  const phone = await open(server.address, {
    prepare: signedInAs(server.address, members[0]),
  });
  await phone.tap("Start");
  await phone.shows("working-count", "1 working");
  await phone.page.goto(linkTo(camp));
  await phone.tap("Join Glen");
  await phone.sees("You will leave Old Ridge");
  await phone.tap("Cancel");
  await tapAndConfirm(phone, "Join Glen");
  await seesScene(phone, "Glen");
  await phone.button("Break").waitFor();
});

test("a full camp, a ban and a replaced code each say why", async () => {
  const { camp, owner } = await privateCamp(2, { memberCap: 2 });
  const friend = await server.api.register();
  const phone = await follow(camp, friend);
  await phone.sees("Full for now");
  await phone.tap("Join Glen");
  await phone.sees("This camp is full");
  await owner.ask(`POST /camps/${camp.id}/ban`, { userId: friend.id });
  await phone.tap("Join Glen");
  await phone.sees("The owner has banned you");
  await owner.ask(`POST /camps/${camp.id}/invite-code`);
  await phone.tap("Join Glen");
  await phone.sees("This invitation no longer works");
  await phone.page.reload();
  await phone.sees("This invitation no longer works");
  await assertAccessible(phone.page);
  await phone.tap("See other camps");
  await phone.field("Search camps").waitFor();
  await phone.tap("Go back");
  await phone.tap("Start");
  assert.equal(phone.page.url(), `${server.address}/`);
});

test("a join whose reply is lost still leads to the camp", async () => {
  const { camp } = await privateCamp(1);
  const phone = await follow(camp, await server.api.register());
  await loseNextReply(phone, "POST", "/camps/join");
  await phone.button("Join Glen").dblclick();
  await phone.tap("Go to camp");
  await seesScene(phone, "Glen");
});

test("the service worker opens a link without the server, and the camp follows by itself", async () => {
  const { camp } = await privateCamp(1);
  const phone = await open(server.address, { serviceWorkers: "allow" });
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();
  try {
    const reply = await phone.page.goto(linkTo(camp));
    assert.equal(reply.headers()["referrer-policy"], "no-referrer");
    await phone.sees("Invitations need a connection");
  } finally {
    await server.start();
  }
  await phone.sees("Bar exam");
});

test("the phone app is handed the code and its server, and the page stays", async () => {
  const { camp } = await privateCamp(1);
  const phone = await follow(camp);
  // Stopped here, so that no app on this machine is asked.
  await phone.page.evaluate(() =>
    window.navigation.addEventListener("navigate", (event) => {
      if (event.destination.sameDocument) return;
      window.handedLink = event.destination.url;
      event.preventDefault();
    }),
  );
  await phone.tap("Open in the phone app");
  await phone.sees("You can join here instead");
  assert.deepEqual(
    readOpenedLink(await phone.page.evaluate(() => window.handedLink)),
    {
      inviteCode: camp.inviteCode,
      server: server.address,
    },
  );
});

test("a pasted invitation shows its camp before any account, and another server's code is never sent", async () => {
  const { camp } = await privateCamp(1);
  const phone = await open(server.address);
  const asked = [];
  phone.page.on("request", (request) => asked.push(request.url()));
  await phone.tap("Camps");
  await phone.tap("Use a code");
  await phone
    .field("Invite code")
    .fill("https://other.example/join/AB2CDEF3GH");
  await phone.tap("Use a code");
  await phone.sees("This invitation is for other.example");
  await phone
    .field("Invite code")
    .fill(invitationTo({ ...camp, server: server.address }));
  await phone.field("Invite code").press("Enter");
  await phone.sees("You are invited to");
  await phone.tap("Join Glen");
  await submitCredentials(phone, "Create account", {
    name: "Bo",
    email: "bo@example.com",
  });
  await seesScene(phone, "Glen");
  assert.deepEqual(
    [...new Set(asked)].filter((url) => url.includes("/invites/")),
    [`${server.address}/invites/${camp.inviteCode}`],
  );
});

test("an invitation in the search field opens its camp, and its link isn't searched for", async () => {
  const { camp } = await privateCamp(1);
  const phone = await open(server.address);
  const asked = [];
  phone.page.on("request", (request) => asked.push(request.url()));
  await phone.tap("Camps");
  for (const typed of [
    linkTo(camp),
    invitationTo({ ...camp, server: server.address }),
    camp.inviteCode.toLowerCase(),
  ]) {
    await phone.field("Search camps").fill(typed);
    await phone.tap("Open as an invitation");
    await phone.sees("Bar exam");
    await phone.tap("Go back");
  }
  assert.deepEqual(
    asked.filter((url) => /q=.*join/i.test(url)),
    [],
  );
});

test("after a lost reply, Use a code doesn't warn of leaving the camp that it joined", async () => {
  const { camp } = await privateCamp(1);
  const phone = await open(server.address, {
    prepare: signedInAs(server.address, await server.api.register()),
  });
  await phone.tap("Camps");
  await phone.tap("Use a code");
  await phone.field("Invite code").fill(camp.inviteCode);
  await loseNextReply(phone, "POST", "/camps/join");
  await phone.tap("Use a code");
  await phone.sees("can’t be reached");
  await phone.counts("working-count", 1);
  assert.equal(await phone.page.getByText("You will leave").count(), 0);
  await phone.tap("Use a code");
  await seesScene(phone, "Glen");
});
