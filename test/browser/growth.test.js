import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR } from "../../rules/time/units.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { assertAccessible } from "./support/access.js";
import { withServerAndPhones } from "./support/member.js";
import { storing } from "./support/storage.js";

const { server, open, openAs } = withServerAndPhones();

const piece = ({ page }, name) => page.getByTestId(`piece-${name}`).first();

test("a campmate's log builds the next step live, which arrives once and is kept for offline", async () => {
  server.clock.set(tokyo("20:00"));
  const { camp, owner, members } = await server.api.campOf(2);
  await server.sql(
    `update camps set lit_nights = 99, total_logs = 300 where id = '${camp.id}'`,
  );
  const phone = await openAs(owner, { time: server.clock.now() });
  await piece(phone, "waterwheel").waitFor();
  assert.equal(await piece(phone, "treehouse").count(), 0);

  await members[0].addLog();
  await phone.shows("arrival", /treehouse/);
  await piece(phone, "treehouse").waitFor();
  await phone.page.getByTestId("arrival").waitFor({ state: "detached" });

  await phone.context.route(/\/(me|camps|socket\.io)\b/, (route) =>
    route.abort(),
  );
  await phone.context.routeWebSocket(/./, (socket) => socket.close());
  await phone.page.reload();
  await piece(phone, "treehouse").waitFor();
  assert.equal(await phone.page.getByTestId("arrival").count(), 0);
  await phone.page.getByTestId("signpost").click();
  await phone.sees("100 lit nights · 301 logs");
  await phone.sees("After 100 more lit nights");
  await assertAccessible(phone.page);
});

test("the meadow grows by an earlier version's days, and its rock opens Records", async () => {
  const sessions = Array.from({ length: 13 }, (_, index) => {
    const start = Date.now() - (index + 2) * 9 * DAY;
    return sessionOf({ start, end: start + 2 * HOUR, timeZone: "UTC" });
  });
  const phone = await open({
    prepare: storing(server.address, { sessions }),
  });
  await phone.shows("arrival", /vegetable patch/);
  await phone.page.getByTestId("rock").click();
  await phone.page.getByRole("heading", { name: "Records" }).waitFor();
});
