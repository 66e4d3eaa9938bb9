import fc from "fast-check";
import Papa from "papaparse";
import * as v from "valibot";

import {
  BERLIN,
  fixture,
  GOODTIME,
  importing,
  now,
  utc,
} from "../../test/support/importing.js";
import {
  manyEntries,
  togglCsv,
  togglRows,
} from "../../test/support/imports.js";
import { holds } from "../../test/support/properties.js";
import { endOf, focusTime, startOf } from "../sessions/session.js";
import {
  ExchangedSessionSchema,
  toExchangedSession,
} from "../sessions/sessionExchange.js";
import { MINUTE, SECOND } from "../time/units.js";
import { readImportFile } from "./readFile.js";

const tracker = (...rows) =>
  ["activity name,time started,time ended", ...rows].join("\n");
const spanOf = (session) => [startOf(session), endOf(session)];

test.each([
  [
    "forest-iso.csv",
    "Forest",
    4230,
    "05-11T11:15:20.125",
    ["Piano", undefined],
  ],
  ["forest-java.csv", "Forest", 3300, "10-25T00:40:07", ["Klavier", undefined]],
  ["goodtime-2", "Goodtime", 4200, "05-11T05:15", [undefined, "Español"]],
  ["goodtime-3.csv", "Goodtime", 4020, "05-11T05:15", ["Piano", "Español"]],
  ["goodtime-3.json", "Goodtime", 4020, "05-11T05:15", ["Piano", "Español"]],
  ["toggl.csv", "Toggl Track", 4230, "05-11T05:15", [undefined, "Español"]],
  ["clockify.csv", "Clockify", 4230, "05-11T05:15", ["Piano", "Español"]],
  [
    "simple-time-tracker.csv",
    "Simple Time Tracker",
    4230,
    "05-11T05:15",
    ["Piano", "Español"],
  ],
  ["focus-camp.csv", "Focus Camp", 4230, "05-11T05:15", ["=Piano", "Español"]],
])("%s is read", async (name, source, seconds, firstStart, subjects) => {
  const { sessions, ...summary } = await importing(fixture(name));
  expect(summary).toMatchObject({
    source,
    count: 2,
    focusTime: seconds * SECOND,
    lacksSeconds: false,
  });
  expect(focusTime(sessions[0]) + focusTime(sessions[1])).toBe(
    seconds * SECOND,
  );
  expect([startOf(sessions[0])]).toEqual(utc(`2026-${firstStart}`));
  expect(sessions.map(({ subject }) => subject)).toEqual(subjects);
  for (const session of sessions) {
    expect(
      v.parse(ExchangedSessionSchema, toExchangedSession(session)).origin,
    ).toBe("imported");
  }
});

test("a day stays in the offset that it was lived in", async () => {
  const zoneOf = async (name) =>
    (await importing(fixture(name))).sessions[0].timeZone;
  expect(await zoneOf("forest-iso.csv")).toBe("Etc/GMT+4");
  expect(await zoneOf("forest-java.csv")).toBe(BERLIN);
});

test("every row that is left out is counted under its reason", async () => {
  const { count, leftOut } = await importing(
    tracker(
      "a,2026-05-11 09:00,2026-05-11 10:00",
      "a,2026-05-11 09:00,2026-05-11 10:00",
      "a,2026-05-11 09:10,2026-05-11 09:20",
      "",
      "a,2026-02-30 09:00,2026-02-30 10:00",
      "a,46153.375,46153.4",
      "a,2029-05-11 09:00,2029-05-11 10:00",
      "a,2026-06-01 09:00,2026-06-09 10:00",
      "a,2026-07-01 09:00,2026-07-01 08:00",
      "a,2026-08-01 09:00,2026-08-01 09:00",
      "a,b,2026-09-01 09:00,2026-09-01 10:00",
    ),
  );
  expect(count).toBe(1);
  expect(leftOut).toEqual({
    repeated: { count: 1, row: 3 },
    overlap: { count: 1, row: 4 },
    badTime: { count: 2, row: 6, text: "2026-02-30 09:00" },
    future: { count: 1, row: 8 },
    tooLong: { count: 1, row: 9 },
    backwards: { count: 1, row: 10 },
    empty: { count: 1, row: 11 },
    tooWide: { count: 1, row: 12 },
  });
});

test.each([
  [/empty/, "\ufeff\r\n"],
  [/no rows/, tracker()],
  [/isn’t an export/, "name,age\nMia,30"],
  [/Forest, but has no “Is Success”/, "Start Time,End Time,Tag\n1,2,3"],
  [/two columns named “time ended”/, `${tracker()},Time Ended\n1,2,3,4`],
  [/Row 2 has a quotation mark/, tracker('"a,1,2', "b,1,2")],
  [/row 2 .* UTF-8/, tracker("Espa\ufffdol,2026-05-11 09:00,2026-05-11 10:00")],
  [/isn’t text in UTF-8/, "PK\x03\x04\0\0"],
  [/cut short/, '[{"end":"2026'],
  [/Restore/, '{"format":"focus-camp"}'],
  [
    /row 2 has 13\/5\/2026, and row 3 has 5\/14\/2026/,
    tracker(
      "a,13/5/2026 9:00,13/5/2026 9:30",
      "a,5/14/2026 9:00,5/14/2026 9:30",
    ),
  ],
  [/at most 200,000 rows/, tracker("a\n".repeat(200_001))],
])("a file is refused with %s", async (cause, text) => {
  await expect(readImportFile(text)).rejects.toThrow(cause);
});

test("the order of a date comes from the whole file, or is asked about", async () => {
  const doubtful = "a,02/03/2026 09:00,02/03/2026 10:00";
  const read = (...rows) => readImportFile(tracker(...rows));
  expect((await read(doubtful)).question).toEqual({
    written: "02/03/2026",
    readings: [
      { order: "dayFirst", date: "2026-03-02" },
      { order: "monthFirst", date: "2026-02-03" },
    ],
  });
  expect(
    (await read(doubtful, "a,13/03/2026 09:00,13/03/2026 10:00")).order,
  ).toBe("dayFirst");
  expect(
    (await read(doubtful, "a,02/03/2026 23:00,02/04/2026 01:00")).order,
  ).toBe("monthFirst");
  const { question } = await read("a,26/02/13 09:00,26/02/13 10:00");
  expect(question.readings.map(({ date }) => date)).toEqual([
    "2013-02-26",
    "2026-02-13",
  ]);
});

test("times that clocks skipped or showed twice keep their length", async () => {
  const { sessions } = await importing(
    tracker(
      "a,2025-03-30 01:45,2025-03-30 03:10",
      "a,2026-03-29 02:30,2026-03-29 03:10",
      "a,2026-10-25 02:40,2026-10-25 02:15",
    ),
  );
  expect(sessions.map(spanOf)).toEqual([
    utc("2025-03-30T00:45", "2025-03-30T01:10"),
    utc("2026-03-29T01:30", "2026-03-29T02:10"),
    utc("2026-10-25T00:40", "2026-10-25T01:15"),
  ]);
});

test.each([
  ['"Rain" twice, slowly', "plain"],
  ['"never closed', "plain"],
  ['"opened here', 'closed here"'],
  ["one, two\n\nthree, four\nfive", "true,true"],
])("Goodtime's bare notes %j and %j cost no row", async (first, second) => {
  const text = `${GOODTIME}\n2026-05-11T10:00,20,0,a,${first},false,false\n2026-05-11T09:00,10,0,b,${second},false,false`;
  const { focusTime: time, leftOut } = await importing(text);
  expect([time, leftOut]).toEqual([30 * MINUTE, {}]);
});

test.each([
  ["Maths, algebra,", "Maths, algebra", 0],
  ["Art,craft,", "Art,craft", 0],
  ["Maths, algebra,read, then summarise", "Maths, algebra", 0],
  ["Maths, algebra,one\ntwo, three", "Maths, algebra", 0],
  ["Piano,scales, slowly", "Piano", 0],
  ["Piano,scales,\nslowly", "Piano", 0],
  ["Maths,pages 1,2", "Maths", 0],
  [",one,two", undefined, 0],
  ["Art,craft,glue", "Art", 1],
])("Goodtime's label and note %j give %j", async (cells, subject, doubts) => {
  const { sessions, doubtfulLabelCount } = await importing(
    `${GOODTIME}\n2026-05-11T09:00,20,0,${cells},false,false\n2026-05-11T10:00,20,0,Maths,,false,false`,
  );
  expect([sessions[0].subject, doubtfulLabelCount]).toEqual([subject, doubts]);
});

test("Clockify's breaks aren't focus", async () => {
  const { count, leftOut } = await importing(
    [
      "Start Date,Start Time,End Date,End Time,Duration (h),Type",
      "2026-05-11,09:00,2026-05-11,10:00,1:00,Regular",
      "2026-05-11,10:00,2026-05-11,10:30,0:30,Break",
    ].join("\n"),
  );
  expect([count, leftOut]).toEqual([1, { break: { count: 1, row: 3 } }]);
});

test("labels take the member's spelling and renamings, and a long one is cut", async () => {
  const labels = [" MATHS ", "Sums", "🦊".repeat(61), "piano", "Piano"];
  const text = togglCsv(
    manyEntries(5, now)
      .reverse()
      .map((entry, index) => ({ ...entry, label: labels[index] })),
    { timeZone: BERLIN },
  );
  const subjectList = JSON.stringify([
    { name: "Maths", formerNames: ["Sums"] },
  ]);
  const { sessions, ...summary } = await importing(text, { subjectList });
  expect(sessions.map(({ subject }) => subject)).toEqual([
    "Maths",
    "Maths",
    "🦊".repeat(60),
    "piano",
    "piano",
  ]);
  expect(summary).toMatchObject({ subjectCount: 3, cutLabelCount: 1 });
});

test("a long file is read in steps, and loses no row between them", async () => {
  const fractions = [];
  const text = togglCsv(manyEntries(9000, now));
  const { records } = await readImportFile(text, (part) =>
    fractions.push(part),
  );
  expect(records.filter(({ reason }) => !reason)).toHaveLength(9000);
  expect(records.at(-1).number).toBe(9001);
  expect(fractions.length).toBeGreaterThan(6);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});

test("however a spreadsheet saves it, a file gives the same sessions", () => {
  const entries = manyEntries(5, Date.parse("2026-05-15T02:00:07+09:00"));
  const anySaving = fc.record({
    date: fc.constantFrom(
      "YYYY/M/D",
      "M/D/YYYY",
      "DD.MM.YYYY",
      "M/D/YY",
      "DD-MMM-YY",
      "MMMM D, YYYY",
    ),
    time: fc.constantFrom(
      "H:mm:ss",
      "h:mm:ss A",
      "hh:mm:ss\u202fa",
      "HH.mm.ss",
    ),
    delimiter: fc.constantFrom(",", ";", "\t"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
    lead: fc.constantFrom("", "\ufeff", "sep=;\n", "My hours\n\n"),
    columns: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
  });
  return holds(
    fc.asyncProperty(anySaving, async ({ lead, columns, ...saving }) => {
      const [header, ...rows] = togglRows(entries, saving).map((cells) =>
        columns.map((place) => cells[place]),
      );
      const text = Papa.unparse(
        [header.map((name) => ` ${name.toUpperCase()}`), ...rows],
        saving,
      );
      const { sessions } = await importing(lead + text, {
        timeZone: "Asia/Tokyo",
      });
      expect(sessions.map(spanOf).reverse()).toEqual(
        entries.map(({ from, to }) => [from, to]),
      );
    }),
  );
});
