import { Readable } from "node:stream";

import * as v from "valibot";

import { REPLIES } from "../../rules/api/replies.js";
import {
  sessionsToSend,
  syncSummary,
  toDownload,
} from "../../rules/sessions/syncAnswer.js";
import { oneByOne, slicesOf } from "./slices.js";

const SessionsSchema = REPLIES.sync.entries.sessions;
const SummarySchema = v.omit(REPLIES.sync, ["sessions"]);

/** The JSON of a list or an object without its brackets. */
function contentsOf(schema, value) {
  return JSON.stringify(v.parse(schema, value)).slice(1, -1);
}

/** The JSON of `syncReply(account, answer)`, checked and written in slices. */
export async function writeReply(account, answer) {
  const lists = [];
  for await (const slice of oneByOne(slicesOf(sessionsToSend(answer)))) {
    const sent = slice.map((session) => toDownload(session, answer.now));
    const comma = lists.length > 0 ? "," : "";
    lists.push(Buffer.from(comma + contentsOf(SessionsSchema, sent)));
  }
  const summary = contentsOf(SummarySchema, syncSummary(account, answer));
  const pieces = [
    Buffer.from('{"sessions":['),
    ...lists,
    Buffer.from(`],${summary}}`),
  ];
  // Joining megabytes would hold others up, and a stream is compressed however short it is.
  return lists.length > 1 ? Readable.from(pieces) : Buffer.concat(pieces);
}
