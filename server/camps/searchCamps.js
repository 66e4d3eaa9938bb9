import { sql } from "kysely";

import { CAMPS_PER_PAGE, searchWords } from "../../rules/camps/campSearch.js";
import {
  burnsUntil,
  END_OF_LIT_PLACES,
  gramsOfQuery,
  presentPlace,
  SERIAL_OF_PLACE,
} from "./searchIndex.js";

const LEADING_ENTRIES = 1500;

// A source is SQL for the entries after a place that have a term of
// each group, joined to their camps.
function sqliteSources(groups, after) {
  const query = groups
    .map((terms) => `("${terms.join('" OR "')}")`)
    .join(" AND ");
  // A cross join makes SQLite start from the index, which it reads in order.
  return [
    sql`(select rowid as place from camp_search where camp_search match ${query} and rowid > ${after})
      cross join camps on serial = ${SERIAL_OF_PLACE}`,
  ];
}

// PostgreSQL's text index has no order, so it is slow for a common word. But such a
// word fills a page from the leading entries, and those are tried first.
// "offset 0" keeps the planner from rearranging a step.
function postgresSources(groups, after) {
  const query = groups.map((terms) => `(${terms.join(" | ")})`).join(" & ");
  const hasGrams = sql`grams @@ ${query}::tsquery`;
  const leading = sql`select rowid as place from (
      select * from camp_search where rowid > ${after} order by rowid limit ${sql.lit(LEADING_ENTRIES)}
    ) as entries where ${hasGrams}`;
  const all = sql`select rowid as place from (
      select rowid from camp_search where ${hasGrams} offset 0
    ) as entries where rowid > ${after} order by rowid offset 0`;
  return [leading, all].map(
    (places) => sql`(${places}) as places
      cross join lateral (select * from camps where serial = ${SERIAL_OF_PLACE} offset 0) as camps`,
  );
}

// There are only as many as there are time zones, so this hops from each to the next.
async function findComingFireEnds(db, now) {
  // The literal makes the partial index apply.
  const firstAfter = (instant) =>
    sql`select min(fire_ends_at) from camps where fire_ends_at > ${instant} and fire_ends_at > 0`;
  const { rows } = await sql`with recursive ends (instant) as (
      ${firstAfter(now)}
      union all
      select (${firstAfter(sql`instant`)}) from ends where instant is not null
    ) select instant from ends where instant is not null`.execute(db);
  return rows.map(({ instant }) => instant);
}

// The results are the camps whose fires still burn, and then the rest.
async function stretchesAfter(db, place, now) {
  if (place >= END_OF_LIT_PLACES) return [{ marks: [], after: place }];
  const unlit = { marks: [], after: END_OF_LIT_PLACES };
  const ends = await findComingFireEnds(db, now);
  if (ends.length === 0) return [unlit];
  return [{ marks: [ends.map(burnsUntil)], after: place }, unlit];
}

// The first source that has `count` camps gives them, or else the last gives what it has.
async function readSources(db, sources, conditions, count) {
  let rows;
  for (const source of sources) {
    ({ rows } = await sql`select camps.*, place from ${source}
      where ${sql.join(conditions, sql` and `)}
      order by place limit ${sql.lit(count)}`.execute(db));
    if (rows.length === count) break;
  }
  return rows;
}

/** One page of the camps that match, as { camps, nextCursor }. */
export async function searchCamps(
  db,
  { q, cursor, viewerId, now, isPostgres },
) {
  const words = searchWords(q);
  const [sourcesOf, positionOf] = isPostgres
    ? [postgresSources, sql`strpos`]
    : [sqliteSources, sql`instr`];
  const conditions = [
    ...words.map((word) => sql`${positionOf}(search_text, ${word}) > 0`),
    sql`${presentPlace(now)} - place = 0`,
    sql`is_hidden = 0`,
    sql`camps.id not in (select camp_id from memberships where user_id = ${viewerId ?? ""} and status = 'banned')`,
  ];

  const grams = gramsOfQuery(words).map((gram) => [gram]);
  const rows = [];
  for (const { marks, after } of await stretchesAfter(
    db,
    BigInt(cursor),
    now,
  )) {
    const sources = sourcesOf([...grams, ...marks], after);
    const missing = CAMPS_PER_PAGE + 1 - rows.length;
    rows.push(...(await readSources(db, sources, conditions, missing)));
    if (rows.length > CAMPS_PER_PAGE) break;
  }
  const camps = rows.slice(0, CAMPS_PER_PAGE);
  return {
    camps,
    nextCursor: rows.length > camps.length ? String(camps.at(-1).place) : null,
  };
}
