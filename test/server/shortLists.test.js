import assert from "node:assert/strict";
import { test } from "node:test";

import { LEAVING } from "../../rules/presence/presence.js";
import { lengthenList } from "../../rules/presence/shortList.js";
import { sharedServer } from "./support/suite.js";
import { waitUntil } from "./support/waitUntil.js";

const server = sharedServer();

test("a socket that asks for short lists hears what the others do, with changes of state as rows", async () => {
  const {
    camp,
    owner,
    members: [member],
  } = await server.api.campOf(2);
  const plain = await owner.connect();
  const short = await owner.connect({
    auth: { token: owner.token, shortLists: true },
  });
  const phone = await member.connect();
  await phone.checkIn("focus", 5);
  await plain.sees(member);
  await phone.checkIn("break", 6);
  await plain.sees(member, ({ state }) => state === "break");
  await member.ask("PUT /presence", LEAVING);
  for (const client of [plain, short])
    await waitUntil(() => client.traces[member.id]);

  const [plainLists, shortLists] = [plain, short].map((client) =>
    client.all("presence:list"),
  );
  assert.deepEqual(plainLists.filter(Array.isArray), []);
  assert.deepEqual(shortLists.filter(Array.isArray), [
    [[member.id, "break", 6]],
  ]);
  assert.deepEqual(shortLists.map(lengthenList), plainLists);

  await member.ask(`POST /camps/${camp.id}/leave`);
  await short.hears("fire:level", ({ memberCount }) => memberCount === 1);
});
