import { useState } from "react";

import { useCampToLeave } from "../../hooks/shared/useCampToLeave";
import { useReturnToScene } from "../../hooks/shared/useReturnToScene";
import { CAMP_DEFAULTS } from "../../rules/camps/camp";
import { campCreator } from "../../stores/camps/camps";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";
import CampForm from "../shared/forms/CampForm";

const BLANK_CAMP = { ...CAMP_DEFAULTS, name: "" };

export default function NewCamp() {
  const returnToScene = useReturnToScene();
  const currentName = useCampToLeave();
  const [createCamp] = useState(campCreator);

  async function create(fields) {
    await createCamp(fields);
    returnToScene();
  }

  return (
    <Stack gap="large">
      <Words kind="small">
        {currentName
          ? `You will leave ${currentName} and join your new camp.`
          : "You will be its first member."}{" "}
        Its fire starts again at midnight in your time zone.
      </Words>
      <CampForm camp={BLANK_CAMP} label="Create camp" onSubmit={create} />
    </Stack>
  );
}
