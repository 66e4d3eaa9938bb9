import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useSessionTimes } from "../../hooks/RecordsScreen/useSessionTimes";
import {
  endOf,
  focusTime,
  LONGEST_OPEN,
  startOf,
  stateOf,
  zeroOf,
} from "../../rules/sessions/session";
import { MINUTE } from "../../rules/time/units";
import { useClockStore } from "../../stores/timer/clockStore";
import CardRow from "../../ui/CardRow";
import IconTile from "../../ui/IconTile";
import Pill from "../../ui/Pill";
import Words from "../../ui/Words";
import { formatCount, formatSessionLength } from "../../utils/format";
import { titleByTime } from "../../utils/records/words";

// The screen widths, at normal text size, that leave room for each part.
const ROOM_FOR = { tile: 350, twoColumns: 250 };
const STATUSES = {
  running: { word: "Running", icon: "play", tone: "night" },
  onBreak: { word: "On break", icon: "cafe", tone: "fire" },
  unfinished: { word: "Unfinished", icon: "help", tone: "fire" },
  complete: { word: "Complete", icon: "checkmark", tone: "goal" },
  stopped: { word: "Ended early", icon: "hourglass-outline", tone: "focus" },
  counted: { word: "Finished", icon: "stopwatch-outline", tone: "focus" },
  added: { word: "Added", icon: "pencil", tone: "focus" },
  imported: { word: "Imported", icon: "download-outline", tone: "focus" },
};

function statusOf(session, now) {
  const state = stateOf(session);
  if (state !== "finished") {
    // Another phone may never report its end.
    const limit = zeroOf(session) ?? startOf(session) + LONGEST_OPEN;
    return now > limit ? STATUSES.unfinished : STATUSES[state];
  }
  if (session.origin) return STATUSES[session.origin];
  if (session.mode === "countUp") return STATUSES.counted;
  const isComplete = focusTime(session, now) >= session.plannedMinutes * MINUTE;
  return isComplete ? STATUSES.complete : STATUSES.stopped;
}

function describeBreaks({ events }) {
  const breaks = events.filter(({ kind }) => kind === "breakStart").length;
  return breaks > 0 ? ` · ${formatCount(breaks, "break")}` : "";
}

/** A session's card, under the `heading` of its day if it is that day's first. */
function SessionRow({ session, subject, heading, isOverlapping, onEdit }) {
  const { width, fontScale } = useWindowDimensions();
  const { word, icon, tone } = useClockStore(({ now }) =>
    statusOf(session, now),
  );
  const length = useClockStore(({ now }) =>
    formatSessionLength(focusTime(session, now)),
  );
  const times =
    useSessionTimes(session).range(startOf(session), endOf(session)) +
    describeBreaks(session) +
    (isOverlapping ? " · overlaps another" : "");
  const title = subject ?? titleByTime(session);
  const room = width / fontScale;
  const isStacked = room < ROOM_FOR.twoColumns;
  return (
    <>
      {Boolean(heading) && (
        <Words kind="small" role="heading" aria-level={3} style={styles.day}>
          {heading}
        </Words>
      )}
      <CardRow
        testID="session-row"
        tone={tone}
        picture={room >= ROOM_FOR.tile && <IconTile icon={icon} tone={tone} />}
        title={title}
        detail={isStacked ? `${times}\n${length} · ${word}` : times}
        trailing={
          !isStacked && (
            <>
              <Words kind="strong">{length}</Words>
              <Pill tone={tone}>{word}</Pill>
            </>
          )
        }
        label={`Edit session: ${title}, ${times}, ${length}, ${word}`}
        onPress={() => onEdit(session)}
      />
    </>
  );
}

export default memo(SessionRow);

const styles = StyleSheet.create({
  day: { fontWeight: "600", paddingVertical: SPACING.small },
});
