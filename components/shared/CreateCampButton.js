import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { MOST_OWNED_CAMPS } from "../../rules/camps/camp";
import { useMemberStore } from "../../stores/account/memberStore";
import { selectHasActiveRight } from "../../stores/account/ownerRights";
import Button from "../../ui/Button";
import Dialog from "../../ui/Dialog";

/** Leads to a new camp's form, or to Owner rights for a member without one. */
export default function CreateCampButton({ look }) {
  const navigation = useNavigation();
  const [isExplaining, setIsExplaining] = useState(false);

  const close = () => setIsExplaining(false);

  function create() {
    const member = useMemberStore.getState();
    if (!selectHasActiveRight(member)) navigation.navigate("OwnerRights");
    else if (member.ownedCamps.length >= MOST_OWNED_CAMPS)
      setIsExplaining(true);
    else navigation.navigate("NewCamp");
  }

  return (
    <>
      <Button label="Create camp" look={look} onPress={create} />
      {isExplaining && (
        <Dialog
          icon="bonfire"
          tone="fire"
          title={`You can own at most ${MOST_OWNED_CAMPS} camps`}
          message="To make room, close one of them in its settings."
          buttons={[<Button key="ok" label="OK" onPress={close} />]}
          onClose={close}
        />
      )}
    </>
  );
}
