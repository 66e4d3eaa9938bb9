// Search finds any part of a word, in any script, so the index holds each run of
// one to three characters. An entry's key is its place in the results, which lets
// the database read the first page and stop, however many camps match.
// A lit camp has a second entry, for its place once the fire is out, so that
// nothing has to be rewritten at midnight for search to be right.
import { sql } from "kysely";

import { CAMPS_PER_PAGE, searchWords } from "../../rules/campSearch.js";
import { HIGHEST_FIRE_LEVEL } from "../../rules/fire.js";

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

function presentPlace(now) {
  const level = sql`case when fire_ends_at > ${now} then fire_level else 0 end`;
  return sql`((${sql.lit(HIGHEST_FIRE_LEVEL)} - ${level}) * ${sql.lit(SIZES)}
    + ${sql.lit(SIZES - 1)} - member_count) * ${sql.lit(SERIALS)} + serial`;
}

function placesOf(camp) {
  if (!camp?.isPublic) return [];
  return [...new Set([camp.fireLevel, 0])].map((level) => placeOf(camp, level));
}

function lettersOf(word) {
  // SQLite would split at ASCII punctuation, but not at its full-width twins.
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

function gramsOfQuery(words) {
  const grams = words
    .map(lettersOf)
    .flatMap((letters) =>
      runsOf(letters, Math.min(letters.length, LONGEST_GRAM)),
    );
  return grams.length
    ? [...new Set(grams)].slice(0, MOST_QUERY_GRAMS)
    : [EVERY_CAMP];
}

function hasGrams(grams, isPostgres) {
  if (isPostgres)
    return sql`(string_to_array(grams, ' ') collate "C") @> ${grams}`;
  return sql`camp_search match ${grams.map((gram) => `"${gram}"`).join(" ")}`;
}

async function removeEntries(trx, places) {
  for (const place of places)
    await trx.deleteFrom("campSearch").where("rowid", "=", place).execute();
}

/** The index's rows for a camp. */
export function entriesOf(camp) {
  const grams = gramsOfText(camp.searchText);
  return placesOf(camp).map((rowid) => ({ rowid, grams }));
}

/** Brings a camp's entries up to date. `before` is the camp as it was last indexed. */
export async function indexCamp(trx, camp, before) {
  const [places, oldPlaces] = [placesOf(camp), placesOf(before)];
  if (
    camp.searchText === before?.searchText &&
    places.join() === oldPlaces.join()
  )
    return;
  await removeEntries(trx, oldPlaces);
  if (places.length)
    await trx.insertInto("campSearch").values(entriesOf(camp)).execute();
}

export function unindexCamp(trx, camp) {
  return removeEntries(trx, placesOf(camp));
}

/** One page of the camps that match, as { camps, nextCursor }. */
export async function searchCamps(
  db,
  { q, cursor, viewerId, now, isPostgres },
) {
  const words = searchWords(q);
  const contains = (word) =>
    sql`${sql.raw(isPostgres ? "strpos" : "instr")}(search_text, ${word}) > 0`;
  // A cross join makes SQLite start from the index.
  const { rows } = await sql`
    select camps.*, camp_search.rowid as place
    from camp_search cross join camps
    where ${sql.join([hasGrams(gramsOfQuery(words), isPostgres), ...words.map(contains)], sql` and `)}
      and camp_search.rowid > ${BigInt(cursor)}
      and serial = camp_search.rowid % ${sql.lit(SERIALS)}
      and ${presentPlace(now)} - camp_search.rowid = 0
      and is_hidden = 0
      and not exists (
        select 1 from memberships
        where camp_id = camps.id and user_id = ${viewerId ?? ""} and status = 'banned')
    order by camp_search.rowid
    limit ${sql.lit(CAMPS_PER_PAGE + 1)}`.execute(db);
  const camps = rows.slice(0, CAMPS_PER_PAGE);
  return {
    camps,
    nextCursor: rows.length > camps.length ? String(camps.at(-1).place) : null,
  };
}
