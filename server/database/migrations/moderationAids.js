// A moderator sets one flag by hand. These triggers mark the camps that it
// touches, which the running servers then count again.
import { runStatements } from "./runStatements.js";

const MARK_CAMPS =
  "update camps set needs_recount = 1, list_revision = list_revision + 1";

const TRIGGERS = [
  {
    name: "firewood_moderated",
    on: "update of is_hidden on firewood",
    action: `${MARK_CAMPS} where id = new.camp_id`,
  },
  {
    name: "user_moderated",
    on: "update of is_suspended, is_name_hidden on users",
    action: `${MARK_CAMPS} where id in (select camp_id from firewood where user_id = new.id)`,
  },
];

const OPEN_REPORTS = `create view open_reports as
  select reports.id, reports.created_at, reason, note, target_type, target_id,
    reported_text, coalesce(target_user_id, camps.owner_id) as target_user_id, reporter_id
  from reports
  left join camps on target_type = 'camp' and camps.id = target_id
  where is_closed = 0`;

function sqliteTrigger({ name, on, action }) {
  return [`create trigger ${name} after ${on} begin ${action}; end`];
}

function postgresTrigger({ name, on, action }) {
  return [
    `create function ${name}() returns trigger language plpgsql
      as $$ begin ${action}; return null; end $$`,
    `create trigger ${name} after ${on} for each row execute function ${name}()`,
  ];
}

export function createModerationAids(db, { isPostgres }) {
  return runStatements(db, [
    OPEN_REPORTS,
    ...TRIGGERS.flatMap(isPostgres ? postgresTrigger : sqliteTrigger),
  ]);
}
