import { useState } from "react";

import {
  CAN_OPEN_PHONE_APP,
  handToPhoneApp,
} from "../../stores/camps/invitations";
import Button from "../../ui/Button";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";

export default function PhoneAppLink({ inviteCode }) {
  const [hasTried, setHasTried] = useState(false);
  if (!CAN_OPEN_PHONE_APP) return null;

  function open() {
    setHasTried(true);
    handToPhoneApp(inviteCode);
  }

  return (
    <Stack gap="tight">
      <Button label="Open in the phone app" look="link" onPress={open} />
      {hasTried && (
        <Words kind="small" role="status" isCentered>
          If nothing opened, the app isn’t on this device. You can join here
          instead.
        </Words>
      )}
    </Stack>
  );
}
