import { StyleSheet } from "react-native";

import { SPACING } from "../constants/spacing";
import Words from "./Words";

/** A heading that is a row of a list. */
export default function ListHeading({ children }) {
  return (
    <Words kind="heading" style={styles.heading}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.large } });
