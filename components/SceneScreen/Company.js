import { COLORS } from "../../constants/colors";
import { useMe, useOthers, useTraces } from "../../hooks/shared/useCampers";
import { openSheet } from "../../stores/navigation/navigationStore";
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";

/** The camp's name over how many are working there, and how many have come today. It opens everyone as a list. */
export default function Company({ campName, style, lineStyle, children }) {
  const everyone = [useMe(), ...useOthers()];
  const working = `${everyone.filter(({ state }) => state === "focus").length} working`;
  const todayCount = everyone.length + useTraces().length;
  const today = todayCount > 1 && `${todayCount} here today`;
  const line = { kind: "tag", allowFontScaling: false, style: lineStyle };
  return (
    <Touchable
      label={[campName, working, today].filter(Boolean).join(", ")}
      onPress={() => openSheet("Campers")}
      style={style}
    >
      {children}
      <Words {...line} testID="company" numberOfLines={1}>
        <Words {...line} testID="working-count" color={COLORS.goal}>
          {working}
        </Words>
        {today && ` · ${today}`}
      </Words>
    </Touchable>
  );
}
