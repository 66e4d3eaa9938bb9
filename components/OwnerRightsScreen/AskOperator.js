import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { useRequest } from "../../hooks/shared/useRequest";
import { useServerInfo } from "../../hooks/shared/useServerInfo";
import { useWhenSignedIn } from "../../hooks/shared/useWhenSignedIn";
import { grantCommand } from "../../rules/account/grantCommand";
import { useAccountStore } from "../../stores/account/accountStore";
import { copy } from "../../stores/clipboard/copy";
import Button from "../../ui/Button";
import Card from "../../ui/Card";
import Problem from "../../ui/Problem";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";
import Confirmation from "../shared/notices/Confirmation";
import OperatorContact from "../shared/OperatorContact";

const NOT_SOLD = "Owner rights aren’t sold on this server.";

function AccountFirst() {
  const whenSignedIn = useWhenSignedIn();
  const wasSignedIn = useAccountStore((account) => account.wasSignedIn);
  return (
    <>
      <Words>
        {NOT_SOLD} Its operator gives one to your account, so that comes first.
      </Words>
      <Button
        label={wasSignedIn ? "Sign in" : "Create account"}
        look="main"
        onPress={() => whenSignedIn("hold your owner right")}
      />
      <OperatorContact lead="Questions?" />
    </>
  );
}

function WhatToAsk({ command, isActive }) {
  const [isCopied, setIsCopied] = useState(false);
  const copying = useRequest(async () => {
    setIsCopied(false);
    await copy(command, "command");
    setIsCopied(true);
  });
  return (
    <>
      <OperatorContact lead={NOT_SOLD} />
      <Words kind="small">
        {isActive ? "For another year, ask" : "Ask"} them to run this, with the
        server’s settings:
      </Words>
      <Card>
        <Words
          testID="grant-command"
          kind="small"
          selectable
          style={styles.command}
        >
          {command}
        </Words>
        <Button
          label="Copy"
          icon="copy-outline"
          look={isActive ? "plain" : "main"}
          onPress={copying.run}
        />
        <Confirmation isCentered>{isCopied && "Command copied"}</Confirmation>
        <Problem isCentered>{copying.problem}</Problem>
      </Card>
      {!isActive && (
        <Words kind="small">
          Create camp appears here as soon as they have.
        </Words>
      )}
    </>
  );
}

/** The way to an owner right on a server that doesn't sell them. */
export default function AskOperator({ isActive }) {
  const email = useAccountStore((account) => account.email);
  const server = useServerInfo();
  if (!server) return null;
  return (
    <Stack>
      <Words kind="heading">{isActive ? "Add time" : "Ask for one"}</Words>
      {email ? (
        <WhatToAsk
          command={grantCommand(email, server.operatorCommand)}
          isActive={isActive}
        />
      ) : (
        <AccountFirst />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  command: {
    color: COLORS.text,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
  },
});
