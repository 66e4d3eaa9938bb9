// Search finds any part of a word, in any script, so the index holds each run of
// one to three characters. An entry's key is its place in the results, which lets
// the database read the first page and stop, however many camps match.
// A lit camp has a second entry, for its place once the fire is out, so that
// nothing has to be rewritten at midnight for search to be right. The first entry
// says when that is, so that search needn't read those that have burnt out.
import isEqual from "fast-deep-equal";
import { sql } from "kysely";

import { HIGHEST_FIRE_LEVEL } from "../../rules/firewood/fire.js";

const LONGEST_GRAM = 3;
const MOST_QUERY_GRAMS = 24;
// Longer than any gram, so no camp's text can make it.
const EVERY_CAMP = "every";
const SIZES = 256;
const SERIALS = 2 ** 32;
const FULL_WIDTH_OFFSET = 0xfee0;

function placeOf({ memberCount, serial }, fireLevel) {
  const rank =
    (HIGHEST_FIRE_LEVEL - fireLevel) * SIZES + (SIZES - 1 - memberCount);
  return BigInt(rank * SERIALS + serial);
}

/** Every lit camp's place comes before this one, and every other camp's after it. */
export const END_OF_LIT_PLACES = BigInt(HIGHEST_FIRE_LEVEL * SIZES * SERIALS);

/** The mark of the entries that hold until an instant. It too is longer than any gram. */
export function burnsUntil(fireEndsAt) {
  return `until${fireEndsAt}`;
}

/** SQL for the serial of the camp that an entry's `place` belongs to. */
export const SERIAL_OF_PLACE = sql`place % ${sql.lit(SERIALS)}`;

/** SQL for a camp's place at an instant. */
export function presentPlace(now) {
  const level = sql`case when fire_ends_at > ${now} then fire_level else 0 end`;
  return sql`((${sql.lit(HIGHEST_FIRE_LEVEL)} - ${level}) * ${sql.lit(SIZES)}
    + ${sql.lit(SIZES - 1)} - member_count) * ${sql.lit(SERIALS)} + serial`;
}

function placesOf(camp) {
  if (!camp?.isPublic) return [];
  return [...new Set([camp.fireLevel, 0])].map((level) => placeOf(camp, level));
}

function lettersOf(word) {
  // ASCII punctuation means something to both databases. Its full-width twins don't.
  const widen = (mark) =>
    String.fromCharCode(mark.charCodeAt(0) + FULL_WIDTH_OFFSET);
  return [...word.replace(/[!-/:-@[-`{-~]/g, widen)];
}

function runsOf(letters, length) {
  return letters
    .slice(length - 1)
    .map((_, start) => letters.slice(start, start + length).join(""));
}

function gramsOfText(searchText) {
  const grams = searchText
    .split(" ")
    .map(lettersOf)
    .flatMap((letters) =>
      [1, 2, LONGEST_GRAM].flatMap((length) => runsOf(letters, length)),
    );
  return [EVERY_CAMP, ...new Set(grams)].join(" ");
}

/** Grams that every camp containing these words has. */
export function gramsOfQuery(words) {
  const grams = words
    .map(lettersOf)
    .flatMap((letters) =>
      runsOf(letters, Math.min(letters.length, LONGEST_GRAM)),
    );
  return grams.length
    ? [...new Set(grams)].slice(0, MOST_QUERY_GRAMS)
    : [EVERY_CAMP];
}

async function removeEntries(trx, places) {
  for (const place of places)
    await trx.deleteFrom("campSearch").where("rowid", "=", place).execute();
}

/** The index's rows for a camp. */
export function entriesOf(camp) {
  const grams = gramsOfText(camp.searchText);
  return placesOf(camp).map((rowid) => ({
    rowid,
    grams:
      rowid < END_OF_LIT_PLACES
        ? `${burnsUntil(camp.fireEndsAt)} ${grams}`
        : grams,
  }));
}

/** Brings a camp's entries up to date. `before` is the camp as it was last indexed. */
export async function indexCamp(trx, camp, before) {
  const [places, oldPlaces] = [placesOf(camp), placesOf(before)];
  const isSame =
    camp.searchText === before?.searchText &&
    camp.fireEndsAt === before.fireEndsAt &&
    isEqual(places, oldPlaces);
  if (isSame) return;
  await removeEntries(trx, oldPlaces);
  if (places.length)
    await trx.insertInto("campSearch").values(entriesOf(camp)).execute();
}
