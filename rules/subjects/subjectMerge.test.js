import fc from "fast-check";
import * as v from "valibot";

import { subjectKey } from "./subject.js";
import {
  NO_SUBJECTS,
  readSubjectList,
  subjectFinder,
  SubjectListSchema,
  withSubjectAdded,
  withSubjectPutAway,
  withSubjectRenamed,
} from "./subjectList.js";
import { editedSubjectList, mergedSubjectList } from "./subjectMerge.js";

const add = (name) => (entries) => withSubjectAdded(entries, name);
const putAway = (name) => (entries) => withSubjectPutAway(entries, name);
const rename = (name, to) => (entries) => withSubjectRenamed(entries, name, to);

function edited(list, from, ...edits) {
  return edits.reduce(
    ({ text }, edit, index) => ({
      text: editedSubjectList(text, edit, from + index),
      editedAt: from + index,
    }),
    list,
  );
}

// Version 1.1.0 has the same edits, and carries along the times that it doesn't know.
function editedByOlderApp({ text }, editedAt, edit) {
  return { text: JSON.stringify(edit(JSON.parse(text))), editedAt };
}

const merged = (one, other) => readSubjectList(mergedSubjectList(one, other));
const EMPTY = { text: NO_SUBJECTS, editedAt: 0 };
const SHARED = edited(EMPTY, 10, add("Maths"), add("Latin"));

test("a name that is used again isn't swallowed by an earlier renaming", () => {
  const renamed = edited(SHARED, 20, rename("Maths", "Algebra"));
  const reused = edited(renamed, 30, add("Maths"));
  const renamedAgain = edited(renamed, 40, rename("Algebra", "Rings"));
  expect(merged(reused, renamedAgain)).toEqual([
    { name: "Latin" },
    { name: "Maths" },
    { name: "Rings", formerNames: ["Algebra"] },
  ]);
});

test("of two subjects each renamed to the other, the later name remains", () => {
  expect(
    merged(
      edited(SHARED, 20, rename("Maths", "Latin")),
      edited(SHARED, 30, rename("Latin", "Maths")),
    ),
  ).toEqual([{ name: "Maths", formerNames: ["Latin"] }]);
});

test("an older app's stale list brings its new subject, and undoes nothing", () => {
  const undated = { text: '[{"name":"Latin"}]', editedAt: 10 };
  expect(
    merged(
      edited(undated, 20, putAway("Latin")),
      editedByOlderApp(undated, 30, add("Art")),
    ),
  ).toEqual([{ name: "Art" }, { name: "Latin", isPutAway: true }]);
});

describe("after any edits", () => {
  const NAMES = ["Maths", "maths", "Latin", "Art", "数学"];
  const name = fc.constantFrom(...NAMES);
  const edit = fc.oneof(
    name.map(add),
    name.map(putAway),
    fc.tuple(name, name).map((names) => rename(...names)),
  );
  const edits = fc.array(edit, { maxLength: 6 });
  const always = (...parts) =>
    fc.assert(fc.property(...parts), { seed: 7, numRuns: 500 });
  const meaningOf = (text) =>
    NAMES.map(subjectFinder(readSubjectList(text))).map((entry) => [
      entry.name,
      Boolean(entry.isPutAway),
    ]);

  test("on two devices, every name leads to a listed subject, in either order and a second time", () => {
    always(edits, edits, (first, second) => {
      const one = edited(SHARED, 100, ...first);
      const other = edited(SHARED, 200, ...second);
      const text = v.parse(SubjectListSchema, mergedSubjectList(one, other));
      expect(mergedSubjectList(other, one)).toBe(text);
      const entries = readSubjectList(text);
      const keys = entries.map((entry) => subjectKey(entry.name));
      expect(new Set(keys).size).toBe(keys.length);
      for (const list of [one, other]) {
        for (const entry of readSubjectList(list.text))
          expect(entries).toContain(subjectFinder(entries)(entry.name));
        const again = mergedSubjectList({ text, editedAt: 300 }, list);
        expect(meaningOf(again)).toEqual(meaningOf(text));
      }
    });
  });

  test("one more holds, from this app or an older one", () => {
    always(edits, edit, (earlier, last) => {
      const held = edited(SHARED, 100, ...earlier);
      const older = editedByOlderApp(held, 200, last);
      for (const sent of [older, edited(held, 200, last)]) {
        expect(meaningOf(mergedSubjectList(held, sent))).toEqual(
          meaningOf(older.text),
        );
      }
    });
  });
});
