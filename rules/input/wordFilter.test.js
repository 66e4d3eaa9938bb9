import { ANIMALS, animalName } from "../account/profile.js";
import { hasBlockedWords, requireKindWords } from "./wordFilter.js";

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
    ...ANIMALS.map(animalName),
  ];
  expect(innocent.filter(hasBlockedWords)).toEqual([]);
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
    "assholes",
    "これはshitです",
  ];
  expect(rude.filter(hasBlockedWords)).toEqual(rude);
});

test("a refusal names the field, and private fields aren't read", () => {
  expect(() =>
    requireKindWords({ password: "shit", note: "shit" }),
  ).not.toThrow();
  expect(() => requireKindWords({ name: "Glade", purpose: "shit" })).toThrow(
    expect.objectContaining({
      body: expect.objectContaining({ field: "purpose" }),
    }),
  );
});
