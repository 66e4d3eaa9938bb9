import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from "obscenity";

import { Refusal } from "../api/refusals.js";

const PUBLIC_FIELDS = [
  "displayName",
  "bio",
  "comment",
  "name",
  "purpose",
  "description",
];
// Names, birds, subjects of study, and everyday words of other languages.
const OFTEN_INNOCENT = "abo cum dick hooker negro prick scat sex tit".split(
  " ",
);
const INNOCENT_WORD =
  /^(\P{L}*|fk|prn|bich|fack.*|shi+t+e|annals?|booby|cock(y|ed|er|ing)|asses+)$/iu;
const RUDE_BEGINNING = /^(|bull|horse|dip|dumb|jack|mother|cluster)$/i;
const RUDE_ENDING =
  /^(.?(e|y|ed|er|ing?|ot)|o|ion|hole|head|face|sucker|wit|you|off|)s?$/i;

let matcher;

function buildMatcher() {
  const words = new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) =>
      OFTEN_INNOCENT.includes(metadata.originalWord),
    );
  return new RegExpMatcher({
    ...words.build(),
    ...englishRecommendedTransformers,
  });
}

// The library also matches inside longer words, such as "cockpit" and "shitsumon".
function isWholeWord(text, { startIndex, endIndex }) {
  const [before] = text.slice(0, startIndex).match(/[a-zà-ž]*$/i);
  const [after] = text.slice(endIndex + 1).match(/^[a-zà-ž]*/i);
  const word = before + text.slice(startIndex, endIndex + 1) + after;
  return (
    RUDE_BEGINNING.test(before) &&
    RUDE_ENDING.test(after) &&
    !INNOCENT_WORD.test(word)
  );
}

/** Whether a text holds an English obscenity or slur, disguised or not. */
export function hasBlockedWords(text) {
  matcher ??= buildMatcher();
  const plain = text.normalize("NFKC");
  return matcher
    .getAllMatches(plain)
    .some((match) => isWholeWord(plain, match));
}

/** Refuses a profile, camp or log whose public text holds blocked words. */
export function requireKindWords(fields) {
  const field = PUBLIC_FIELDS.find(
    (name) => fields[name] && hasBlockedWords(fields[name]),
  );
  if (field) throw new Refusal("blocked_words", { field });
}
