import { COLORS } from "../constants/colors";
import Words from "./Words";

/** An error in place, spoken when it appears. Shows nothing without one. */
export default function Problem({ children, ...props }) {
  if (!children) return null;
  return (
    <Words
      kind="small"
      role="alert"
      aria-live="polite"
      color={COLORS.danger}
      {...props}
    >
      {children}
    </Words>
  );
}
