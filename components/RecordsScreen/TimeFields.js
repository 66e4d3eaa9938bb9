import { useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useClockStore } from "../../stores/timer/clockStore";
import Button from "../../ui/Button";
import GlyphButton from "../../ui/GlyphButton";
import Problem from "../../ui/Problem";
import TextField from "../../ui/TextField";
import Words from "../../ui/Words";
import { nameOfDay } from "../../utils/dayNames";
import Pager from "./Pager";

// Room for 12:00 pm, at normal text size.
const FIELD_WIDTH = 96;

function DateField({ label, date, testID, ...steps }) {
  const today = useClockStore((clock) => clock.today);
  return (
    <View>
      <Words kind="small">{label}</Words>
      <Pager
        title={nameOfDay(date, today)}
        unit={label.toLowerCase()}
        testID={testID}
        {...steps}
      />
    </View>
  );
}

/** Two times side by side, with their error beneath both. */
function TimePair({ fields, onSubmit, children }) {
  const { fontScale } = useWindowDimensions();
  const second = useRef(null);
  const leadingOn = fields[1].isMissing && {
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => second.current.focus(),
  };
  return (
    <View style={styles.pair}>
      <View style={styles.line}>
        {fields.map(({ error, isMissing, ...field }, place) => (
          <View
            key={field.label}
            style={[styles.time, { flexBasis: FIELD_WIDTH * fontScale }]}
          >
            <TextField
              {...field}
              isInvalid={Boolean(error)}
              autoCapitalize="none"
              autoCorrect={false}
              keyboardType="numbers-and-punctuation"
              maxLength={24}
              style={styles.narrow}
              selectTextOnFocus
              onSubmitEditing={onSubmit}
              {...(place === 0 ? leadingOn : { ref: second })}
            />
          </View>
        ))}
        {children}
      </View>
      <Problem>{fields.find(({ error }) => error)?.error}</Problem>
    </View>
  );
}

/** A session's dates, times and breaks, and what they come to. `draft` is what useSessionDraft gives, and a child is one more button. */
export default function TimeFields({ draft, onSubmit, children }) {
  return (
    <View style={styles.fields}>
      {draft.day && (
        <DateField label="Date" testID="start-date" {...draft.day} />
      )}
      <TimePair
        fields={[
          { label: "Start time", ...draft.start },
          { label: "End time", ...draft.end },
        ]}
        onSubmit={onSubmit}
      />
      {draft.endDay && (
        <DateField label="End date" testID="end-date" {...draft.endDay} />
      )}
      {draft.breaks.map(({ from, to, remove }, index) => (
        <TimePair
          key={index}
          fields={[
            { label: `Break ${index + 1} from`, ...from },
            { label: `Break ${index + 1} until`, ...to },
          ]}
          onSubmit={onSubmit}
        >
          <GlyphButton
            label={`Remove break ${index + 1}`}
            icon="close"
            onPress={remove}
          />
        </TimePair>
      ))}
      <View style={[styles.line, styles.buttons]}>
        {draft.addBreak && (
          <Button
            label="Add a break"
            icon="add"
            look="link"
            onPress={draft.addBreak}
            style={styles.narrow}
          />
        )}
        {children}
      </View>
      {draft.preview && (
        <Words
          kind="small"
          isCentered
          aria-live="polite"
          testID="session-preview"
        >
          {draft.preview}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.small },
  pair: { gap: SPACING.tight },
  line: {
    alignItems: "flex-end",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.small,
  },
  buttons: { justifyContent: "space-between" },
  narrow: { paddingHorizontal: SPACING.small },
  time: { flexGrow: 1, minWidth: 0 },
});
