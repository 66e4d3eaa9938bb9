import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET } from "../constants/spacing";
import Input from "./Input";
import Problem from "./Problem";
import Words from "./Words";

/** A labelled input with its `error` beneath, a `counter` such as "12 / 40", and a `button` inside its end. */
export default function TextField({
  label,
  error,
  counter,
  button,
  style,
  ...props
}) {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Words kind="small" aria-hidden>
          {label}
        </Words>
        {Boolean(counter) && <Words kind="small">{counter}</Words>}
      </View>
      <View style={styles.box}>
        <Input
          label={label}
          isInvalid={Boolean(error)}
          style={[button && styles.besideButton, style]}
          {...props}
        />
        {button && <View style={styles.button}>{button}</View>}
      </View>
      <Problem>{error}</Problem>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  labels: {
    flexDirection: "row",
    justifyContent: "space-between",
    flexWrap: "wrap",
    columnGap: SPACING.small,
  },
  box: { justifyContent: "center" },
  besideButton: { paddingRight: TOUCH_TARGET + SPACING.tight },
  button: { position: "absolute", right: SPACING.hair },
});
