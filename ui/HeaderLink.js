import { StyleSheet } from "react-native";

import { COLORS } from "../constants/colors";
import { SPACING } from "../constants/spacing";
import Touchable from "./Touchable";
import Words from "./Words";

/** A link beside a page's or a sheet's title. Large text grows it only a little, to leave the title room. */
export default function HeaderLink(props) {
  return (
    <Touchable style={styles.link} {...props}>
      <Words kind="strong" color={COLORS.focus} maxFontSizeMultiplier={1.3}>
        {props.label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: "center", paddingHorizontal: SPACING.medium },
});
