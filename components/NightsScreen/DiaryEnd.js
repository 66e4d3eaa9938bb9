import { ActivityIndicator, StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useReturnToScene } from "../../hooks/shared/useReturnToScene";
import { fillDiary, showEarlierNights } from "../../stores/nights/diaryStore";
import Button from "../../ui/Button";
import EmptyState from "../../ui/EmptyState";
import Strip from "../../ui/Strip";
import Words from "../../ui/Words";

/** Says that the nights from camps are only those that were loaded before. */
export function CampsProblem({ error }) {
  if (!error) return null;
  if (error.code === "offline")
    return (
      <Strip icon="cloud-offline">
        Offline. These are the nights on this phone.
      </Strip>
    );
  return (
    <Strip
      icon="alert-circle"
      action={{ label: "Try again", onPress: fillDiary }}
    >
      Your nights in camps couldn’t be updated.
    </Strip>
  );
}

/** What follows the last row, or stands in place of any. */
export default function DiaryEnd({
  logs,
  rows,
  hasEarlier,
  isFetching,
  fetchError,
  isUnreadable,
  isSearching,
}) {
  const returnToScene = useReturnToScene();
  if (isUnreadable) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="Your nights couldn’t be read"
        message="Nothing is lost."
      >
        <Button label="Try again" onPress={fillDiary} />
      </EmptyState>
    );
  }
  const isGoingBack = hasEarlier && !fetchError;
  if (!logs || isFetching || (isSearching && isGoingBack))
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={COLORS.night}
        style={styles.end}
      />
    );
  if (isGoingBack)
    return (
      <Button
        label="Earlier nights"
        look="link"
        onPress={() => showEarlierNights()}
      />
    );
  if (rows.length > 0) {
    return (
      <Words kind="small" isCentered style={styles.end}>
        {!isSearching && !fetchError && "This is where it began. "}
        Only you can see this page.
      </Words>
    );
  }
  if (isSearching)
    return (
      <EmptyState
        icon="search"
        tone="night"
        title="No night matches"
        message="Try another word, a camp, a month or a year."
      />
    );
  return (
    <EmptyState
      icon="moon"
      tone="night"
      title="No nights here yet"
      message="Reach your goal, tap the fire and leave a line. Each one is kept on this page, which only you can see."
    >
      <Button label="Go to the timer" look="main" onPress={returnToScene} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ end: { paddingVertical: SPACING.section } });
