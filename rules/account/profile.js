import * as v from "valibot";

import { wholeNumberSchema } from "../input/fields.js";
import { fieldsWhere, mapFields } from "../input/fieldTables.js";
import { textSchema } from "../input/text.js";
import { NO_SUBJECTS, SubjectListSchema } from "../subjects/subjectList.js";
import { DAY_END_LIMITS } from "../time/memberDay.js";

export const ANIMALS = [
  "fox",
  "rabbit",
  "bear",
  "cat",
  "dog",
  "deer",
  "raccoon",
  "owl",
  "hedgehog",
  "frog",
  "squirrel",
  "penguin",
];
export const SCARVES = [
  "red",
  "yellow",
  "green",
  "sky",
  "navy",
  "violet",
  "pink",
  "white",
];
const APPEAR_MODES = ["always", "focus", "never"];
export const NAME_LIMITS = { min: 1, max: 20 };
export const BIO_LIMITS = { max: 60 };
export const GOAL_LIMITS = { min: 10, max: 960 };

export const DayEndSchema = wholeNumberSchema("Day’s end", DAY_END_LIMITS);

const MOODS = ["Quiet", "Sunny", "Mossy", "Gentle", "Misty", "Cosy", "Brave"];

/**
 * The fields of a profile that its member may change. Storage, backups,
 * requests, replies and the server's live side all follow this one table.
 * - `schema` checks a value.
 * - `initial` is a newcomer's value, and stands in wherever the field is missing.
 * - `isPublic`: campmates get it.
 * - `reply` is what every server promises to send. A new field has none.
 */
export const PROFILE_FIELDS = {
  displayName: {
    schema: textSchema("Name", NAME_LIMITS),
    isPublic: true,
    reply: v.string(),
  },
  animal: {
    schema: v.picklist(ANIMALS, `Animal must be one of ${ANIMALS.join(", ")}`),
    isPublic: true,
    reply: v.string(),
  },
  // Null until it is chosen, and meanwhile drawn from the member's id.
  scarf: {
    schema: v.nullable(
      v.picklist(SCARVES, `Scarf must be one of ${SCARVES.join(", ")}`),
    ),
    initial: null,
    isPublic: true,
  },
  bio: {
    schema: textSchema("Bio", BIO_LIMITS),
    initial: "",
    isPublic: true,
    reply: v.string(),
  },
  goalMinutes: {
    schema: wholeNumberSchema("Daily goal", GOAL_LIMITS),
    initial: 60,
    isPublic: true,
    reply: v.number(),
  },
  appearMode: {
    schema: v.picklist(APPEAR_MODES, "Must be always, focus or never"),
    initial: "always",
    reply: v.string(),
  },
  dayEndHour: { schema: DayEndSchema, initial: 0 },
  subjectList: { schema: SubjectListSchema, initial: NO_SUBJECTS },
};

/** The fields that campmates get. */
export const CARD_FIELDS = fieldsWhere(
  PROFILE_FIELDS,
  ({ isPublic }) => isPublic,
);
export const PROFILE_FIELD_NAMES = Object.keys(PROFILE_FIELDS);
export const ProfileFieldsSchema = v.object(
  mapFields(PROFILE_FIELDS, ({ schema }) => schema),
);

/** What campmates get of a profile, before any moderation. */
export function cardOf(profile) {
  return mapFields(CARD_FIELDS, (_, name) => profile[name]);
}

/** "fox" as "Fox". */
export function animalName(animal) {
  return animal[0].toUpperCase() + animal.slice(1);
}

function pick(choices, random) {
  return choices[Math.floor(random() * choices.length)];
}

/** A name that the app made up, such as "Misty Fox", made to suit `animal`. Null for any other name. */
export function madeUpNameAs(displayName, animal) {
  const [mood] = displayName.split(" ");
  const nameAs = (kind) => `${mood} ${animalName(kind)}`;
  const isMadeUp =
    MOODS.includes(mood) && ANIMALS.map(nameAs).includes(displayName);
  return isMadeUp ? nameAs(animal) : null;
}

/** A newcomer's profile fields. `random` gives numbers from 0 up to 1. */
export function newcomerProfile(random, animal = pick(ANIMALS, random)) {
  return {
    ...mapFields(PROFILE_FIELDS, ({ initial }) => initial),
    displayName: `${pick(MOODS, random)} ${animalName(animal)}`,
    animal,
  };
}
