import { deserialize } from "node:v8";

import { Piscina } from "piscina";

import { Refusal } from "../../rules/api/refusals.js";
import { readUpload } from "../../rules/sessions/sessionSync.js";
import { slicesOf } from "./slices.js";

function* unpack(packed) {
  for (const slice of packed) yield deserialize(slice);
}

/**
 * `read(body, { userId, now })` gives a sync's `cursor` and `limit`, its `rejected` sessions,
 * and the others in `slices`. A large body comes as bytes, which a worker thread reads.
 */
export function createUploads() {
  const worker = new Piscina({
    filename: new URL("uploadWorker.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10000,
  });

  async function readLarge(bytes, uploader) {
    const { refusal, packed, ...rest } = await worker.run(
      { bytes, uploader },
      { transferList: [bytes.buffer] },
    );
    if (refusal) throw new Refusal(refusal.error, refusal);
    return { ...rest, slices: unpack(packed) };
  }

  function read(body, uploader) {
    if (Buffer.isBuffer(body)) return readLarge(body, uploader);
    const { sessions, ...rest } = body;
    const { accepted, rejected } = readUpload(sessions, uploader);
    return { ...rest, rejected, slices: slicesOf(accepted) };
  }

  return { read, close: () => worker.destroy() };
}
