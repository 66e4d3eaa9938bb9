import { sessionOf, tokyo } from "../../test/support/sessions.js";
import { sessionsAsCsv } from "./sessionsCsv.js";

test("each session is a row in its own local time, and no cell is a formula", () => {
  const sessions = [
    sessionOf({
      id: "first",
      origin: "added",
      subject: '=1+1, "数学"',
      start: tokyo("23:30"),
      breaks: [[tokyo("23:50"), tokyo("2027-01-13T00:10")]],
      end: tokyo("2027-01-13T00:40:30"),
    }),
    sessionOf({
      id: "-A1",
      start: tokyo("2027-01-13T09:00"),
      plannedMinutes: 25,
    }),
  ];
  expect(
    sessionsAsCsv(sessions, tokyo("2027-01-13T09:10")).split("\r\n"),
  ).toEqual([
    "\ufeffDate,Start,End,Focus minutes,Focus seconds,Break seconds,Mode,Planned minutes,State,Time zone,Session id,Subject,Origin",
    `2027-01-12,2027-01-12 23:30:00,2027-01-13 00:40:30,50,3030,1200,countUp,,finished,Asia/Tokyo,first,"'=1+1, ""数学""",added`,
    `2027-01-13,2027-01-13 09:00:00,,10,600,0,remaining,25,running,Asia/Tokyo,"'-A1",,`,
  ]);
});
