import { StyleSheet, View } from "react-native";

import { SPACING } from "../constants/spacing";
import Card from "./Card";
import Touchable from "./Touchable";
import Words from "./Words";

/**
 * A list's card: a `picture`, a `title` over a `detail`, and a `trailing`
 * column. With `onPress` and `label` that part is a button; `actions` sit
 * beside it and `children` below.
 */
export default function CardRow({
  tone,
  picture,
  title,
  detail,
  trailing,
  label,
  onPress,
  actions,
  children,
  testID,
}) {
  const Summary = onPress ? Touchable : View;
  return (
    <Card tone={tone} testID={testID} style={styles.card}>
      <View style={styles.line}>
        <Summary style={styles.summary} {...(onPress && { label, onPress })}>
          {picture}
          <View style={styles.words}>
            <Words kind="strong">{title}</Words>
            {Boolean(detail) && <Words kind="small">{detail}</Words>}
          </View>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </Summary>
        {actions}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  line: { alignItems: "center", flexDirection: "row", gap: SPACING.tight },
  summary: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: SPACING.medium,
  },
  words: { flex: 1 },
  trailing: { alignItems: "flex-end", gap: SPACING.hair, maxWidth: "45%" },
});
