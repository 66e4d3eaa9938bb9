import { randomUUID } from "node:crypto";

import { ANIMALS } from "../../rules/account/profile.js";
import { SECOND } from "../../rules/time/units.js";
import { usableZone } from "../../rules/time/zones.js";
import { openDatabase } from "../../server/database/openDatabase.js";
import { COMMENTS, NAMES, PURSUITS, SAMPLE_CAMPS } from "./cast.js";
import { addLastNight } from "./lastNight.js";
import { pick, registerSampleMember } from "./sampleMember.js";

const OPENING_STATES = ["focus", "focus", "break", "focus", "idle", "focus"];
const GOALS = [60, 45, 120, 90, 30];
const SPARKERS_PER_CAMP = 3;
const LOG_EVERY = 75 * SECOND;

const nth = (choices, index) => choices[index % choices.length];

function profileOf(displayName, index) {
  return {
    displayName,
    animal: nth(ANIMALS, index),
    bio: `A sample character, ${nth(PURSUITS, index)}`,
    goalMinutes: nth(GOALS, index),
  };
}

async function pitchCamp(
  db,
  { size, logs, earlyBirds = 0, lastNight, past, ...fields },
  members,
) {
  const [owner, ...others] = members;
  await owner.post("/owner-rights", {
    store: "local",
    productId: "owner_1y",
    transactionId: randomUUID(),
  });
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { camp } = await owner.post("/camps", {
    ...fields,
    timeZone: usableZone(timeZone, Date.now()),
  });
  // No route makes a camp older.
  if (past)
    await db.updateTable("camps").set(past).where("id", "=", camp.id).execute();
  for (const member of others) await member.post(`/camps/${camp.id}/join`);
  if (lastNight) await addLastNight(db, camp, members, lastNight);
  for (const [index, member] of members.slice(0, logs).entries()) {
    await member.addLog(nth(COMMENTS, index + size));
  }
  for (const member of members.slice(0, earlyBirds)) await member.workAndGo();
  return {
    staying: members.slice(earlyBirds),
    yetToLog: logs > 0 ? members.slice(Math.max(logs, earlyBirds)) : [],
  };
}

/**
 * Fills a server that accepts local receipts with sample camps, whose members
 * work, rest and add firewood. `storage` names its database, as openDatabase takes it.
 * Gives a function that stops them.
 */
export async function populateDemo(address, storage) {
  const members = await Promise.all(
    NAMES.map((name, index) =>
      registerSampleMember(address, profileOf(name, index)),
    ),
  );
  const unplaced = [...members];
  const camps = [];
  const { db } = await openDatabase(storage);
  for (const camp of SAMPLE_CAMPS)
    camps.push(await pitchCamp(db, camp, unplaced.splice(0, camp.size)));
  await db.destroy();
  camps
    .flatMap(({ staying }) => staying)
    .forEach((member, index) => member.start(nth(OPENING_STATES, index)));
  for (const { staying } of camps)
    staying
      .slice(0, SPARKERS_PER_CAMP)
      .forEach((member, place) => member.answerLogs(place));

  // A log now and then in each lit camp, so that a visitor sees one being added.
  const logger = setInterval(() => {
    for (const { yetToLog } of camps) {
      yetToLog
        .shift()
        ?.addLog(pick(COMMENTS))
        .catch(({ message }) =>
          console.error(`A sample log failed: ${message}`),
        );
    }
  }, LOG_EVERY);

  return function stopDemo() {
    clearInterval(logger);
    members.forEach((member) => member.stop());
  };
}
