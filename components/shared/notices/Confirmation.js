import { COLORS } from "../../../constants/colors";
import Words from "../../../ui/Words";

/** Says that something worked, spoken when it appears. Shows nothing without words. */
export default function Confirmation({ children, ...props }) {
  if (!children) return null;
  return (
    <Words
      kind="small"
      role="status"
      aria-live="polite"
      color={COLORS.goal}
      {...props}
    >
      {children}
    </Words>
  );
}
