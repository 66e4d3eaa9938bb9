// The files that can be imported.
import * as v from "valibot";

import { IdSchema, RecordedZoneSchema } from "../input/fields.js";
import { SESSION_FIELDS } from "../sessions/sessionFields.js";
import { HOUR, MINUTE, SECOND } from "../time/units.js";
import {
  readFlag,
  readGroupedNumber,
  readWholeNumber,
  unguarded,
} from "./cells.js";

const NO_FOREST_TAG = /^(unset|nicht gesetzt)$/i;
const CLOCK_LENGTH = /^(\d+):(\d\d?):(\d\d?)$/;

const orNull = (schema, value) => (v.is(schema, value) ? value : null);
const readId = (text) => orNull(IdSchema, unguarded(text));
const readZone = (text) => orNull(RecordedZoneSchema, unguarded(text));

function likelyLengthOf(text) {
  const [, hours, minutes, seconds] = text.match(CLOCK_LENGTH) ?? [];
  return hours && hours * HOUR + minutes * MINUTE + seconds * SECOND;
}

function readOwn(row) {
  const focus = row.value("focus", readGroupedNumber) * SECOND;
  const paused = row.value("paused", readGroupedNumber) * SECOND;
  return {
    id: row.value("id", readId),
    timeZone: row.value("timeZone", readZone),
    start: row.stamp("start"),
    // A session that was running has none.
    end: row.text("end") ? row.stamp("end") : undefined,
    length: focus + paused,
    paused,
    plannedMinutes: orNull(
      SESSION_FIELDS.plannedMinutes.schema,
      readWholeNumber(row.text("planned")),
    ),
    label: unguarded(row.text("label")),
  };
}

function readForest(row) {
  if (!row.value("hasGrown", readFlag)) return { reason: "failedTree" };
  return {
    start: row.stamp("start"),
    end: row.stamp("end"),
    label: row.text("label").replace(NO_FOREST_TAG, ""),
  };
}

function readGoodtime2(row, paused = 0) {
  return {
    end: row.stamp("end"),
    length: row.value("focus", readWholeNumber) * MINUTE + paused,
    paused,
    label: row.text("label"),
  };
}

function readGoodtime3(row) {
  if (row.value("isBreak", readFlag)) return { reason: "break" };
  return readGoodtime2(row, row.value("paused", readWholeNumber) * MINUTE);
}

function readTimeEntry(row) {
  return {
    start: row.stamp("start", "startTime"),
    end: row.stamp("end", "endTime"),
    likelyLength: likelyLengthOf(row.text("duration")),
    label: row.text("label").replace(/^-$/, ""),
  };
}

function readClockify(row) {
  const isBreak = row.text("kind").toLowerCase() === "break";
  return isBreak ? { reason: "break" } : readTimeEntry(row);
}

const TIME_ENTRY_COLUMNS = {
  start: ["Start date"],
  startTime: ["Start time"],
  end: ["End date", "Stop date"],
  endTime: ["End time", "Stop time"],
};

/**
 * The first format whose `columns` a header has is the file's.
 * - `columns` and `optional` give the headings that each cell can be under.
 * - `read(row)` gives the `reason` for leaving a row out, or its `label` and two
 *   of `start`, `end` and `length`. `paused` is the part that isn't focus.
 *   `likelyLength` only settles a time that clocks showed twice.
 * - `key` is part of its sessions' ids, and so never changes.
 */
export const FORMATS = [
  {
    name: "Focus Camp",
    columns: {
      id: [SESSION_FIELDS.id.heading],
      timeZone: [SESSION_FIELDS.timeZone.heading],
      start: ["Start"],
      end: ["End"],
      focus: ["Focus seconds"],
      paused: ["Break seconds"],
    },
    optional: {
      planned: [SESSION_FIELDS.plannedMinutes.heading],
      label: [SESSION_FIELDS.subject.heading],
    },
    read: readOwn,
  },
  {
    name: "Forest",
    key: "forest",
    columns: {
      start: ["Start Time"],
      end: ["End Time"],
      label: ["Tag"],
      hasGrown: ["Is Success"],
    },
    writesSeconds: true,
    read: readForest,
  },
  {
    name: "Goodtime",
    key: "goodtime",
    columns: {
      end: ["end"],
      focus: ["duration"],
      paused: ["interruptions"],
      label: ["label"],
      isBreak: ["is_break"],
    },
    optional: { unquotedNotes: ["notes"] },
    read: readGoodtime3,
  },
  {
    name: "Goodtime",
    key: "goodtime",
    columns: {
      end: ["time-of-completion"],
      focus: ["duration"],
      label: ["label"],
    },
    read: readGoodtime2,
  },
  {
    name: "Clockify",
    key: "entry",
    columns: {
      ...TIME_ENTRY_COLUMNS,
      duration: ["Duration (h)", "Duration (decimal)"],
    },
    optional: { label: ["Project"], kind: ["Type"] },
    read: readClockify,
  },
  {
    name: "Toggl Track",
    key: "entry",
    columns: TIME_ENTRY_COLUMNS,
    optional: { label: ["Project"], duration: ["Duration"] },
    writesSeconds: true,
    read: readTimeEntry,
  },
  {
    name: "Simple Time Tracker",
    key: "tracker",
    columns: {
      label: ["activity name"],
      start: ["time started"],
      end: ["time ended"],
    },
    optional: { duration: ["duration"] },
    writesSeconds: true,
    read: readTimeEntry,
  },
];
