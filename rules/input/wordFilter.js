import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from "obscenity";

import { Refusal } from "../api/refusals.js";

const PUBLIC_FIELDS = {
  displayName: "name",
  bio: "bio",
  comment: "comment",
  name: "camp's name",
  purpose: "purpose",
  description: "description",
};
const OFTEN_INNOCENT = [
  // Names, birds, and everyday words of other languages.
  "abo abeed cum dick dyke hooker negro prick scat tit",
  // What people study, treat or recover from.
  "anal anus ejaculate incest masturbate orgasm penis porn rape semen sex spastic vagina",
].flatMap((words) => words.split(" "));
const MOST_QUOTED = 40;
const INNOCENT_WORD =
  /^(\P{L}*|fk|prn|bich|fack.*|shi+t+e|annals?|booby|cock(y|ed|er|ing)|asses+)$/iu;
const RUDE_BEGINNING = /^(|bull|horse|dip|dumb|jack|mother|cluster)$/i;
// Road numbers and models, such as A55, which the library reads as disguised letters.
const CODE = /^[a-z]\d+$/i;
const RUDE_ENDING =
  /^(e|y|ed|er|ing?|ot|o|ion|hole|head|face|sucker|wit|you|off|)s?$/i;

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

// An ending may repeat the sound before it, as "-gy" does; "-ner" in Fagner doesn't.
function isRudeEnding(ending, stem) {
  const joint = (stem.at(-1) + ending[0]).toLowerCase();
  const isDoubled = /^((.)\2|ck)$/.test(joint);
  return (
    RUDE_ENDING.test(ending) || (isDoubled && RUDE_ENDING.test(ending.slice(1)))
  );
}

// The library also matches inside longer words, such as "cockpit" and "shitsumon".
function rudeWordAt(text, { startIndex, endIndex }) {
  const [before] = text.slice(0, startIndex).match(/[a-zà-ž]*$/i);
  const stem = text.slice(startIndex, endIndex + 1);
  const [after] = text.slice(endIndex + 1).match(/^[a-zà-ž]*/i);
  const word = before + stem + after;
  const isRude =
    RUDE_BEGINNING.test(before) &&
    isRudeEnding(after, stem) &&
    !INNOCENT_WORD.test(word) &&
    !CODE.test(word);
  return isRude ? word : null;
}

/** The first English obscenity or slur in a text, disguised or not, if there is one. */
export function findBlockedWord(text) {
  matcher ??= buildMatcher();
  const plain = text.normalize("NFKC");
  return matcher
    .getAllMatches(plain, true)
    .map((match) => rudeWordAt(plain, match))
    .find(Boolean);
}

/** Refuses a profile, camp or log whose public text holds a blocked word, naming both. */
export function requireKindWords(fields) {
  for (const [field, label] of Object.entries(PUBLIC_FIELDS)) {
    const text = fields[field];
    const word = text && findBlockedWord(text)?.slice(0, MOST_QUOTED);
    if (!word) continue;
    const message = `Please choose kinder words: the ${label} can't include “${word}”`;
    throw new Refusal("blocked_words", { message, field, word });
  }
}
