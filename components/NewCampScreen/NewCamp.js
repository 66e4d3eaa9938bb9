import { useState } from "react";

import { useReturnToScene } from "../../hooks/shared/useReturnToScene";
import { CAMP_DEFAULTS } from "../../rules/camp";
import { useAccountStore } from "../../stores/accountStore";
import { campCreator } from "../../stores/online/camps";
import Words from "../../ui/Words";
import CampForm from "../shared/CampForm";
import Stack from "../shared/Stack";

const BLANK_CAMP = { ...CAMP_DEFAULTS, name: "" };

export default function NewCamp() {
  const returnToScene = useReturnToScene();
  const currentName = useAccountStore(({ camp }) => camp?.name);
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
