import { pluck } from "./contractClient.js";

export const SEND = "PUT /firewood/:id/spark";

export async function campWithLog(campOf, size) {
  const { id, owner, members } = await campOf(size);
  const [author, ...others] = members;
  const log = await author.addLog();
  return { id, owner, author, others, log };
}

export const untold = async (author) =>
  (await author.ask("GET /me/sparks")).sparks;

/** The senders that an author has yet to be told of, and those in their diary. */
export async function sendersKnownTo(author) {
  const { footprints } = await author.ask("GET /me/footprints");
  const inDiary = footprints.flatMap(({ sparks }) => sparks);
  return [await untold(author), inDiary].map((list) => pluck(list, "userId"));
}
