import { withPlainDigits } from "../input/digits.js";

const MORNING = /a\.?m?\.?|午前|上午|오전|ص/;
const AFTERNOON = /p\.?m?\.?|午後|下午|오후|م/;
// 9, 905, 9:05, 9.05, 9 05, 9h05, 9時5分, 9:05:00
const CLOCK_FACE =
  /^(\d{1,2}?)(?:(\d\d)|[:.,h ](\d\d)(?::00)?|[時시](?:(\d\d?)[分분]?)?|h)?$/;

/**
 * The minutes after midnight that a typed time can mean: none if it isn't a
 * time, and two for a bare "9:05" from someone whose clock has twelve hours.
 */
export function readTypedTime(text, { uses24Hours }) {
  const typed = withPlainDigits(text).toLowerCase();
  const [isMorning, isAfternoon] = [MORNING.test(typed), AFTERNOON.test(typed)];
  const face = typed
    .replace(isMorning ? MORNING : AFTERNOON, "")
    .replace(/\s*([:.,h時시])\s*/g, "$1")
    .trim()
    .match(CLOCK_FACE);
  if (!face) return [];
  const hour = Number(face[1]);
  const minute = Number(face[2] ?? face[3] ?? face[4] ?? 0);
  if (hour > 23 || minute > 59 || (isMorning && hour > 12)) return [];

  const [morning, afternoon] = [0, 12].map(
    (half) => ((hour % 12) + half) * 60 + minute,
  );
  if (isMorning) return [morning];
  if (isAfternoon) return [afternoon];
  const isPlain = uses24Hours || hour > 12 || face[1].startsWith("0");
  return isPlain ? [hour * 60 + minute] : [morning, afternoon];
}
