import { serialize } from "node:v8";

import { Refusal } from "../../rules/api/refusals.js";
import { readRequest } from "../../rules/api/request.js";
import { readUpload, SyncSchema } from "../../rules/sessions/sessionSync.js";
import { parseJson } from "../http/parseJson.js";
import { slicesOf } from "./slices.js";

export default function readLargeUpload({ bytes, uploader }) {
  try {
    const { sessions, ...rest } = readRequest(
      SyncSchema,
      parseJson(bytes) ?? undefined,
    );
    const { accepted, rejected } = readUpload(sessions, uploader);
    // Packed, or the main thread would have to build all of them as they arrive.
    return { ...rest, rejected, packed: slicesOf(accepted).map(serialize) };
  } catch (error) {
    // A thrown one would arrive as a plain error.
    if (error instanceof Refusal) return { refusal: error.body };
    throw error;
  }
}
