import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { useAccountStore } from "../../stores/account/accountStore";
import { useNoticeStore } from "../../stores/account/noticeStore";
import { signOut } from "../../stores/account/signIn";
import Button from "../../ui/Button";
import ButtonRow from "../../ui/ButtonRow";
import HeadedSection from "../../ui/HeadedSection";
import LinkRow from "../../ui/LinkRow";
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

  return (
    <>
      {isSignedIn && <BlockedSection />}
      <HeadedSection title="Account">
        <Confirmation>{farewell}</Confirmation>
        <Words kind="small">
          {isSignedIn
            ? `Signed in as ${email}`
            : "An account is for joining camps and syncing your records. The timer doesn’t need one."}
        </Words>
        {isSuspended && <OperatorContact lead="This account is suspended." />}
        {isSignedIn && <OtherRecords />}
        <View>
          <LinkRow
            label="Owner rights"
            onPress={() => navigation.navigate("OwnerRights")}
          />
          {isSignedIn && (
            <LinkRow
              label="Change password"
              onPress={() => navigation.navigate("ChangePassword")}
            />
          )}
        </View>
        {isSignedIn ? (
          <ButtonRow>
            <Button label="Sign out" onPress={() => setAsking("signOut")} />
            <Button
              label="Delete account"
              look="danger"
              onPress={() => setAsking("delete")}
            />
          </ButtonRow>
        ) : (
          <ButtonRow>
            <Button
              label="Create account"
              onPress={() => askForAccount(true)}
            />
            <Button label="Sign in" onPress={() => askForAccount(false)} />
          </ButtonRow>
        )}
      </HeadedSection>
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
          onDeleted={setFarewell}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
