// A report stays in the moderator's queue, unsigned, when its reporter's account goes.
import { runStatements } from "./runStatements.js";

const ON_POSTGRES = [
  `alter table reports
    alter column reporter_id drop not null,
    drop constraint reports_reporter_id_fkey,
    add foreign key (reporter_id) references users (id) on delete set null`,
];

// SQLite can't change a constraint, so the table is made again.
const ON_SQLITE = [
  `create table earlier_reports as select * from reports`,
  `drop table reports`,
  `create table reports (
    id text primary key,
    reporter_id text references users (id) on delete set null,
    target_user_id text references users (id) on delete cascade,
    target_type text not null,
    target_id text not null,
    reported_text text not null,
    reason text not null,
    note text not null,
    is_closed integer not null default 0,
    created_at text not null)`,
  `insert into reports select * from earlier_reports`,
  `drop table earlier_reports`,
  `create index reports_by_reporter on reports (reporter_id, created_at)`,
  `create index reports_by_target on reports (target_user_id)`,
];

export function keepReportsOfDeletedAccounts(db, { isPostgres }) {
  return runStatements(db, isPostgres ? ON_POSTGRES : ON_SQLITE);
}
