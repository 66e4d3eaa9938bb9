// What restoring and importing share.
import { pickFile } from "../../device/files";
import { pause } from "../../device/pause";
import { startOf } from "../../rules/sessions/session";
import { monthsHolding } from "../../rules/storage/sessionShelves";
import { runTask } from "./backupStore";

const SESSIONS_PER_SLICE = 1000;

/** Asks for a file, and runs `job(file)` as a task. */
export async function runTaskOnFile(task, job) {
  // A picker may never answer, so nothing counts as running until it has.
  const picking = pickFile();
  if ((await picking.catch(() => true)) === null) return;
  await runTask(task, async () => {
    const file = await picking;
    try {
      return await job(file);
    } finally {
      file.release();
    }
  });
}

/** Sessions as `slices` that each touch few shelves, and the `months` that may hold them. */
export async function sliceSessions(sessions) {
  const sorted = [...sessions].sort((a, b) => startOf(a) - startOf(b));
  const [slices, months] = [[], new Set()];
  for (let from = 0; from < sorted.length; from += SESSIONS_PER_SLICE) {
    if (from > 0) await pause(0);
    slices.push(sorted.slice(from, from + SESSIONS_PER_SLICE));
    for (const month of monthsHolding(slices.at(-1))) months.add(month);
  }
  return { slices, months: [...months] };
}
