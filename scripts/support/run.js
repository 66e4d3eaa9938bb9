// These scripts run before anything is installed, so they use only Node itself.
import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
const PROGRESS_INTERVAL = 10_000;

/** Runs a program in the project, showing its output, or only its errors if it `isQuiet`. Rejects if it fails. */
export async function run(command, args, { env, cwd = ROOT, isQuiet } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ["inherit", isQuiet ? "ignore" : "inherit", "inherit"],
    // npm is a batch file on Windows.
    shell: process.platform === "win32" && command === "npm",
  });
  const [code, signal] = await once(child, "exit");
  if (code !== 0)
    throw new Error(
      `${path.basename(command)} ${args.join(" ")} failed (${code ?? signal})`,
    );
}

export function runNode(args, options) {
  return run(process.execPath, args, options);
}

export function runExpo(args, { env, ...options } = {}) {
  return runNode([path.join(ROOT, "node_modules/expo/bin/cli"), ...args], {
    isQuiet: true,
    ...options,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1", ...env },
  });
}

/** Does a long step, saying so every few seconds. */
export async function withProgress(title, step) {
  const startedAt = Date.now();
  const seconds = () => Math.round((Date.now() - startedAt) / 1000);
  console.log(`${title}…`);
  const interval = setInterval(
    () => console.log(`${title}: ${seconds()} s so far`),
    PROGRESS_INTERVAL,
  );
  try {
    await step();
    console.log(`${title}: done in ${seconds()} s`);
  } finally {
    clearInterval(interval);
  }
}

/** Runs a script's work, ending with one line instead of a stack if it fails. */
export async function script(work) {
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
