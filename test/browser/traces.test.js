import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { LEAVING } from "../../rules/presence/presence.js";
import { HOUR } from "../../rules/time/units.js";
import { tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { signedInAs, withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";

const { server, open, openAs } = withServerAndPhones();
beforeEach(() => server.clock.set(tokyo("12:00")));

const options = () => ({ time: server.clock.now(), reducedMotion: "reduce" });
const traceOf = ({ id }) => `trace-${id}`;
const work = (member) =>
  member.ask("PUT /presence", { state: "focus", todayMinutes: 41 });

async function workAndGo(member) {
  await work(member);
  await member.ask("PUT /presence", LEAVING);
}

/** A phone, with the `frames` that the server has sent its socket. */
async function openWatching(member) {
  const frames = [];
  const phone = await open({
    ...options(),
    prepare(page) {
      page.on("websocket", (socket) =>
        socket.on("framereceived", ({ payload }) => frames.push(payload)),
      );
      return signedInAs(server.address, member)(page);
    },
  });
  return { ...phone, frames };
}

test("a campmate who worked leaves a trace without minutes, through a restart, until the camp's midnight", async () => {
  const {
    owner,
    members: [member],
  } = await server.api.campOf(2);
  await member.ask("PATCH /me", { displayName: "Wren", bio: "Tea first" });
  const [watcher, worker] = await Promise.all([
    openWatching(owner),
    openAs(member, options()),
  ]);
  await worker.tap("Start");
  await watcher.shows("working-count", "1 working");
  await worker.tap("Finish");
  await worker.setInForeground(false);
  await watcher.isNamed(traceOf(member), /Wren/);
  await watcher.counts(`animal-${member.id}`, 0);
  await watcher.shows("working-count", "0 working");
  await watcher.shows("company", /2 here today/);
  await worker.context.close();

  await server.restart();
  watcher.frames.length = 0;
  await watcher.page.reload();
  await watcher.page.getByTestId(traceOf(member)).click();
  const sheet = watcher.page.getByRole("dialog");
  for (const words of ["Wren", "Was here today", "Tea first"])
    await sheet.getByText(words, { exact: true }).waitFor();
  assert.doesNotMatch(await sheet.innerText(), /\d/);
  const list = watcher.frames.find((frame) => frame.includes(member.id));
  const [{ scarf, animal, ...trace }] = JSON.parse(list.replace(/^\d+/, ""))[1]
    .traces;
  assert.deepEqual(trace, { userId: member.id, displayName: "Wren" });
  await assertAccessible(watcher.page);

  await watcher.tap("Close");
  server.clock.advance(12 * HOUR);
  await watcher.counts(traceOf(member), 0);
});

test("each way of withholding a trace takes it away at once, and the server sends nothing of it", async () => {
  const { camp, owner, members } = await server.api.campOf(9);
  const [staying, hidden, ...withheld] = members;
  const ways = {
    Never: (member) => member.ask("PATCH /me", { appearMode: "never" }),
    "a block": ({ id }) => owner.ask("POST /blocks", { userId: id }),
    "a ban": ({ id }) =>
      owner.ask(`POST /camps/${camp.id}/ban`, { userId: id }),
    "a suspension": ({ id }) =>
      server.sql(`update users set is_suspended = 1 where id = '${id}'`),
    leaving: (member) => member.ask(`POST /camps/${camp.id}/leave`),
    "a deleted account": (member) => member.ask("DELETE /me"),
  };
  const watcher = await openWatching(owner);
  await hidden.ask("PATCH /me", { appearMode: "never" });
  for (const member of members) await workAndGo(member);
  await hidden.ask("PATCH /me", { appearMode: "always" });

  for (const [index, withhold] of Object.values(ways).entries()) {
    const member = withheld[index];
    await watcher.counts(traceOf(member), 1);
    await withhold(member);
    await watcher.counts(traceOf(member), 0);
  }
  await watcher.shows("company", /2 here today/);
  assert.ok(!watcher.frames.join().includes(hidden.id));

  await watcher.page.goto("about:blank");
  await server.restart();
  watcher.frames.length = 0;
  await watcher.page.goto(server.address);
  await watcher.counts(traceOf(staying), 1);
  const named = members.filter(({ id }) => watcher.frames.join().includes(id));
  assert.deepEqual(named, [staying]);
});

test("Here now lists traces, keeps its rows still and finds a name", async () => {
  const { owner, members } = await server.api.campOf(6);
  const [ash, bea, zoe, gone, late] = members;
  for (const [index, displayName] of [
    "Ash",
    "Bea",
    "Zoë",
    "もみじ",
    "Abe",
  ].entries())
    await members[index].ask("PATCH /me", { displayName });
  for (const member of [ash, bea, zoe]) await work(member);
  await workAndGo(gone);
  const phone = await openAs(owner, {
    ...options(),
    viewport: { width: 320, height: 700 },
  });
  await phone.shows("company", "3 working · 5 here today");
  const count = phone.page.getByTestId("company");
  assert.ok(
    await count.evaluate((node) => node.scrollWidth <= node.clientWidth),
  );
  await count.click();
  const sheet = phone.page.getByRole("dialog");
  const row = (name) => sheet.getByRole("button", { name });
  await row("もみじ, Was here today").click({ trial: true });
  const place = await row(/^Zoë/).boundingBox();

  await ash.ask("PUT /presence", LEAVING);
  await bea.ask("PATCH /me", { appearMode: "never" });
  await work(late);
  await row("Ash, Was here today").waitFor();
  await row(/^Bea/).waitFor({ state: "detached" });
  await row(/^Abe/).waitFor();
  assert.deepEqual(await row(/^Zoë/).boundingBox(), place);
  await assertAccessible(phone.page);

  const search = sheet.getByLabel("Search by name");
  for (const [typed, name] of [
    ["ZOE", /^Zoë/],
    ["モミ", /^もみじ/],
  ]) {
    await search.fill(typed);
    await eventually(async () =>
      assert.match(
        (await sheet.getByTestId("camper-row").allInnerTexts()).join().trim(),
        name,
      ),
    );
    await phone.counts("camper-row", 1);
  }
  await search.fill("nobody");
  await phone.sees("Nobody here today has that name");
});
