import { runStatements } from "./runStatements.js";

export function addSessionLedger(db) {
  return runStatements(db, [
    `create table session_gaps (
      user_id text not null references users (id) on delete cascade,
      after_version bigint not null,
      before_version bigint not null,
      primary key (user_id, before_version))`,
    `alter table users add column session_bytes bigint not null default 0`,
    `update users set session_bytes = (
      select coalesce(sum(octet_length(content)), 0) from sessions where user_id = users.id)
      where session_count > 0`,
  ]);
}
