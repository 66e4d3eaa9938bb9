// The one place that writes the tab's title.
const APP_TITLE = document.title;
const TOUCHES = ["pointerdown", "keydown"];

let news = [];
let time = null;

function show(latestNews) {
  news = latestNews;
  const parts = new Set([time, ...news, APP_TITLE].filter(Boolean));
  const title = [...parts].join(" · ");
  if (title !== document.title) document.title = title;
}

/** Puts the timer's reading at the front of the tab's title, or takes it out when given null. */
export function showTimeInTab(words) {
  time = words;
  show(news);
}

function clearNews() {
  for (const touch of TOUCHES)
    window.removeEventListener(touch, clearNews, true);
  show([]);
}

/** Puts news in the tab's title, until the page is next touched. */
export function showNewsInTab(words) {
  show([...new Set([words, ...news])]);
  for (const touch of TOUCHES) window.addEventListener(touch, clearNews, true);
}

/** Whether the title holds news that nobody has answered yet. */
export function hasNewsInTab() {
  return news.length > 0;
}
