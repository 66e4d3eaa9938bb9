import { openPage } from "../../stores/navigation/navigationStore";
import HeaderLink from "../../ui/HeaderLink";

export default function NightsLink() {
  return <HeaderLink label="Your nights" onPress={() => openPage("Nights")} />;
}
