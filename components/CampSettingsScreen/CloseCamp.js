import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { closeCamp } from "../../stores/camps/camps";
import Button from "../../ui/Button";
import RequestDialog from "../shared/forms/RequestDialog";

export default function CloseCamp({ camp, isReadOnly }) {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  async function close() {
    await closeCamp(camp.id);
    if (navigation.isFocused()) navigation.popTo("Camps");
  }

  return (
    <>
      <Button
        label="Close camp"
        look="danger"
        isDisabled={isReadOnly}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <RequestDialog
          icon="trash"
          label="Close camp"
          title={`Close ${camp.name}?`}
          message="Its members return to their meadows, and it is gone for good. Each keeps their own lines in Your nights."
          isDangerous
          onConfirm={close}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
