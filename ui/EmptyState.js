import { StyleSheet, View } from "react-native";

import { SPACING } from "../constants/spacing";
import Headline from "./Headline";

/** Says why there is nothing here; `children` say what to do next. */
export default function EmptyState({ children, ...headline }) {
  return (
    <View style={styles.state}>
      <Headline kind="strong" {...headline} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: SPACING.small,
    paddingVertical: SPACING.large,
  },
});
