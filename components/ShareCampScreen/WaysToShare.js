import { useState } from "react";

import { useRequest } from "../../hooks/shared/useRequest";
import {
  HAS_SHARE_SHEET,
  sendInvitation,
} from "../../stores/camps/invitations";
import { copy } from "../../stores/clipboard/copy";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import Card from "../../ui/Card";
import Problem from "../../ui/Problem";
import QrCode from "../../ui/QrCode";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";
import Confirmation from "../shared/notices/Confirmation";
import ShownCode from "../shared/ShownCode";
import ReachNotice from "./ReachNotice";

export default function WaysToShare({
  camp,
  inviteCode,
  networkAddress,
  link,
}) {
  const [copiedLink, setCopiedLink] = useState(null);
  const copying = useRequest(async () => {
    setCopiedLink(null);
    await copy(link, "link");
    setCopiedLink(link);
  });
  const sending = useRequest(() =>
    sendInvitation({ name: camp.name, inviteCode, networkAddress }),
  );

  return (
    <Stack gap="medium">
      <Stack gap="tight">
        <Words kind="heading" isCentered>
          {camp.name}
        </Words>
        <Words kind="small" isCentered>
          {camp.isPublic
            ? "Anyone with this invitation can join."
            : "It is private, but anyone with this invitation can join."}
        </Words>
      </Stack>
      <ReachNotice link={link} networkAddress={networkAddress} />
      {link && (
        <>
          <QrCode link={link} label="QR code of the link" />
          <Card>
            <Words testID="invite-link" kind="small" selectable isCentered>
              {link}
            </Words>
            <ButtonRow>
              <Button
                label="Copy"
                icon="copy-outline"
                look="main"
                onPress={copying.run}
              />
              {HAS_SHARE_SHEET && (
                <Button
                  label="Send"
                  icon="share-outline"
                  onPress={sending.run}
                />
              )}
            </ButtonRow>
            <Confirmation isCentered>
              {copiedLink === link && "Link copied"}
            </Confirmation>
            <Problem isCentered>{copying.problem ?? sending.problem}</Problem>
          </Card>
        </>
      )}
      <Card>
        <ShownCode inviteCode={inviteCode} />
      </Card>
    </Stack>
  );
}
