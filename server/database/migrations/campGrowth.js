import { runStatements } from "./runStatements.js";

// A deleted account takes its footprints along, and a member who leaves lowers
// the day's fire, so each night counts by whichever of the two remembers more.
const COUNT_EARLIER_NIGHTS = `
  update camps
  set lit_nights = earned.nights, total_logs = earned.logs, last_lit_date = earned.last_date
  from (
    select camp_id, count(*) as nights, sum(logs) as logs, max(date) as last_date
    from (
      select camp_id, date, max(logs) as logs
      from (
        select camp_id, camp_date as date, count(*) as logs from firewood group by camp_id, camp_date
        union all
        select camp_id, date, case when log_count > 0 then log_count else 1 end from fires
      ) as remembered
      group by camp_id, date
    ) as lit
    group by camp_id
  ) as earned
  where earned.camp_id = camps.id`;

export function addCampGrowth(db) {
  return runStatements(db, [
    `alter table camps add column lit_nights integer not null default 0`,
    `alter table camps add column total_logs integer not null default 0`,
    `alter table camps add column last_lit_date text not null default ''`,
    COUNT_EARLIER_NIGHTS,
  ]);
}
