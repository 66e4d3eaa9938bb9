import { useProfileStore } from "../settings/profileStore";
import { applyRenamings } from "../subjects/renaming";

export function followRenamings() {
  // If storage can't be read, the new names still show, and the next launch tries again.
  const apply = () => applyRenamings().catch(console.warn);
  apply();
  return [
    useProfileStore.subscribe(({ subjectList }, last) => {
      if (subjectList !== last.subjectList) apply();
    }),
  ];
}
