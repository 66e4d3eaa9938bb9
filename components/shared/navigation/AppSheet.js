import { closeSheet } from "../../../stores/navigation/navigationStore";
import Sheet from "../../../ui/Sheet";

export default function AppSheet(props) {
  return <Sheet onClose={closeSheet} {...props} />;
}
