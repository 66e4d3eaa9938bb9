import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { TEXT_SIZES } from "../../constants/typography";
import { useAccountStore } from "../../stores/account/accountStore";
import { openPage } from "../../stores/navigation/navigationStore";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import Dispensable from "../shared/faults/Dispensable";
import Glass from "./pixels/Glass";
import { Glyph } from "./pixels/shapes";

const PAGES = { Records: "bars", Camps: "tent", Settings: "gear" };
// What "12 working · 30 here today" needs at its full size.
const ROOMY_PLACE = 210;

/** `Company` shows the camp's name with who is working there, once it has loaded. */
export default function SceneHeader({ Company, height, placeWidth }) {
  const campName = useAccountStore(({ camp }) => camp?.name);
  const isTight = placeWidth < ROOMY_PLACE;
  const name = (
    <>
      <Glass height={height} />
      <Words kind="tag" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {campName ?? "Your meadow"}
      </Words>
    </>
  );
  const placeStyle = [
    styles.place,
    isTight && styles.tightPlace,
    { height, maxWidth: placeWidth },
  ];
  const place = <View style={placeStyle}>{name}</View>;
  return (
    <View style={styles.header}>
      {Company && campName ? (
        <Dispensable fallback={place}>
          <Company
            campName={campName}
            style={placeStyle}
            lineStyle={isTight && styles.tightLine}
          >
            {name}
          </Company>
        </Dispensable>
      ) : (
        place
      )}
      <View style={styles.pages}>
        <Glass height={height} />
        {Object.entries(PAGES).map(([page, glyph]) => (
          <Touchable
            key={page}
            label={page}
            onPress={() => openPage(page)}
            style={styles.page}
          >
            <Glyph name={glyph} color={COLORS.text} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  place: {
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.large,
  },
  tightPlace: { paddingHorizontal: SPACING.medium },
  tightLine: { fontSize: TEXT_SIZES.small },
  pages: { flexDirection: "row" },
  page: { alignItems: "center", justifyContent: "center" },
});
