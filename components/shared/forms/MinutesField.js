import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import * as v from "valibot";

import { SPACING } from "../../../constants/spacing";
import { clamp } from "../../../rules/input/clamp";
import {
  readTypedNumber,
  wholeNumberSchema,
} from "../../../rules/input/fields";
import { useClockStore } from "../../../stores/timer/clockStore";
import Input from "../../../ui/Input";
import Problem from "../../../ui/Problem";
import Slider from "../../../ui/Slider";
import Stepper from "../../../ui/Stepper";
import Words from "../../../ui/Words";

/**
 * Minutes, or another `unit`, to type, slide or step. `onChange` hears only values within `limits`;
 * what was typed counts as it is typed, unless that `waitsForBlur`. One that `isOneLine` has no slider.
 */
export default function MinutesField({
  label,
  value,
  limits,
  step = 1,
  unit,
  isOneLine,
  waitsForBlur,
  onChange,
  onProblemChange,
}) {
  const [draft, setDraft] = useState(null);
  const schema = wholeNumberSchema(label, limits);
  const isDraftShown =
    draft !== null && (draft.isTyping || draft.valueAfter === value);
  const text = isDraftShown ? draft.text : String(value);
  const problem = v.safeParse(schema, readTypedNumber(text)).issues?.[0]
    .message;
  const shownValue = problem ? value : readTypedNumber(text);

  function choose(minutes) {
    setDraft(null);
    onProblemChange?.(false);
    onChange(clamp(Math.round(minutes), limits.min, limits.max));
  }

  function preview(minutes) {
    if (minutes === null) return setDraft(null);
    setDraft({ text: String(minutes), isSliding: true, valueAfter: value });
  }

  function type(typed) {
    const { success, output } = v.safeParse(schema, readTypedNumber(typed));
    // On the way to a bad number, such as 181, a good one (18) mustn't stick.
    const valueBefore = draft?.isTyping ? draft.valueBefore : value;
    const valueAfter = success && !waitsForBlur ? output : valueBefore;
    setDraft({ text: typed, isTyping: true, valueBefore, valueAfter });
    onProblemChange?.(!success);
    if (valueAfter !== value) onChange(valueAfter);
  }

  function stopTyping() {
    if (!draft?.isTyping) return;
    if (problem) setDraft({ ...draft, isTyping: false });
    else choose(shownValue);
  }

  // Leaving the page or the app sends no blur.
  const leave = useEffectEvent(() => waitsForBlur && stopTyping());
  const isInForeground = useClockStore((clock) => clock.isInForeground);
  useEffect(() => () => void leave(), [isInForeground]);

  const box = (
    <Input
      label={`${label} ${unit ?? "minutes"}`}
      value={text}
      isInvalid={Boolean(problem)}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={type}
      onBlur={stopTyping}
      style={styles.number}
    />
  );
  const unitWords = (
    <Words kind="small" aria-hidden>
      {unit ?? "min"}
    </Words>
  );
  const steps = {
    less: {
      label: `Shorten ${label.toLowerCase()}`,
      onPress: () => choose(shownValue - step),
    },
    more: {
      label: `Lengthen ${label.toLowerCase()}`,
      onPress: () => choose(shownValue + step),
    },
  };

  return (
    <View style={styles.field}>
      {isOneLine ? (
        <Stepper
          {...steps}
          caption={
            <>
              <Words aria-hidden>{label}</Words>
              {unitWords}
            </>
          }
        >
          {box}
        </Stepper>
      ) : (
        <>
          <View style={styles.line}>
            <Words aria-hidden style={styles.grow}>
              {label}
            </Words>
            {box}
            {unitWords}
          </View>
          <Stepper {...steps}>
            {/* The box and the two buttons serve screen readers and keyboards. */}
            <View aria-hidden>
              <Slider
                value={draft?.isSliding ? shownValue : value}
                limits={limits}
                onPreview={preview}
                onChoose={choose}
              />
            </View>
          </Stepper>
        </>
      )}
      <Problem>{problem}</Problem>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  line: { alignItems: "center", flexDirection: "row", gap: SPACING.small },
  grow: { flex: 1 },
  number: {
    alignSelf: "center",
    fontWeight: "600",
    paddingHorizontal: 0,
    paddingVertical: SPACING.small,
    textAlign: "center",
    width: 84,
  },
});
