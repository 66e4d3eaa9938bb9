import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import HeadedSection from "../../ui/HeadedSection";
import LinkRow from "../../ui/LinkRow";

const PAGES = {
  About: "About and credits",
  Terms: "Terms of use",
  Privacy: "Privacy",
};

export default function AboutSection() {
  const navigation = useNavigation();
  return (
    <HeadedSection title="About">
      <View>
        {Object.entries(PAGES).map(([page, label]) => (
          <LinkRow
            key={page}
            label={label}
            onPress={() => navigation.navigate(page)}
          />
        ))}
      </View>
    </HeadedSection>
  );
}
