import * as v from "valibot";

import { wholeNumberSchema } from "../input/fields.js";
import { textSchema } from "../input/text.js";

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
export const APPEAR_MODES = ["always", "focus", "never"];
export const NAME_LIMITS = { min: 1, max: 20 };
export const BIO_LIMITS = { max: 60 };
export const GOAL_LIMITS = { min: 10, max: 960 };

const MOODS = ["Quiet", "Sunny", "Mossy", "Gentle", "Misty", "Cosy", "Brave"];

/** The fields of a profile that its member may change. */
export const ProfileFieldsSchema = v.object({
  displayName: textSchema("Name", NAME_LIMITS),
  animal: v.picklist(ANIMALS, `Animal must be one of ${ANIMALS.join(", ")}`),
  bio: textSchema("Bio", BIO_LIMITS),
  goalMinutes: wholeNumberSchema("Daily goal", GOAL_LIMITS),
  appearMode: v.picklist(APPEAR_MODES, "Must be always, focus or never"),
});

/** "fox" as "Fox". */
export function animalName(animal) {
  return animal[0].toUpperCase() + animal.slice(1);
}

/** A newcomer's profile fields. `random` gives numbers from 0 up to 1. */
export function newcomerProfile(random) {
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const animal = pick(ANIMALS);
  return {
    displayName: `${pick(MOODS)} ${animalName(animal)}`,
    animal,
    bio: "",
    goalMinutes: 60,
    appearMode: "always",
  };
}
