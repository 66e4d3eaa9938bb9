import { sql } from "kysely";

import { CAMPS_PER_PAGE, searchWords } from "../../rules/camps/campSearch.js";
import { gramsOfQuery, presentPlace, SERIAL_OF_PLACE } from "./searchIndex.js";

const LEADING_ENTRIES = 1500;

// A source is SQL for the entries after a place that have some grams, joined to their camps.
function sqliteSources(grams, after) {
  const query = grams.map((gram) => `"${gram}"`).join(" ");
  // A cross join makes SQLite start from the index, which it reads in order.
  return [
    sql`(select rowid as place from camp_search where camp_search match ${query} and rowid > ${after})
      cross join camps on serial = ${SERIAL_OF_PLACE}`,
  ];
}

// PostgreSQL's text index has no order, so it is slow for a common word. But such a
// word fills a page from the leading entries, and those are tried first.
// "offset 0" keeps the planner from rearranging a step.
function postgresSources(grams, after) {
  const hasGrams = sql`grams @@ ${grams.join(" & ")}::tsquery`;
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

  let rows;
  for (const source of sourcesOf(gramsOfQuery(words), BigInt(cursor))) {
    ({ rows } = await sql`select camps.*, place from ${source}
      where ${sql.join(conditions, sql` and `)}
      order by place limit ${sql.lit(CAMPS_PER_PAGE + 1)}`.execute(db));
    if (rows.length > CAMPS_PER_PAGE) break;
  }
  const camps = rows.slice(0, CAMPS_PER_PAGE);
  return {
    camps,
    nextCursor: rows.length > camps.length ? String(camps.at(-1).place) : null,
  };
}
