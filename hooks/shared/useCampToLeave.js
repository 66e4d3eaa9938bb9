import { useState } from "react";

import { useAccountStore } from "../../stores/account/accountStore";

/**
 * The name of the camp that a form would take the member out of. One entered
 * since the form opened doesn't count: it is the form's own, whose reply was lost.
 */
export function useCampToLeave() {
  const camp = useAccountStore((account) => account.camp);
  const [firstId] = useState(camp?.id);
  return camp && camp.id === firstId ? camp.name : null;
}
