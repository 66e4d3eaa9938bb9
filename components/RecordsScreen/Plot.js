import Svg, { Path, Rect } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { placeLabels, PLOT_HEIGHT, stepPath } from "../../utils/records/plot";
import AxisLabel from "./AxisLabel";

export const GOAL_LINE = {
  stroke: COLORS.fire,
  strokeWidth: 1.5,
  strokeDasharray: "4 3",
};

/** The axes of a bar or line chart, with `labels` under some columns and a line at the `goals`. */
export default function Plot({ plot, labels, goals, chosenIndex, children }) {
  const { ticks, left, right, top, bottom, column, x, y } = plot;
  return (
    <Svg width={right} height={PLOT_HEIGHT}>
      {chosenIndex !== null && (
        <Rect
          x={x(chosenIndex) - column / 2}
          y={top}
          width={column}
          height={bottom - top}
          fill={COLORS.veil}
        />
      )}
      <Path
        d={ticks.map((tick) => `M${left} ${y(tick)}H${right}`).join("")}
        stroke={COLORS.veil}
      />
      {ticks.map((tick) => (
        <AxisLabel key={tick} x={left - 6} y={y(tick) + 4} textAnchor="end">
          {String(tick)}
        </AxisLabel>
      ))}
      {placeLabels(plot, labels).map(({ index, center }) => (
        <AxisLabel
          key={index}
          x={center}
          y={PLOT_HEIGHT - 4}
          textAnchor="middle"
          isChosen={index === chosenIndex}
        >
          {labels[index]}
        </AxisLabel>
      ))}
      {children}
      {goals && <Path d={stepPath(plot, goals)} fill="none" {...GOAL_LINE} />}
    </Svg>
  );
}
