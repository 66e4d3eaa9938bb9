import assert from "node:assert/strict";
import { after, afterEach, before, test } from "node:test";

import {
  sampleCamp,
  sampleMember,
  sampleMembers,
} from "../../bench/scene/sampleCamp.js";
import { serveRig } from "../../bench/scene/serveRig.js";
import { launchChromium } from "../../scripts/support/chromium.js";
import { eventually, handsOn } from "./support/phone.js";

const SMALL = { width: 320, height: 568 };

let browser, rig, context;
const errors = [];

before(
  async () =>
    ([browser, rig] = await Promise.all([launchChromium(), serveRig()])),
);
after(() => Promise.all([browser.close(), rig.close()]));
afterEach(async () => {
  await context.close();
  assert.deepEqual(errors.splice(0), []);
});

async function openWorld(props, options) {
  context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    ...options,
  });
  context.on("weberror", (event) => errors.push(event.error()));
  const page = await context.newPage();
  await page.goto(rig.address);
  const show = (changes) =>
    page.evaluate((next) => globalThis.showWorld(next), changes);
  await show(props);
  await page.getByTestId("fire").waitFor();
  return {
    ...handsOn(page),
    show,
    fireX: async () => (await page.getByTestId("fire").boundingBox()).x,
    animals: page.getByTestId(/^animal-/),
    presses: () => page.evaluate(() => globalThis.presses),
    /** How often in a second the page is restyled, and how many CSS animations then run. */
    motion: () =>
      page.evaluate(async () => {
        let changes = 0;
        const observer = new MutationObserver(() => changes++);
        observer.observe(document, {
          subtree: true,
          attributeFilter: ["style"],
        });
        await new Promise((resolve) => setTimeout(resolve, 1000));
        observer.disconnect();
        const playing = document
          .getAnimations()
          .filter(({ playState }) => playState !== "paused");
        return { changes, animations: playing.length };
      }),
  };
}

function footprintsOf(count) {
  return sampleMembers(count).map((member) => ({
    ...member,
    id: `log-${member.userId}`,
  }));
}

test("the sky, the fire and the animals are named for what they show", async () => {
  const { page, button, show } = await openWorld(sampleCamp(3));
  assert.match(
    await page.getByTestId("sky").getAttribute("aria-label"),
    /^Day/,
  );
  for (const name of [
    "Campfire, level 2",
    "Quiet Fox (you), working",
    "Sunny Rabbit, working",
    "Misty Bear, on a break",
  ])
    await button(name).waitFor();

  await show({ isNight: true, isInCamp: false, fireLevel: 0, others: [] });
  await button("Campfire, level 1").waitFor();
  assert.match(
    await page.getByTestId("sky").getAttribute("aria-label"),
    /^Night/,
  );
});

test("on a small screen, twelve animals, the fire and five paw prints each take a thumb's tap", async () => {
  const footprints = footprintsOf(5);
  const { page, presses } = await openWorld(
    {
      ...sampleCamp(12),
      isNight: true,
      fireLevel: 3,
      isFireInviting: true,
      footprints,
      isPaused: true,
    },
    { viewport: SMALL, hasTouch: true },
  );
  const targets = [
    ["fire", "fire"],
    ...sampleMembers(12, 0).map(({ userId }) => [
      `animal-${userId}`,
      `animal ${userId}`,
    ]),
    ...footprints.map(({ id }) => [`paw-prints-${id}`, `footprint ${id}`]),
  ];
  for (const [testId] of targets) {
    const { x, y, width, height } = await page
      .getByTestId(testId)
      .boundingBox();
    assert.ok(
      width >= 44 && height >= 44 && x >= 0 && x + width <= SMALL.width,
      testId,
    );
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  }
  await eventually(async () =>
    assert.deepEqual(
      await presses(),
      targets.map(([, press]) => press),
    ),
  );
});

test("a name opens its animal, a trace its member, and the kettle answers", async () => {
  const { page, tap, button, show, presses, counts } = await openWorld({
    ...sampleCamp(2),
    traces: sampleMembers(6, 2),
  });
  await page.getByText("Sunny Rabbit").click();
  await tap("Misty Bear, here earlier today");
  assert.deepEqual(await presses(), ["animal m1", "trace m2"]);

  const pitch = await page.getByTestId("trace-m2").boundingBox();
  await show({
    others: [sampleMember(1), { ...sampleMember(2), wasHere: true }],
  });
  await counts("trace-m2", 0);
  assert.equal((await page.getByTestId("animal-m2").boundingBox()).x, pitch.x);

  await tap("Kettle");
  await button("The kettle whistles").waitFor();
  await button("Kettle").waitFor();
});

test("a newcomer walks in from the edge, and can be tapped on the way", async () => {
  const { page, show, presses, sees } = await openWorld(sampleCamp(1));
  // The walk goes only as far as the clock is moved, however slow this machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await show({ others: [sampleMember(1)] });
  const rabbit = page.getByTestId("animal-m1");
  assert.ok((await rabbit.boundingBox()).x >= 390);
  await page.clock.runFor(1800);
  const { x, y } = await rabbit.boundingBox();
  assert.ok(x < 360);
  assert.equal(await page.getByText("Sunny Rabbit").count(), 0);
  await page.mouse.click(x + 20, y + 36);
  assert.deepEqual(await presses(), ["animal m1"]);
  await page.clock.resume();
  await sees("Sunny Rabbit");
});

test("those who leave are out of reach at once, and fade when the connection drops", async () => {
  const { page, show, counts } = await openWorld(sampleCamp(8));
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await show({ others: [], isOffline: true });
  await counts(/^animal-/, 1);
  const visible = () =>
    page
      .locator("img[src*=bear]")
      .evaluateAll((images) =>
        images.map((image) => image.checkVisibility({ opacityProperty: true })),
      );
  await eventually(async () => assert.deepEqual(await visible(), [false]));
  await page.clock.resume();
  await eventually(async () => assert.deepEqual(await visible(), []));
});

test("a camp of 200 mounts few animals, and all of them can be reached", async () => {
  const { page, animals, button, tap, fireX } = await openWorld(
    sampleCamp(200),
    { viewport: { width: 1200, height: 800 }, reducedMotion: "reduce" },
  );
  const [home, met] = [await fireX(), new Set()];
  for (const side of ["left", "right"]) {
    const onward = page.getByRole("button", { name: `more to the ${side}` });
    for (;;) {
      const mounted = await animals.evaluateAll((elements) =>
        elements.map(({ dataset }) => dataset.testid),
      );
      assert.ok(mounted.length <= 32);
      mounted.forEach((testId) => met.add(testId));
      if ((await onward.count()) === 0) break;
      const label = await onward.getAttribute("aria-label");
      await onward.click();
      await button(label).waitFor({ state: "detached" });
    }
    await tap("Back to the fire");
    await button("Back to the fire").waitFor({ state: "detached" });
    assert.equal(await fireX(), home);
  }
  assert.equal(met.size, 200);
});

test("a drag, the wheel and the arrow keys pan a crowd, and a drag is no tap", async () => {
  const { page, fireX, presses } = await openWorld(sampleCamp(60), {
    reducedMotion: "reduce",
  });
  async function pansLeft(act) {
    const before = await fireX();
    await act();
    await eventually(async () => assert.ok((await fireX()) < before - 80));
  }
  await pansLeft(async () => {
    await page.getByTestId("animal-m1").hover();
    await page.mouse.down();
    await page.mouse.move(150, 560, { steps: 12 });
    await page.mouse.up();
  });
  await pansLeft(() => page.mouse.wheel(120, 0));
  await pansLeft(() =>
    page.getByRole("button", { name: "more to the right" }).press("ArrowRight"),
  );
  assert.deepEqual(await presses(), []);
});

test("your log brings the view back to the fire, shows its comment as text, and leaves paw prints", async () => {
  const { page, show, fireX, counts, shows } = await openWorld({
    ...sampleCamp(40),
    isNight: true,
  });
  const home = await fireX();
  await page.mouse.move(200, 600);
  await page.mouse.wheel(500, 0);
  await eventually(async () => assert.ok((await fireX()) < 0));

  const log = { ...sampleMember(0), id: "mine", comment: "<b>あ</b> done" };
  await show({ newLogs: [log], footprints: [log], fireLevel: 3 });
  await shows("log-bubble", "Quiet Fox<b>あ</b> done");
  await eventually(async () => assert.equal(await fireX(), home));
  await counts("paw-prints-mine", 1);
  await counts("log-bubble", 0);
});

test("the scene moves on its beat alone, and stops while paused and under reduced motion", async () => {
  const { page, show, motion } = await openWorld({
    ...sampleCamp(8),
    isNight: true,
    isFireInviting: true,
  });
  const moves = () =>
    eventually(async () => {
      const { changes, animations } = await motion();
      assert.ok(changes >= 7 && changes <= 9, `${changes} changes`);
      assert.equal(animations, 0);
    });
  const holdsStill = () =>
    eventually(async () =>
      assert.deepEqual(await motion(), { changes: 0, animations: 0 }),
    );
  await moves();
  await show({ isPaused: true, others: sampleMembers(7, 20) });
  await holdsStill();
  await show({ isPaused: false, isNight: false });
  await moves();
  await page.emulateMedia({ reducedMotion: "reduce" });
  await holdsStill();
});
