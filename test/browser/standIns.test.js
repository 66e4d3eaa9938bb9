import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";

import { ROOT } from "../../scripts/support/run.js";
import { ensureWebBuild } from "../../scripts/support/webBuild.js";
import { startTestServer } from "../server/support/testServer.js";
import { sessionOf, tokyo } from "../support/sessions.js";
import { seesScene, submitCredentials } from "./support/camps.js";
import { eventually } from "./support/phone.js";
import { storedSessions, storing } from "./support/storage.js";
import { withPhones } from "./support/suite.js";

const FOLDER = ".cache/stand-ins";
const open = withPhones();

before(() =>
  ensureWebBuild({ folder: FOLDER, env: { EXPO_PUBLIC_STAND_INS: "1" } }),
);

function holdsStandIns(folder) {
  const scripts = path.join(ROOT, folder, "_expo/static/js/web");
  return readdirSync(scripts).some((name) =>
    readFileSync(path.join(scripts, name), "utf8").includes("Lantern Lake"),
  );
}

test("only the build that asks for stand-ins has them", () => {
  assert.deepEqual(
    [holdsStandIns(FOLDER), holdsStandIns("dist")],
    [true, false],
  );
});

test("with stand-ins, a camp works without the API and apart from real records", async (t) => {
  const server = await startTestServer({ webDir: path.join(ROOT, FOLDER) });
  t.after(() => server.close());
  const real = sessionOf({ start: tokyo("09:00"), end: tokyo("09:25") });
  const apiCalls = [];
  const phone = await open(server.address, {
    time: tokyo("12:00"),
    reducedMotion: "reduce",
    async prepare(page) {
      await storing(server.address, { sessions: [real] })(page);
      page.on("websocket", (socket) => apiCalls.push(socket.url()));
      page.on("request", (request) => {
        if (request.resourceType() === "xhr") apiCalls.push(request.url());
      });
    },
  });
  const animals = phone.page.getByTestId(/^animal-/);
  const seesCompany = () =>
    eventually(async () => assert.ok((await animals.count()) > 3));
  await phone.sees("Demo: camps and members are made up");

  await phone.tap("Camps");
  await phone.tap("Join Lantern Lake");
  const email = "anyone@example.com";
  await submitCredentials(phone, "Sign in", { email, password: "wrong" });
  await phone.sees("Wrong email or password");
  await submitCredentials(phone, "Sign in", { email, password: "anything" });
  await seesScene(phone, "Lantern Lake");
  await seesCompany();

  await phone.tap("Start");
  await phone.page.clock.fastForward("25:00");
  await phone.button("Start again").waitFor();
  await phone.page.reload();
  await seesScene(phone, "Lantern Lake");
  await seesCompany();
  await phone.tap("Campfire, level 2");
  await phone.counts("footprint", 2);

  assert.deepEqual(apiCalls, []);
  assert.deepEqual(
    (await storedSessions(phone.page)).map(({ id, userId }) => [id, userId]),
    [[real.id, null]],
  );
});
