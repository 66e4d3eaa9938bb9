import { useState } from "react";

import { useAccountStore } from "../../stores/account/accountStore";
import { joinCamp } from "../../stores/camps/camps";
import { useRequest } from "../shared/useRequest";
import { useReturnToScene } from "../shared/useReturnToScene";
import { useWhenSignedIn } from "../shared/useWhenSignedIn";

/**
 * Joining a camp, through Sign in if need be. `switching` is set while a
 * SwitchCampDialog should ask, and `isBusy` and `problem` are about `campId`.
 * `enter(camp)` makes the request.
 */
export function useJoining(enter = ({ id }) => joinCamp(id)) {
  const whenSignedIn = useWhenSignedIn();
  const returnToScene = useReturnToScene();
  const [campId, setCampId] = useState(null);
  const [switching, setSwitching] = useState(null);
  const request = useRequest(async (camp) => {
    setCampId(camp.id);
    await enter(camp);
    returnToScene();
  });

  function join(camp) {
    whenSignedIn(`join ${camp.name}`, () => {
      const current = useAccountStore.getState().camp;
      if (!current || current.id === camp.id) request.run(camp);
      else setSwitching({ from: current, to: camp });
    });
  }

  function confirmSwitch() {
    setSwitching(null);
    request.run(switching.to);
  }

  return {
    campId,
    isBusy: request.isBusy,
    problem: request.problem,
    forgetProblem: request.forgetError,
    join,
    switching,
    confirmSwitch,
    cancelSwitch: () => setSwitching(null),
  };
}
