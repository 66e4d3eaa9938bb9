import { nextNews } from "./fireNews.js";

const NAMES = ["Wren", "Moss", "Fern", "Ash", "Bay", "Elm"];
const lastNightDate = "2027-01-05";
const lines = NAMES.map((displayName) => ({
  id: displayName,
  displayName,
  campDate: lastNightDate,
}));
const sparks = NAMES.map((displayName) => ({
  id: displayName,
  displayName,
  footprintId: "log",
  comment: "Did it",
}));
const newsOf = (waiting) =>
  nextNews({ sparks: [], lines: [], risen: 0, lastNightDate, ...waiting });

test.each([
  [0, []],
  [5, ["line", "line", "line", "line", "line"]],
  [6, ["line", "line", "line", "list"]],
])("%i lines are told as %j", (count, kinds) => {
  const told = [];
  for (let left = lines.slice(0, count); left.length > 0;) {
    const news = newsOf({ lines: left, risen: told.length });
    told.push(news.kind);
    left = left.slice(news.ids.length);
  }
  expect(told).toEqual(kinds);
});

test.each([
  [1, "Wren"],
  [2, "Wren and Moss"],
  [3, "Wren, Moss and Fern"],
  [6, "Wren, Moss, Fern and others"],
])(
  "%i sparks are told first, at once, by name and with no count",
  (count, who) => {
    const news = newsOf({ lines, sparks: sparks.slice(0, count) });
    expect(news.words).toBe(`${who} warmed their paws at your log`);
    expect(news.ids).toHaveLength(count);
  },
);

test("each log's sparks are told apart", () => {
  const other = { ...sparks[1], footprintId: "older" };
  expect(newsOf({ sparks: [sparks[0], other] }).ids).toEqual(["Wren"]);
});
