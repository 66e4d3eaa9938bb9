import assert from "node:assert/strict";
import { test } from "node:test";

import { populateDemo } from "../../scripts/demo/populateDemo.js";
import { noonZone } from "../../scripts/demo/sampleMember.js";
import { readSettings } from "../../server/settings.js";
import { startTestServer } from "./support/testServer.js";
import { waitUntil } from "./support/waitUntil.js";

test("the demo has a fire of each level, old and new camps, traces, embers, sparks and all twelve animals", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  t.after(await populateDemo(server.address, readSettings(server.storage.env)));
  const { camps } = await server.api.ask("GET /camps");
  assert.deepEqual(
    camps.map(({ fireLevel }) => fireLevel),
    [3, 2, 1, 0, 0, 0],
  );
  assert.deepEqual(
    camps.map(({ litNights }) => litNights).sort((a, b) => b - a),
    [401, 35, 13, 8, 0, 0],
  );

  const visitor = await server.api.register({ timeZone: noonZone() });
  await visitor.join(camps[0]);
  const watcher = await visitor.connect();
  await waitUntil(
    () =>
      new Set(Object.values(watcher.members).map(({ animal }) => animal))
        .size === 12,
  );
  assert.equal(
    (await visitor.ask(`GET /camps/${camps[0].id}/footprints`)).footprints
      .length,
    7,
  );

  await visitor.join(camps[1]);
  await waitUntil(() => Object.keys(watcher.traces).length === 7);

  const glade = camps.find(({ name }) => name === "Ember Glade");
  await visitor.join(glade);
  const { lastNight } = await visitor.ask(
    `GET /camps/${glade.id}/footprints?include=lastNight`,
  );
  assert.deepEqual([lastNight.wasLit, lastNight.footprints.length], [true, 3]);
  const { footprint } = await visitor.addLog();
  const { spark } = await watcher.hears("spark:new");
  assert.equal(spark.footprintId, footprint.id);
});
