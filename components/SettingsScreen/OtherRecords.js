import { useEffect, useState } from "react";

import { useOtherRecords } from "../../hooks/shared/useOtherRecords";
import { recheckOtherRecords } from "../../stores/account/otherRecords";
import Button from "../../ui/Button";
import Words from "../../ui/Words";
import AdoptRecordsDialog from "../shared/AdoptRecordsDialog";

/** Where this phone's sessions are that don't count for the signed-in account. */
export default function OtherRecords() {
  const { ofAnother, ofDeleted } = useOtherRecords();
  const [isAsking, setIsAsking] = useState(false);
  useEffect(() => {
    recheckOtherRecords();
  }, []);
  return (
    <>
      {ofAnother && <Words kind="small">{ofAnother}</Words>}
      {ofDeleted && (
        <>
          <Words kind="small">{ofDeleted}</Words>
          <Button label="Add to my account" onPress={() => setIsAsking(true)} />
        </>
      )}
      {isAsking && <AdoptRecordsDialog onClose={() => setIsAsking(false)} />}
    </>
  );
}
