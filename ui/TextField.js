import { StyleSheet, View } from "react-native";

import { SPACING } from "../constants/spacing";
import Input from "./Input";
import Problem from "./Problem";
import Words from "./Words";

/** A labelled input with its `error` beneath, and a `counter` such as "12 / 40". */
export default function TextField({ label, error, counter, ...props }) {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Words kind="small" aria-hidden>
          {label}
        </Words>
        {Boolean(counter) && <Words kind="small">{counter}</Words>}
      </View>
      <Input label={label} isInvalid={Boolean(error)} {...props} />
      <Problem>{error}</Problem>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.tight },
  labels: { flexDirection: "row", justifyContent: "space-between" },
});
