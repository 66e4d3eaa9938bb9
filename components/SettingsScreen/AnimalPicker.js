import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import { animalName, ANIMALS } from "../../rules/account/profile";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import AnimalPortrait from "../shared/pictures/AnimalPortrait";

export default function AnimalPicker({ value, onChange }) {
  return (
    <View style={styles.picker}>
      <Words kind="small" aria-hidden>{`Animal: ${animalName(value)}`}</Words>
      <View role="group" aria-label="Animal" style={styles.grid}>
        {ANIMALS.map((animal) => (
          <Touchable
            key={animal}
            label={animalName(animal)}
            isChosen={animal === value}
            onPress={() => onChange(animal)}
            style={[styles.option, animal === value && styles.chosen]}
          >
            <AnimalPortrait animal={animal} size={48} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.tight },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  option: {
    alignItems: "center",
    backgroundColor: COLORS.veil,
    borderColor: COLORS.clear,
    borderRadius: CORNERS.control,
    borderWidth: 2,
    flexBasis: "21%",
    flexGrow: 1,
    padding: SPACING.tight,
  },
  chosen: { backgroundColor: COLORS.line, borderColor: COLORS.focus },
});
