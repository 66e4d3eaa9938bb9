import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { searchableText, searchWords } from "../../rules/camps/campSearch.js";
import { sharedServer } from "./support/suite.js";

const server = sharedServer();

async function search(q) {
  const found = [];
  let cursor = "";
  while (cursor !== null) {
    const page = await server.api.ask(
      `GET /camps?${new URLSearchParams({ q, cursor })}`,
    );
    found.push(...page.camps);
    cursor = page.nextCursor;
  }
  return found;
}
const namesFor = async (q) => (await search(q)).map(({ name }) => name);

test("search finds text as people type it", async () => {
  await server.api.campOf(1, {
    name: "Café Straße",
    purpose: "ＴＯＥＩＣ",
    description: "毎朝プログラミングの勉強\n100% snake_case",
  });
  await server.api.campOf(1, {
    name: "Decoy",
    description: "1000 snakeXcase 強い",
  });
  const typed = [
    "CAFE",
    " café ",
    "cafe\u0301",
    "strasse",
    "toeic",
    "ｃａｆｅ",
    "勉強",
    "朝",
    "ぷろぐら",
    "ﾌﾟﾛｸﾞﾗ",
    "100%",
    "%",
    "_",
    "e_c",
    "toeic　cafe",
  ];
  for (const q of typed)
    assert.deepEqual(await namesFor(q), ["Café Straße"], q);
  for (const q of [
    "cafe decoy",
    "c%e",
    "every",
    '"',
    "' or 1=1 --",
    "caf*",
    "\\",
  ])
    assert.deepEqual(await namesFor(q), [], q);
});

test("search follows edits, and leaves private and closed camps out", async () => {
  const { camp, owner } = await server.api.campOf(1, { name: "Alder" });
  const edit = (change) => owner.ask(`PATCH /camps/${camp.id}`, change);
  await edit({ name: "Rowan" });
  assert.deepEqual(
    [await namesFor("alder"), await namesFor("rowan")],
    [[], ["Rowan"]],
  );
  await edit({ isPublic: false });
  assert.deepEqual(await namesFor("rowan"), []);
  await edit({ isPublic: true });
  assert.deepEqual(await namesFor("rowan"), ["Rowan"]);
  await owner.ask(`DELETE /camps/${camp.id}`);
  assert.deepEqual(await namesFor("rowan"), []);
});

test("camps rank by fire and then members, and by members alone after their midnight", async () => {
  const ranked = async () =>
    (await search("ranked")).map(
      ({ name, fireLevel }) => `${name} ${fireLevel}`,
    );
  for (const [name, size, isLit] of [
    ["small", 1, true],
    ["large", 6, false],
    ["middle", 5, true],
    ["little", 2, false],
  ]) {
    const { owner } = await server.api.campOf(size, {
      name,
      purpose: "ranked",
    });
    if (isLit) await owner.addLog();
  }
  assert.deepEqual(await ranked(), [
    "small 3",
    "middle 1",
    "large 0",
    "little 0",
  ]);
  server.clock.set("2027-01-13T00:00:00+09:00");
  assert.deepEqual(await ranked(), [
    "large 0",
    "middle 0",
    "little 0",
    "small 0",
  ]);
});

test("the pages of any search hold just the camps that contain its words, once each", async () => {
  const unit = fc.constantFrom(..."aAbé%_\"'\\*{, 勉強ガ🦊");
  const text = (maxLength) =>
    fc.string({ unit, minLength: 1, maxLength, size: "max" });
  for (const description of fc.sample(text(60), { seed: 7, numRuns: 30 })) {
    await server.api.campOf(1, { name: "Sample", description });
  }
  const all = await search("");
  assert.equal(all.filter(({ name }) => name === "Sample").length, 30);
  await fc.assert(
    fc.asyncProperty(text(5), async (q) => {
      const matching = all.filter((camp) =>
        searchWords(q).every((word) => searchableText(camp).includes(word)),
      );
      assert.deepEqual(await search(q), matching);
    }),
    { seed: 7, numRuns: 150 },
  );
});

test("pages run on from the fires of every time zone to the camps whose midnight has passed", async () => {
  server.clock.set("2027-02-01T23:00:00+09:00");
  const zones = ["Asia/Tokyo", "Asia/Kolkata", "Europe/Paris"];
  const names = Array.from({ length: 33 }, (_, index) => `zoned ${index}`);
  for (const [index, name] of names.entries()) {
    const timeZone = zones[index % zones.length];
    const { owner } = await server.api.campOf(1, { name, timeZone });
    await owner.addLog();
  }
  assert.deepEqual(await namesFor("zoned"), names);
  server.clock.set("2027-02-02T00:00:00+09:00");
  const inTokyo = names.filter((_, index) => index % zones.length === 0);
  assert.deepEqual(await namesFor("zoned"), [
    ...names.filter((name) => !inTokyo.includes(name)),
    ...inTokyo,
  ]);
});
