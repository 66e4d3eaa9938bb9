import { ErrorBoundary } from "react-error-boundary";

import {
  notePartMissing,
  useFaultStore,
} from "../../../stores/launch/faultStore";

/** A part that the timer can do without. If it breaks, `fallback` takes its place until the Scene's notice retries it. */
export default function Dispensable({ fallback = null, onError, children }) {
  const retries = useFaultStore((faults) => faults.retries);
  return (
    <ErrorBoundary
      fallback={fallback}
      resetKeys={[retries]}
      onError={() => {
        notePartMissing();
        onError?.();
      }}
    >
      {children}
    </ErrorBoundary>
  );
}
