import { useState } from "react";

import { useOtherRecords } from "../../hooks/shared/useOtherRecords";
import { useAccountStore } from "../../stores/account/accountStore";
import { adoptDeletedRecords } from "../../stores/account/otherRecords";
import { formatCount } from "../../utils/format";
import RequestDialog from "./forms/RequestDialog";

export default function AdoptRecordsDialog({ onClose }) {
  const email = useAccountStore((account) => account.email);
  const [count] = useState(useOtherRecords().deletedCount);
  return (
    <RequestDialog
      icon="cloud-upload"
      label="Add sessions"
      text="Add"
      title={`Add ${formatCount(count, "session")} to your account?`}
      message={`What the deleted account left here will upload to ${email} and count as yours. If you cancel, it stays on this phone, and shows when you are signed out.`}
      onConfirm={adoptDeletedRecords}
      onClose={onClose}
    />
  );
}
