import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING, TOUCH_TARGET } from "../../constants/spacing";
import { useAccountStore } from "../../stores/account/accountStore";
import { openPage } from "../../stores/navigation/navigationStore";
import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";
import Dispensable from "../shared/faults/Dispensable";

const PAGES = {
  Records: "stats-chart",
  Camps: "bonfire",
  Settings: "settings-sharp",
};

/** `Company` shows the camp's name with who is working there, once it has loaded. */
export default function SceneHeader({ Company }) {
  const campName = useAccountStore(({ camp }) => camp?.name);
  const name = (
    <Words kind="tag" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {campName ?? "Your meadow"}
    </Words>
  );
  const place = <View style={styles.place}>{name}</View>;
  return (
    <View style={styles.header}>
      {Company && campName ? (
        <Dispensable fallback={place}>
          <Company campName={campName} style={styles.place}>
            {name}
          </Company>
        </Dispensable>
      ) : (
        place
      )}
      <View style={styles.pages}>
        {Object.entries(PAGES).map(([page, icon]) => (
          <GlyphButton
            key={page}
            label={page}
            icon={icon}
            onPress={() => openPage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const glass = { backgroundColor: COLORS.glass, borderRadius: CORNERS.round };

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    gap: SPACING.small,
    justifyContent: "space-between",
  },
  place: {
    ...glass,
    flexShrink: 1,
    height: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACING.large,
  },
  pages: { ...glass, flexDirection: "row", paddingHorizontal: SPACING.hair },
});
