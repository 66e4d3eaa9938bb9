import { exec, fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { createApi } from "./api.js";
import { createStorage } from "./storage.js";

const ROOT = new URL("../../..", import.meta.url);
const CLI = fileURLToPath(new URL("../../../server/cli.js", import.meta.url));

function launch(args, env, { script = CLI, execArgv = [] } = {}) {
  const child = fork(script, args, {
    env: { PORT: "0", ...env },
    execArgv,
    silent: true,
  });
  const run = { child, output: "" };
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (text) => (run.output += text));
  run.ended = once(child, "close").then(([code]) => ({
    code,
    output: run.output,
  }));
  return run;
}

/** Runs a `focus-camp` command to its end, and gives { code, output }. */
export function runCommand(args, env) {
  return launch(args, env).ended;
}

/** Runs a line as an operator who pastes it into a terminal in the checkout. Rejects if it fails. */
export function runInShell(line, env) {
  return promisify(exec)(line, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...env },
  });
}

/** The `focus-camp` server as a process of its own. It printed its `greeting` on starting, and `kill(signal)` gives { code, output }. */
export async function startServerProcess(env, options) {
  const run = launch([], { OWNER_RIGHTS: "local", ...env }, options);
  const greeting = await new Promise((resolve, reject) => {
    run.child.stdout.once("data", () => resolve(run.output));
    run.ended.then(({ output }) => reject(new Error(output)));
  });
  const [, address] = greeting.match(/running at (\S+)/);
  function kill(signal = "SIGKILL") {
    run.child.kill(signal);
    return run.ended;
  }
  return { address, greeting, api: createApi(address), child: run.child, kill };
}

/** Storage for one test, as createStorage gives, with a `launch()` of a server process on it. */
export async function storageFor(t, url) {
  const storage = await createStorage(url);
  t.after(storage.remove);
  async function launch() {
    const server = await startServerProcess(storage.env);
    t.after(() => server.kill());
    return server;
  }
  return { ...storage, launch };
}
