/** How every length of time is written: 25 min, 2 h, 2 h 5 min or 1,204 h. */
export function formatHoursAndMinutes(minutes) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (!hours) return `${rest} min`;
  // Phones build a formatter for each call, so only totals pay for one.
  const figure = hours < 1000 ? hours : hours.toLocaleString("en-US");
  return rest ? `${figure} h ${rest} min` : `${figure} h`;
}
