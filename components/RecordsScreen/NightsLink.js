import { openPage } from "../../stores/navigation/navigationStore";
import Button from "../../ui/Button";

export default function NightsLink() {
  return (
    <Button
      label="Your nights"
      icon="moon"
      look="link"
      onPress={() => openPage("Nights")}
    />
  );
}
