import { open } from "node:fs/promises";

/** Resolves once all that was written to a file is on disk. */
export async function flush(path) {
  const handle = await open(path, "r+");
  await handle.sync().finally(() => handle.close());
}
