import { randomUUID } from "node:crypto";

import { ANIMALS } from "../../rules/account/profile.js";
import { SECOND } from "../../rules/time/units.js";
import { usableZone } from "../../rules/time/zones.js";
import { COMMENTS, NAMES, PURSUITS, SAMPLE_CAMPS } from "./cast.js";
import { pick, registerSampleMember } from "./sampleMember.js";

const OPENING_STATES = ["focus", "focus", "break", "focus", "idle", "focus"];
const GOALS = [60, 45, 120, 90, 30];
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

async function pitchCamp({ size, logs, ...fields }, members) {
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
  for (const member of others) await member.post(`/camps/${camp.id}/join`);
  for (const [index, member] of members.slice(0, logs).entries()) {
    await member.addLog(nth(COMMENTS, index + size));
  }
  return members.slice(logs);
}

/**
 * Fills a server that accepts local receipts with sample camps, whose members
 * work, rest and add firewood. Gives a function that stops them.
 */
export async function populateDemo(address) {
  const members = await Promise.all(
    NAMES.map((name, index) =>
      registerSampleMember(address, profileOf(name, index)),
    ),
  );
  const unplaced = [...members];
  const yetToLog = [];
  for (const camp of SAMPLE_CAMPS)
    yetToLog.push(await pitchCamp(camp, unplaced.splice(0, camp.size)));
  members.forEach((member, index) => member.start(nth(OPENING_STATES, index)));

  // A log now and then in each lit camp, so that a visitor sees one being added.
  const logger = setInterval(() => {
    for (const waiting of yetToLog.filter(
      (_, index) => SAMPLE_CAMPS[index].logs > 0,
    )) {
      waiting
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
