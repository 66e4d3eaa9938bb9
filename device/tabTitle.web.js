// The one place that writes the tab's title.
const APP_TITLE = document.title;
const TOUCHES = ["pointerdown", "keydown"];

let news = [];

function show(latestNews) {
  news = latestNews;
  document.title = [...news, APP_TITLE].join(" · ");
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
