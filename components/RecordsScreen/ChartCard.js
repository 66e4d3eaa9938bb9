import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING, TOUCH_TARGET } from "../../constants/spacing";
import Card from "../../ui/Card";
import GlyphButton from "../../ui/GlyphButton";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";

/**
 * A chart under its title and the `reading` of its chosen value. A tap gives
 * `onPoint(x, y)`; a keyboard or screen reader gives `onStep()` instead, and
 * hears the `summary`. `action` is { label, onPress }.
 */
export default function ChartCard({
  title,
  summary,
  reading,
  action,
  legend,
  testID,
  onPoint,
  onStep,
  children,
}) {
  const touch = useRef(null);

  function press() {
    const { locationX, locationY } = touch.current ?? {};
    touch.current = null;
    if (locationX === undefined) onStep();
    else onPoint(locationX, locationY);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Words kind="strong" role="heading" aria-level={2}>
            {title}
          </Words>
          <Words kind="small" aria-live="polite" testID={`${testID}-reading`}>
            {reading}
          </Words>
        </View>
        {action && (
          <GlyphButton
            icon="arrow-forward-circle-outline"
            color={COLORS.focus}
            {...action}
          />
        )}
      </View>
      <View>
        <View aria-hidden>{children}</View>
        <Touchable
          label={`${title}. ${summary}`}
          testID={testID}
          onPressIn={({ nativeEvent: { locationX, locationY } }) =>
            (touch.current = { locationX, locationY })
          }
          secondTap="counts"
          onPress={press}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {legend}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  header: {
    alignItems: "center",
    flexDirection: "row",
    minHeight: TOUCH_TARGET,
  },
  words: { flex: 1 },
});
