import { useNavigation } from "@react-navigation/native";

import LinkRow from "../../ui/LinkRow";
import RowGroup from "../../ui/RowGroup";

const PAGES = {
  Terms: "Terms of use",
  Privacy: "Privacy",
  About: "About and credits",
};

export default function AboutLinks() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {Object.entries(PAGES).map(([page, label]) => (
        <LinkRow
          key={page}
          label={label}
          onPress={() => navigation.navigate(page)}
        />
      ))}
    </RowGroup>
  );
}
