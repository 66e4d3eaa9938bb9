import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { HOUR } from "../../rules/time/units.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { signedInAs, withServerAndPhones } from "./support/member.js";
import { eventually } from "./support/phone.js";
import { storing } from "./support/storage.js";

const { server, open } = withServerAndPhones();
beforeEach(() => server.clock.set(tokyo("20:00")));

const LINE = "Awful day but did it";

/** A phone, with each bubble that it has `shown` and all the socket `frames` sent to it, through reloads. */
async function openWatched(member, options) {
  const [shown, frames] = [[], []];
  const phone = await open({
    time: server.clock.now(),
    ...options,
    async prepare(page) {
      page.on("websocket", (socket) =>
        socket.on("framereceived", ({ payload }) => frames.push(payload)),
      );
      await signedInAs(server.address, member)(page);
      await page.exposeFunction("noteShown", (words) => shown.push(words));
      await page.addInitScript(() => {
        const seen = new WeakSet();
        new MutationObserver(() => {
          const bubble = document.querySelector(
            "[data-testid^=news-], [data-testid=log-bubble]",
          );
          if (bubble && !seen.has(bubble))
            globalThis.noteShown(bubble.textContent);
          if (bubble) seen.add(bubble);
        }).observe(document, { subtree: true, childList: true });
      });
    },
  });
  return {
    ...phone,
    shown,
    frames,
    /** Long enough for anything that waits to begin. */
    listen: () => phone.page.waitForTimeout(1800),
    async reopen() {
      await phone.page.goto("about:blank");
      await phone.page.clock.setSystemTime(server.clock.now());
      await phone.page.goto(server.address);
      await phone.page.getByTestId("fire").waitFor();
    },
  };
}

async function campOfNamed(names) {
  const { owner, members } = await server.api.campOf(names.length);
  const everyone = [owner, ...members];
  for (const [index, member] of everyone.entries())
    await member.ask("PATCH /me", { displayName: names[index] });
  return everyone;
}

async function sendSpark(phone, footprint) {
  await phone.page.getByTestId(`paw-prints-${footprint.id}`).click();
  await phone.tap("Send a spark");
  await phone.tap("Close");
}

test("across two days, a line is heard once, sparks reach only its author, and the fire keeps its embers", async () => {
  const [wren, moss, fern] = await campOfNamed(["Wren", "Moss", "Fern"]);
  const { footprint } = await wren.addLog(LINE);
  const [author, friend] = await Promise.all([
    openWatched(wren),
    openWatched(moss),
  ]);
  await friend.shows("news-line", `Wrenearlier${LINE}`);
  await friend.counts("news-line", 0);

  // The third is there for the live spark, but covered, so the line still waits for her.
  const third = await openWatched(fern, { reducedMotion: "reduce" });
  await third.tap("Settings");
  await sendSpark(friend, footprint);
  await author.shows("news-sparks", /Moss sent you a spark/);
  await author.counts("spark-light", 1);
  await author.counts("news-sparks", 0);
  await author.page.goto("about:blank");
  assert.ok(author.frames.some((frame) => frame.includes("spark:new")));
  // Everyone is sent marks of their own sparks on connecting.
  const ownMarks = /"spark(s|ed)":"?[\w-]+/g;
  assert.doesNotMatch(third.frames.join().replace(ownMarks, ""), /spark/);

  server.clock.advance(12 * HOUR);
  await third.reopen();
  await third.shows("news-line", `Wrenlast night${LINE}`);
  await third.isNamed("fire", /^Campfire, level 0$/);
  await third.isNamed("embers", /^Warm embers/);
  await third.isNamed(`paw-prints-${footprint.id}`, /Wren, from last night/);
  await assertAccessible(third.page);
  await third.counts("news-line", 0);
  await sendSpark(third, footprint);
  await eventually(async () =>
    assert.equal((await wren.ask("GET /me/sparks")).sparks.length, 1),
  );

  await author.reopen();
  await author.shows(
    "news-sparks",
    `“${LINE}”Fern warmed their paws at your log`,
  );
  await author.counts("news-sparks", 0);
  for (const phone of [author, friend, third]) {
    await phone.reopen();
    await phone.counts("embers", 1);
  }
  await third.listen();
  assert.deepEqual(author.shown, [
    `“${LINE}”Moss sent you a spark`,
    `“${LINE}”Fern warmed their paws at your log`,
  ]);
  assert.deepEqual(friend.shown, [`Wrenearlier${LINE}`]);
  assert.equal(third.shown.at(-1), `Wrenlast night${LINE}`);
  assert.equal(
    third.shown.filter((words) => /last night/.test(words)).length,
    1,
  );
  assert.doesNotMatch(third.shown.join(), /spark|paws/);

  await moss.addLog("A new day");
  await third.shows("log-bubble", "MossA new day");
  await third.counts("embers", 0);
  await third.counts(`paw-prints-${footprint.id}`, 0);
  await third.counts("log-bubble", 0);
  await third.listen();
  assert.equal(third.shown.at(-1), "MossA new day");
});

test("lines and sparks wait out a focus, and a long queue gives way to the list", async () => {
  const [me, ...others] = await campOfNamed([..."ABCDEFG"]);
  const { footprint } = await me.addLog(LINE);
  const phone = await openWatched(me, { reducedMotion: "reduce" });
  await phone.tap("Start");
  await phone.isNamed(`animal-${me.id}`, /working/);
  for (const [index, member] of others.entries())
    await member.addLog(`Line ${index}`);
  await others[0].ask(`PUT /firewood/${footprint.id}/spark`);
  await phone.counts(/^paw-prints-/, 7);
  await phone.listen();
  await phone.reopen();
  await phone.listen();
  assert.deepEqual(phone.shown, []);

  await phone.tap("Break");
  await phone.shows("news-sparks", /B warmed/);
  for (const index of [0, 1, 2])
    await phone.shows("news-line", new RegExp(`Line ${index}`));
  await phone.tap("3 more lines: Read them by the fire");
  await phone.page.getByRole("dialog").getByText("Line 5").waitFor();
  await phone.tap("Close");
  await phone.listen();
  assert.equal(phone.shown.length, 5);
});

test("a log in the solo meadow has its ceremony and its track, and leaves embers in the morning", async () => {
  const sessions = [sessionOf({ start: tokyo("09:00"), end: tokyo("10:10") })];
  const phone = await open({
    time: server.clock.now(),
    prepare: storing(server.address, { sessions }),
  });
  await phone.tap("Campfire, level 1");
  await phone.field("Comment").fill(LINE);
  await phone.tap("Add firewood");
  await phone.shows("log-bubble", new RegExp(LINE));
  await phone.isNamed("fire", /level 2/);
  await phone.counts(/^paw-prints-/, 1);

  await phone.page.clock.setSystemTime(server.clock.now() + 12 * HOUR);
  await phone.page.reload();
  await phone.counts("embers", 1);
  await phone.isNamed("fire", /level 0/);
  await phone.page.getByRole("button", { name: /, from last night$/ }).click();
  await phone.shows("night", new RegExp(LINE));
});

test("a line waits for a newcomer's hint, which would cover it", async () => {
  const [wren, moss] = await campOfNamed(["Wren", "Moss"]);
  await wren.addLog(LINE);
  const sessions = [sessionOf({ start: tokyo("09:00"), end: tokyo("10:30") })];
  const phone = await open({
    time: server.clock.now(),
    viewport: { width: 320, height: 568 },
    prepare: signedInAs(server.address, moss, { sessions }),
  });
  await phone.shows("hint", /add your log/);
  assert.equal(await phone.page.getByTestId("news-line").count(), 0);
  await phone.page.clock.fastForward("00:09");
  await phone.shows("news-line", `Wrenearlier${LINE}`);
});
