// An installed app has no tab.

/** Puts news in the tab's title, until the page is next touched. */
export function showNewsInTab() {}

/** Whether the title holds news that nobody has answered yet. */
export function hasNewsInTab() {
  return false;
}
