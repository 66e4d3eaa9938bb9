import { fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { createApi } from "./api.js";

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

/** The `focus-camp` server as a process of its own. `kill(signal)` gives { code, output }. */
export async function startServerProcess(env, options) {
  const run = launch([], { OWNER_RIGHTS: "local", ...env }, options);
  const address = await new Promise((resolve, reject) => {
    run.child.stdout.on("data", () =>
      resolve(run.output.match(/running at (\S+)/)[1]),
    );
    run.ended.then(({ output }) => reject(new Error(output)));
  });
  function kill(signal = "SIGKILL") {
    run.child.kill(signal);
    return run.ended;
  }
  return { address, api: createApi(address), child: run.child, kill };
}
