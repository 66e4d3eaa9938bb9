import { COLORS } from "../../constants/colors";
import { useMe, useOthers } from "../../hooks/shared/useCampers";
import { openSheet } from "../../stores/navigation/navigationStore";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";

/** The camp's name over how many are working there. It opens everyone as a list. */
export default function Company({ campName, style, children }) {
  const everyone = [useMe(), ...useOthers()];
  const count = `${everyone.filter(({ state }) => state === "focus").length} working`;
  return (
    <Touchable
      label={`${campName}, ${count}`}
      onPress={() => openSheet("Campers")}
      style={style}
    >
      {children}
      <Words
        kind="tag"
        testID="working-count"
        color={COLORS.goal}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {count}
      </Words>
    </Touchable>
  );
}
