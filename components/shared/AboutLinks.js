import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import LinkRow from "../../ui/LinkRow";

const PAGES = {
  Terms: "Terms of use",
  Privacy: "Privacy",
  About: "About and credits",
};

export default function AboutLinks() {
  const navigation = useNavigation();
  return (
    <View>
      {Object.entries(PAGES).map(([page, label]) => (
        <LinkRow
          key={page}
          label={label}
          onPress={() => navigation.navigate(page)}
        />
      ))}
    </View>
  );
}
