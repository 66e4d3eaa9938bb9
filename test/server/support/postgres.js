import { execFile } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const VERSIONS_DIR = "/usr/lib/postgresql";
const execute = promisify(execFile);

const binDir = (existsSync(VERSIONS_DIR) ? readdirSync(VERSIONS_DIR) : [])
  .map((version) => join(VERSIONS_DIR, version, "bin"))
  .findLast((dir) => existsSync(join(dir, "initdb")));

/** A reason to skip tests that start their own PostgreSQL, or false. */
export const WITHOUT_POSTGRES =
  !binDir && `PostgreSQL isn't installed in ${VERSIONS_DIR}`;

export async function findFreePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** Starts a throwaway PostgreSQL on loopback. Gives its `url`, `stop`, `start` and `remove`. */
export async function startPostgres() {
  if (WITHOUT_POSTGRES) throw new Error(WITHOUT_POSTGRES);
  const dir = mkdtempSync(join(tmpdir(), "focus-camp-postgres-"));
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid() === 0;
  if (isRoot) await execute("chown", ["postgres", dir]);
  function run(program, ...args) {
    const command = [join(binDir, program), "-D", dir, ...args];
    const [file, ...rest] = isRoot
      ? ["runuser", "-u", "postgres", "--", ...command]
      : command;
    return execute(file, rest, { cwd: dir });
  }

  const port = await findFreePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300 -c fsync=off`;
  const start = () =>
    run("pg_ctl", "start", "-w", "-l", join(dir, "log"), "-o", options);
  const stop = (mode = "fast") => run("pg_ctl", "stop", "-w", "-m", mode);
  await run(
    "initdb",
    "--no-sync",
    "-A",
    "trust",
    "-U",
    "postgres",
    "-E",
    "UTF8",
    "--locale=C.UTF-8",
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(dir, "postmaster.pid"))) await stop("immediate");
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
