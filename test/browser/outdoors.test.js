import assert from "node:assert/strict";
import { test } from "node:test";

import { outdoorsOn } from "../../rules/outdoors/outdoors.js";
import { addDays } from "../../rules/time/calendar.js";
import { withServerAndPhones } from "./support/member.js";
import { WORST } from "./support/outdoors.js";
import { eventually } from "./support/phone.js";

const { server, open, openAs } = withServerAndPhones();
const SOUND = "Ambient sound";
const SUMMER = { season: "summer", weather: "fair", visitor: null };

// Headless Chromium lets any page play, so this holds sound back as a browser does until a tap or a key.
function listen() {
  const playing = (window.playing = new Set());
  const { start, stop } = AudioBufferSourceNode.prototype;
  Object.assign(AudioBufferSourceNode.prototype, {
    start() {
      playing.add(this);
      start.call(this);
    },
    stop() {
      playing.delete(this);
      stop.call(this);
    },
  });
  let isTouched = false;
  for (const type of ["pointerup", "keydown"])
    window.addEventListener(type, () => (isTouched = true), true);
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      if (!isTouched) this.suspend();
    }
    resume() {
      return isTouched ? super.resume() : new Promise(() => {});
    }
  };
}

async function openListening() {
  const fetched = [];
  const phone = await open({
    outdoors: SUMMER,
    prepare(page) {
      page.on("request", (request) =>
        fetched.push(...(request.url().match(/(?<=ambience\/)\w+/) ?? [])),
      );
      return page.addInitScript(listen);
    },
  });
  const loopSeconds = () =>
    [...window.playing]
      .filter(({ loop, context }) => loop && context.state === "running")
      .map(({ buffer }) => buffer.duration)
      .sort((a, b) => a - b);
  return {
    ...phone,
    fetched,
    hears: (loops) =>
      eventually(async () =>
        assert.deepEqual(await phone.page.evaluate(loopSeconds), loops),
      ),
    showsOn: (pressed) =>
      phone.page.getByRole("button", { name: SOUND, pressed }).waitFor(),
  };
}

const STREAM_AND_BIRDS = [9, 23];

test("sound is fetched only once it is on, and is silent in the background", async () => {
  const phone = await openListening();
  await phone.showsOn(false);
  await phone.counts("sky", 1);
  assert.deepEqual(phone.fetched, []);
  await phone.tap(SOUND);
  await phone.hears(STREAM_AND_BIRDS);
  assert.deepEqual(phone.fetched, ["stream", "birds"]);
  await phone.setInForeground(false);
  await phone.hears([]);
  await phone.setInForeground(true);
  await phone.hears(STREAM_AND_BIRDS);
  await phone.tap(SOUND);
  await phone.hears([]);
  await phone.showsOn(false);
});

test("after a reload, sound waits for any tap, one on its own button too", async () => {
  const phone = await openListening();
  await phone.tap(SOUND);
  await phone.hears(STREAM_AND_BIRDS);
  for (const name of [SOUND, "Start"]) {
    await phone.page.reload();
    await phone.page.waitForFunction(() => window.playing.size === 2);
    await phone.showsOn(false);
    await phone.hears([]);
    await phone.tap(name);
    await phone.showsOn(true);
    await phone.hears(STREAM_AND_BIRDS);
  }
});

test("sound that can't be fetched shows as off, and a tap tries again", async () => {
  const phone = await openListening();
  await phone.page.route("**/ambience/**", (route) => route.abort());
  await phone.tap(SOUND);
  await eventually(() => assert.equal(phone.fetched.length, 2));
  await phone.showsOn(false);
  await phone.page.unroute("**/ambience/**");
  await eventually(async () => {
    if (phone.fetched.length === 2) await phone.tap(SOUND);
    assert.equal(phone.fetched.length, 4);
  });
  await phone.hears(STREAM_AND_BIRDS);
});

test("campmates on two sides of the date line have the camp's weather", async () => {
  const owner = await server.api.register({ timeZone: "Asia/Tokyo" });
  await owner.buyRight();
  const camp = await owner.createCamp();
  const mate = await server.api.register();
  await mate.join(camp);
  const snows = (date) =>
    outdoorsOn({ placeId: camp.id, date, season: "winter" }).weather === "snow";
  const date = Array.from({ length: 80 }, (_, day) =>
    addDays("2035-12-03", day),
  ).find((day) => snows(day) && !snows(addDays(day, -1)));

  for (const [member, timezoneId] of [
    [owner, "Asia/Tokyo"],
    [mate, "America/Santiago"],
  ]) {
    const time = `${date}T08:00+09:00`;
    const phone = await openAs(member, { time, timezoneId, outdoors: null });
    await phone.isNamed("sky", /^Day, .*\. Snow is falling/);
  }
});

test("rain takes no animal's taps", async () => {
  const phone = await open({ outdoors: WORST });
  await phone.isNamed("sky", /^Day, .*rain is falling\. Wild geese/);
  await phone.page.getByTestId(/^animal-/).click();
  await phone.page.getByRole("dialog").waitFor();
});
