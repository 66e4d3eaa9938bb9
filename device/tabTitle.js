// An installed app has no tab.

/** Puts the timer's reading at the front of the tab's title, or takes it out when given null. */
export function showTimeInTab() {}

/** Puts news in the tab's title, until the page is next touched. */
export function showNewsInTab() {}

/** Whether the title holds news that nobody has answered yet. */
export function hasNewsInTab() {
  return false;
}
