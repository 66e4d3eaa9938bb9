/** A list's rows after a row { id, heading }, or none at all if there are no items. */
export function underHeading(heading, items) {
  return items.length > 0 ? [{ id: heading, heading }, ...items] : [];
}

/** The Camps list before any search: camps under their headings, and each only once. */
export function browsingRows({ currentCamp, ownedCamps, foundCamps }) {
  const current = currentCamp ? [currentCamp] : [];
  const owned = ownedCamps.filter(({ id }) => id !== currentCamp?.id);
  const ownIds = [...current, ...owned].map(({ id }) => id);
  return [
    ...underHeading("Your camp", current),
    ...underHeading("My camps", owned),
    ...underHeading(
      "Camps to join",
      foundCamps.filter(({ id }) => !ownIds.includes(id)),
    ),
  ];
}
