import { COLORS } from "../constants/colors";
import ActionRow from "./ActionRow";
import Icon from "./Icon";

/** A row that leads to another page. */
export default function LinkRow(props) {
  return (
    <ActionRow {...props}>
      <Icon name="chevron-forward" size={18} color={COLORS.quietText} />
    </ActionRow>
  );
}
