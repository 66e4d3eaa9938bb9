import { runStatements } from "./runStatements.js";

// A spark that is taken back keeps its row, so that sending it again isn't news.
export function addSparks(db) {
  return runStatements(db, [
    `create table sparks (
      id text primary key,
      footprint_id text not null references firewood (id) on delete cascade,
      sender_id text not null references users (id) on delete cascade,
      author_id text not null,
      is_taken_back integer not null default 0,
      is_told integer not null default 0,
      created_at text not null,
      unique (footprint_id, sender_id))`,
    `create index sparks_by_sender on sparks (sender_id)`,
    `create index sparks_to_tell on sparks (author_id, created_at) where is_told = 0`,
  ]);
}
