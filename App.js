import { ErrorBoundary } from "react-error-boundary";
import { StatusBar, StyleSheet } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import BrokenView from "./components/shared/faults/BrokenView";
import { COLORS } from "./constants/colors";
import { useAfterFirstFrame } from "./hooks/shared/useAfterFirstFrame";
import SceneScreen from "./screens/SceneScreen";
import { useLaunchStore } from "./stores/launch/launchStore";

function loadTheRest() {
  return import("./AfterFirstFrame");
}

export default function App() {
  const isTimerReady = useLaunchStore((launch) => launch.isTimerReady);
  const rest = useAfterFirstFrame(loadTheRest);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
      <StatusBar barStyle="light-content" />
      {isTimerReady && (
        <ErrorBoundary FallbackComponent={BrokenView}>
          <SceneScreen laterParts={rest?.sceneParts} />
          {rest && <rest.OverScene />}
        </ErrorBoundary>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { backgroundColor: COLORS.page, overflow: "hidden" },
});
