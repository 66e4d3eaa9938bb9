import { useBackButton } from "../../hooks/shared/useBackButton";
import { closeSheet } from "../../stores/navigationStore";
import Sheet from "../../ui/Sheet";

export default function AppSheet(props) {
  useBackButton(closeSheet);
  return <Sheet onClose={closeSheet} {...props} />;
}
