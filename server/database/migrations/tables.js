// Flags are 0 or 1, and the times that a moderator reads are ISO 8601 text, so
// that the same SQL works on both databases.
import { runStatements } from "./runStatements.js";

const FLAG = "integer not null default 0";
const OWNED_BY_USER = "text not null references users (id) on delete cascade";
const OWNED_BY_CAMP = "text not null references camps (id) on delete cascade";

const ACCOUNTS = [
  `create table users (
    id text primary key,
    email text not null unique,
    password_hash text not null,
    display_name text not null,
    animal text not null,
    bio text not null,
    goal_minutes integer not null,
    appear_mode text not null,
    time_zone text not null,
    last_log_date text,
    session_count integer not null default 0,
    session_version bigint not null default 0,
    is_suspended ${FLAG},
    is_name_hidden ${FLAG},
    is_bio_hidden ${FLAG},
    created_at text not null)`,
  `create table tokens (
    hash text primary key,
    user_id ${OWNED_BY_USER},
    created_at text not null)`,
  `create index tokens_by_user on tokens (user_id, created_at)`,
  `create table owner_rights (
    user_id ${OWNED_BY_USER} primary key,
    product_id text not null check (product_id in ('owner_1m', 'owner_1y')),
    expires_at text not null check (expires_at like '2___-__-__%'),
    is_refunded ${FLAG})`,
  // A receipt outlives its account, so that it can't be used again.
  `create table receipts (
    store text not null,
    transaction_id text not null,
    user_id text references users (id) on delete set null,
    product_id text not null,
    created_at text not null,
    primary key (store, transaction_id))`,
  `create index receipts_by_user on receipts (user_id)`,
  `create table sessions (
    user_id ${OWNED_BY_USER},
    id text not null,
    version bigint not null,
    started_at bigint not null,
    content text not null,
    primary key (user_id, id))`,
  `create unique index sessions_by_version on sessions (user_id, version)`,
  `create index sessions_by_start on sessions (user_id, started_at)`,
  `create table held_reports (user_id text primary key, content text not null)`,
];

const camps = (serial) => [
  `create table camps (
    serial ${serial},
    id text not null unique,
    name text not null,
    purpose text not null,
    description text not null,
    search_text text not null,
    owner_id text references users (id) on delete set null,
    is_public ${FLAG},
    member_cap integer not null,
    time_zone text not null,
    invite_code text not null unique,
    member_count integer not null default 0,
    log_count integer not null default 0,
    fire_level integer not null default 0,
    fire_ends_at bigint not null default 0,
    list_revision integer not null default 0,
    needs_recount ${FLAG},
    is_hidden ${FLAG},
    created_at text not null)`,
  `create index camps_by_owner on camps (owner_id)`,
  `create index camps_by_fire_end on camps (fire_ends_at) where fire_ends_at > 0`,
  `create index camps_to_recount on camps (needs_recount) where needs_recount = 1`,
  `create table memberships (
    camp_id ${OWNED_BY_CAMP},
    user_id ${OWNED_BY_USER},
    status text not null check (status in ('active', 'banned')),
    joined_at text not null,
    primary key (camp_id, user_id))`,
  `create index memberships_by_user on memberships (user_id)`,
  `create unique index one_camp_each on memberships (user_id) where status = 'active'`,
  `create table firewood (
    id text primary key,
    camp_id ${OWNED_BY_CAMP},
    user_id ${OWNED_BY_USER},
    request_id text,
    date text not null,
    camp_date text not null,
    display_name text not null,
    animal text not null,
    comment text not null,
    minutes_that_day integer not null,
    goal_minutes integer not null,
    is_hidden ${FLAG},
    created_at text not null,
    unique (user_id, date),
    unique (user_id, request_id))`,
  `create index firewood_by_camp on firewood (camp_id, camp_date)`,
  `create index firewood_by_member on firewood (user_id, camp_id, camp_date)`,
  `create table fires (
    camp_id ${OWNED_BY_CAMP},
    date text not null,
    log_count integer not null,
    member_count integer not null,
    primary key (camp_id, date))`,
];

const SAFETY = [
  `create table blocks (
    blocker_id ${OWNED_BY_USER},
    blocked_id ${OWNED_BY_USER},
    created_at text not null,
    primary key (blocker_id, blocked_id))`,
  `create index blocks_by_blocked on blocks (blocked_id)`,
  `create table reports (
    id text primary key,
    reporter_id ${OWNED_BY_USER},
    target_user_id text references users (id) on delete cascade,
    target_type text not null,
    target_id text not null,
    reported_text text not null,
    reason text not null,
    note text not null,
    is_closed ${FLAG},
    created_at text not null)`,
  `create index reports_by_reporter on reports (reporter_id, created_at)`,
  `create index reports_by_target on reports (target_user_id)`,
];

const SQLITE_ONLY = [
  `create virtual table camp_search using fts5 (
    grams, tokenize = 'ascii', detail = none, content = '', contentless_delete = 1)`,
];

const POSTGRES_ONLY = [
  `create table camp_search (rowid bigint primary key, grams tsvector not null)`,
  `create index camp_search_by_gram on camp_search using gin (grams) with (fastupdate = off)`,
  `create unlogged table rate_limits (
    key text primary key,
    points integer not null default 0,
    expire bigint)`,
  `create unlogged table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz default now(),
    payload bytea)`,
];

export function createTables(db, { isPostgres }) {
  return runStatements(db, [
    ...ACCOUNTS,
    ...camps(
      isPostgres ? "serial primary key" : "integer primary key autoincrement",
    ),
    ...SAFETY,
    ...(isPostgres ? POSTGRES_ONLY : SQLITE_ONLY),
  ]);
}
