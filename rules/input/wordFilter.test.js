import { ANIMALS, animalName } from "../account/profile.js";
import { findBlockedWord, requireKindWords } from "./wordFilter.js";

test("innocent words are left alone", () => {
  const innocent = [
    ...[
      "Scunthorpe",
      "Penistone",
      "Fukuoka",
      "Dickinson",
      "Moby Dick",
      "Bich Ngoc",
      "Shiite history",
    ],
    ...[
      "assess",
      "class assignment",
      "cockpit",
      "shiitake",
      "cumin",
      "rapeseed",
      "flame retardant",
      "annals",
    ],
    ...[
      "summa cum laude",
      "blue tit",
      "sex education",
      "gato negro",
      "455 min",
      "FK constraints",
    ],
    ...["shitsumon", "benkyou shita", "shukudai shite", "今日も勉強"],
    ...["Fagner", "A55 driving test", "Anal. Chem. reading", "Porn recovery"],
    ...[
      "Van Dyke",
      "Cocker spaniel",
      "Assam",
      "Pissarro",
      "Rape crisis training",
    ],
    ...ANIMALS.map(animalName),
  ];
  expect(innocent.filter(findBlockedWord)).toEqual([]);
});

test("obscenities are caught, inflected or disguised", () => {
  const rude = [
    "fuck",
    "FUCKING",
    "fuuuck",
    "ｆｕｃｋ",
    "oh sh1t!",
    "bullshit",
    "shitty",
    "faggot",
    "a55hole",
    "motherfucker",
    "bitches",
    "slutty",
    "wanker",
    "assholes",
    "これはshitです",
  ];
  expect(rude.filter(findBlockedWord)).toEqual(rude);
});

test("a refusal names the field and the word, and private fields aren't read", () => {
  expect(() =>
    requireKindWords({ password: "shit", note: "shit" }),
  ).not.toThrow();
  expect(() =>
    requireKindWords({ name: "Glade", purpose: "No Bullshit here" }),
  ).toThrow(
    expect.objectContaining({
      body: expect.objectContaining({
        field: "purpose",
        word: "Bullshit",
        message:
          "Please choose kinder words: the purpose can't include “Bullshit”",
      }),
    }),
  );
});
