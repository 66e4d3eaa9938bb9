import { useState } from "react";

import { useOtherRecords } from "../../../hooks/shared/useOtherRecords";
import { useAccountStore } from "../../../stores/account/accountStore";
import { markOtherRecordsSeen } from "../../../stores/account/otherRecords";
import Strip from "../../../ui/Strip";
import AdoptRecordsDialog from "../AdoptRecordsDialog";

/** Says once where the sessions are that don't count for this account. Settings keeps saying it. */
export default function OtherRecordsNotice() {
  const isNews = useAccountStore(
    ({ otherRecords }) => otherRecords?.isSeen === false,
  );
  const { ofAnother, ofDeleted } = useOtherRecords();
  const [isAsking, setIsAsking] = useState(false);

  function stopAsking() {
    setIsAsking(false);
    markOtherRecordsSeen();
  }

  if (isAsking) return <AdoptRecordsDialog onClose={stopAsking} />;
  if (!isNews || !(ofAnother || ofDeleted)) return null;
  return (
    <Strip
      icon="information-circle"
      action={
        ofDeleted
          ? { label: "Review", onPress: () => setIsAsking(true) }
          : { label: "OK", onPress: markOtherRecordsSeen }
      }
    >
      {[ofDeleted, ofAnother].filter(Boolean).join(" ")}
    </Strip>
  );
}
