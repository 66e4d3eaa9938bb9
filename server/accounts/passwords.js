import { availableParallelism } from "node:os";

import { Piscina } from "piscina";

import { Refusal } from "../../rules/api/refusals.js";
import { clamp } from "../../rules/input/clamp.js";

const MOST_WAITING = 500;

/** Hashes and checks passwords in worker threads, leaving a core to everything else. */
export function createPasswords(cost = 10) {
  const workers = new Piscina({
    filename: new URL("passwordWorker.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: clamp(availableParallelism() - 1, 1, 4),
    idleTimeout: 10000,
  });

  function run(name, task) {
    if (workers.queueSize >= MOST_WAITING) throw new Refusal("busy");
    return workers.run(task, { name });
  }

  const hash = (password) => run("hash", { password, cost });

  async function matches(password, passwordHash) {
    if (passwordHash) return run("compare", { password, passwordHash });
    // An unknown email takes as long to refuse as a wrong password.
    await hash(password);
    return false;
  }

  return { hash, matches, close: () => workers.destroy() };
}
