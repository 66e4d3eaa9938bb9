import { useMemo, useState } from "react";

import { totalsBySubject } from "../../rules/subjects/subjectTotals";
import { useSubjectFinder } from "../shared/useSubjects";

/**
 * A period's `shares` by subject, and the sessions `listed` under them. `only` is
 * the share that Records is narrowed to, which lasts from one period to the next.
 */
export function useSubjectTotals(period, { sessions, listed, now }) {
  const find = useSubjectFinder();
  const [choice, setChoice] = useState(null);
  const shares = useMemo(
    () => totalsBySubject(period, sessions, { find, now }),
    [period, sessions, find, now],
  );
  const name = choice && find(choice.name).name;
  const isShown = ({ subject }) => !choice || find(subject).name === name;
  const empty = { name, time: 0, minutes: 0, totals: new Map() };
  return {
    find,
    shares,
    isShown,
    only: choice && (shares.find((share) => share.name === name) ?? empty),
    listed: choice ? listed.filter(({ session }) => isShown(session)) : listed,
    narrowTo: (chosen) => setChoice({ name: chosen }),
    widen: () => setChoice(null),
  };
}
