import { StyleSheet, View } from "react-native";

import { SPACING } from "../constants/spacing";

export default function ListGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: SPACING.small } });
