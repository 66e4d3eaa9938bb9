import {
  retryMissingParts,
  useFaultStore,
} from "../../../stores/launch/faultStore";
import Strip from "../../../ui/Strip";

export default function MissingPartNotice() {
  const isPartMissing = useFaultStore((faults) => faults.isPartMissing);
  if (!isPartMissing) return null;
  return (
    <Strip
      icon="warning"
      action={{ label: "Retry", onPress: retryMissingParts }}
    >
      Part of the app couldn’t be shown. The timer still works.
    </Strip>
  );
}
