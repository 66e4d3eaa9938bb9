import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useAccountStore } from "../../stores/account/accountStore";
import { useNoticeStore } from "../../stores/account/noticeStore";
import { signOut } from "../../stores/account/signIn";
import ActionRow from "../../ui/ActionRow";
import HeadedSection from "../../ui/HeadedSection";
import LinkRow from "../../ui/LinkRow";
import RowGroup from "../../ui/RowGroup";
import Words from "../../ui/Words";
import RequestDialog from "../shared/forms/RequestDialog";
import Confirmation from "../shared/notices/Confirmation";
import OperatorContact from "../shared/OperatorContact";
import BlockedSection from "./BlockedSection";
import DeleteAccountDialog from "./DeleteAccountDialog";
import LooseEnds from "./LooseEnds";
import OtherRecords from "./OtherRecords";

export default function AccountSection() {
  const navigation = useNavigation();
  const isSignedIn = useAccountStore(({ accountId }) => accountId !== null);
  const email = useAccountStore((account) => account.email);
  const isSuspended = useNoticeStore((notices) => notices.isSuspended);
  const [asking, setAsking] = useState(null);
  const [farewell, setFarewell] = useState(null);

  function askForAccount(isNew) {
    setFarewell(null);
    navigation.navigate("SignIn", { isNew });
  }

  const ownerRights = (
    <LinkRow
      key="rights"
      label="Owner rights"
      icon="ribbon-outline"
      onPress={() => navigation.navigate("OwnerRights")}
    />
  );

  return (
    <>
      <HeadedSection title="Account">
        <Confirmation>{farewell}</Confirmation>
        <Words kind="small">
          {isSignedIn
            ? `Signed in as ${email}`
            : "An account is for joining camps and syncing your records. The timer doesn’t need one."}
        </Words>
        {isSuspended && <OperatorContact lead="This account is suspended." />}
        {isSignedIn && <OtherRecords />}
        {isSignedIn ? (
          <RowGroup>
            {ownerRights}
            <LinkRow
              label="Change password"
              icon="key-outline"
              onPress={() => navigation.navigate("ChangePassword")}
            />
            <ActionRow
              label="Sign out"
              icon="log-out-outline"
              onPress={() => setAsking("signOut")}
            />
            <ActionRow
              label="Delete account"
              icon="trash-outline"
              isDangerous
              onPress={() => setAsking("delete")}
            />
          </RowGroup>
        ) : (
          <RowGroup>
            <LinkRow
              label="Create account"
              icon="person-add-outline"
              onPress={() => askForAccount(true)}
            />
            <LinkRow
              label="Sign in"
              icon="log-in-outline"
              onPress={() => askForAccount(false)}
            />
            {ownerRights}
          </RowGroup>
        )}
      </HeadedSection>
      {isSignedIn && <BlockedSection />}
      {asking === "signOut" && (
        <RequestDialog
          icon="log-out"
          label="Sign out"
          title="Sign out?"
          message="Your records stay on this phone, and your camp keeps your place. Your name and bio come back when you sign in."
          onConfirm={signOut}
          onClose={() => setAsking(null)}
        >
          <LooseEnds fate="Sessions and deletions that can’t be sent now wait for your next sign-in. The rest may be lost." />
        </RequestDialog>
      )}
      {asking === "delete" && (
        <DeleteAccountDialog
          onDone={setFarewell}
          onSignIn={() => askForAccount(false)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
