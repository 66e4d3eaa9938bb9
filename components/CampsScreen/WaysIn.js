import { useState } from "react";

import { useReturnToScene } from "../../hooks/shared/useReturnToScene";
import { useWhenSignedIn } from "../../hooks/shared/useWhenSignedIn";
import { useAccountStore } from "../../stores/account/accountStore";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import Stack from "../../ui/Stack";
import CreateCampButton from "../shared/CreateCampButton";
import InviteDialog from "./InviteDialog";

/** The ways into a camp other than search. */
export default function WaysIn() {
  const whenSignedIn = useWhenSignedIn();
  const returnToScene = useReturnToScene();
  const isSignedIn = useAccountStore(({ accountId }) => accountId !== null);
  const [isInviteOpen, setIsInviteOpen] = useState(false);

  function findOwnCamp() {
    whenSignedIn(
      "bring your camp and records here",
      () => {
        if (useAccountStore.getState().camp) returnToScene();
      },
      { isNew: false },
    );
  }

  return (
    <Stack gap="tight">
      <ButtonRow>
        <CreateCampButton />
        <Button label="Use a code" onPress={() => setIsInviteOpen(true)} />
      </ButtonRow>
      {!isSignedIn && (
        <Button
          label="Already in a camp? Sign in"
          look="link"
          onPress={findOwnCamp}
        />
      )}
      {isInviteOpen && <InviteDialog onClose={() => setIsInviteOpen(false)} />}
    </Stack>
  );
}
