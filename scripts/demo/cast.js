// The demo's camps and characters, all made up. `logs` of a camp's `size` members
// have added firewood when the demo opens, and its first `earlyBirds` have worked and
// gone. Its `past` is what it earned before today, and `lastNight` of them left a line
// yesterday.
export const SAMPLE_CAMPS = [
  {
    name: "Pine Hollow",
    purpose: "Deep work of any kind",
    description:
      "A sample camp, over a year old. Bring whatever needs doing, and stay for the fire.",
    size: 14,
    logs: 7,
    lastNight: 4,
    past: { litNights: 400, totalLogs: 2600 },
  },
  {
    name: "Thesis Thicket",
    purpose: "Writing, a page at a time",
    description:
      "A quiet sample camp. Most of its authors wrote this morning, and have gone.",
    size: 9,
    logs: 3,
    lastNight: 2,
    earlyBirds: 7,
    past: { litNights: 34, totalLogs: 196 },
  },
  {
    name: "朝活の森",
    purpose: "資格と語学の勉強",
    description: "サンプルのキャンプです。毎朝少しずつ。",
    size: 6,
    logs: 1,
    past: { litNights: 7, totalLogs: 15 },
  },
  {
    name: "Ember Glade",
    purpose: "Evening classes",
    description:
      "A sample camp whose fire burned last night, and is still warm.",
    size: 4,
    logs: 0,
    lastNight: 3,
    past: { litNights: 13, totalLogs: 31 },
  },
  {
    name: "Café Compiler",
    purpose: "Side projects",
    description: "A new sample camp, whose fire has never been lit.",
    size: 4,
    logs: 0,
  },
  {
    name: "Two-Tent Ridge",
    purpose: "A study pair",
    description: "A sample camp that is full.",
    size: 2,
    memberCap: 2,
    logs: 0,
  },
];

export const NAMES = [
  "Juniper",
  "Bramble",
  "Clover",
  "Pebble",
  "Maple",
  "Thistle",
  "Acorn",
  "Willow",
  "Fennel",
  "Moss",
  "Hazel",
  "Sorrel",
  "Birch",
  "Poppy",
  "Quill",
  "Inkcap",
  "Tansy",
  "Rowan",
  "Nettle",
  "Aspen",
  "Yarrow",
  "Lichen",
  "Teasel",
  "こむぎ",
  "どんぐり",
  "もみじ",
  "わらび",
  "くるみ",
  "つくし",
  "Mocha",
  "Biscuit",
  "Chicory",
  "Nutmeg",
  "Flint",
  "Ember",
  "Cinder",
  "Sedge",
  "Damson",
  "Wren",
];

export const PURSUITS = [
  "revising anatomy",
  "drafting chapter three",
  "learning kanji",
  "practising scales",
  "building a small game",
  "reading case law",
  "sketching every day",
  "doing the accounts",
];

export const COMMENTS = [
  "Slow start, good finish",
  "Two pages more than yesterday",
  "Tea, then one more round",
  "It finally makes sense!",
  "Thanks for the company",
  "Tired, but I showed up",
  "今日もおつかれさま",
  "Done before dark for once",
  "The hard part is behind me",
];

export const LAST_NIGHTS_COMMENTS = [
  "Last one up. Goodnight, all",
  "Nearly skipped it. Glad I didn’t",
  "Left the kettle on for you",
  "Rough day, small win",
];
