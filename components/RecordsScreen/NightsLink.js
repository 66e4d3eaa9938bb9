import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/spacing";
import { openPage } from "../../stores/navigation/navigationStore";
import Button from "../../ui/Button";

export default function NightsLink() {
  return (
    <Button
      label="Your nights"
      icon="moon"
      look="link"
      style={styles.link}
      onPress={() => openPage("Nights")}
    />
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: SPACING.small },
});
