// A file's labels as subjects.
import { splitGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";

import { cleanText } from "../input/text.js";
import { SessionSubjectSchema, SUBJECT_LIMITS } from "../subjects/subject.js";
import { readSubjectList, subjectFinder } from "../subjects/subjectList.js";
import { remembering } from "./remembering.js";

function nameOf(label) {
  const whole = v.safeParse(SessionSubjectSchema, label);
  if (whole.success) return { name: whole.output, isCut: false };
  const letters = [...splitGraphemes(cleanText(label))];
  const cut = letters.slice(0, SUBJECT_LIMITS.max).join("");
  return {
    name: v.parse(v.fallback(SessionSubjectSchema, null), cut),
    isCut: true,
  };
}

/** Gives `subjectOf(label)`: its subject's `name`, as the member's list spells it or null, and whether it `isCut` to fit. */
export function labelReader(listText) {
  const find = subjectFinder(readSubjectList(listText));
  return remembering((label) => {
    const { name, isCut } = nameOf(label);
    return { name: find(name).name, isCut };
  });
}
