import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useFire, useFirewoodState } from "../../hooks/shared/useFire";
import { addDays } from "../../rules/time/calendar";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import { OFFLINE_MESSAGE } from "../../stores/api/connectionStore";
import { useFirewoodStore } from "../../stores/firewood/firewoodStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { useClockStore } from "../../stores/timer/clockStore";
import Icon from "../../ui/Icon";
import Words from "../../ui/Words";
import { nameOfDay } from "../../utils/dayNames";
import GoalBar from "../shared/members/GoalBar";
import CommentForm from "./CommentForm";

function Reason({ icon, color, title, detail, children }) {
  return (
    <View style={styles.reason}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.words}>
        <Words kind="strong">{title}</Words>
        {children}
        <Words kind="small">{detail}</Words>
      </View>
    </View>
  );
}

function Daytime({ isInCamp }) {
  const minutes = useTodayStore((today) => today.minutes);
  const goalMinutes = useProfileStore((profile) => profile.goalMinutes);
  return (
    <Reason
      icon="moon"
      color={COLORS.night}
      title={`${formatHoursAndMinutes(goalMinutes - minutes)} until night`}
      detail={
        isInCamp
          ? "Night is each member’s own. Yours falls when you reach today’s goal, and then you can add your log."
          : "Reach today’s goal, and your fire lights. Then you can add a log with one line about your day."
      }
    >
      <GoalBar share={minutes / goalMinutes} color={COLORS.night} />
    </Reason>
  );
}

// The member's day and the camp's can differ, and today's fire may be without their log.
function describeWhereItWent(footprint, campId, fireDate) {
  if (!footprint) return "";
  if (footprint.campId !== campId) return "It went on another camp’s fire. ";
  if (footprint.campDate < fireDate) return "The camp’s day has turned since. ";
  return "";
}

function Added({ where = "", when = "tomorrow" }) {
  return (
    <Reason
      icon="checkmark-circle"
      color={COLORS.goal}
      title="You’ve already added today’s log"
      detail={`${where}Add another ${when}, once night falls.`}
    />
  );
}

function AddedInCamp() {
  const campId = useAccountStore(({ camp }) => camp?.id);
  const { fire } = useFire();
  const { lastLogDate, lastFootprint } = useMemberStore();
  const today = useClockStore((clock) => clock.today);
  const nextDate = addDays(lastLogDate, 1);
  const where = describeWhereItWent(lastFootprint, campId, fire?.fireDate);
  const when =
    nextDate === addDays(today, 1)
      ? "tomorrow"
      : `on ${nameOfDay(nextDate, today)}`;
  return <Added where={where} when={when} />;
}

function Offline() {
  return (
    <Reason
      icon="cloud-offline"
      color={COLORS.night}
      title={OFFLINE_MESSAGE}
      detail="Your minutes still count. The fire is here again once you reconnect."
    />
  );
}

const CLOSED_IN_MEADOW = { daytime: Daytime, added: Added };
const CLOSED_IN_CAMP = {
  daytime: Daytime,
  added: AddedInCamp,
  offline: Offline,
};

/** The form for today's log, or why it is closed and what to do next. */
export default function OwnLog({ isInCamp }) {
  const state = useFirewoodState();
  const hasDraft = useAccountStore(({ draftComment }) => draftComment !== "");
  const isSending = useFirewoodStore((firewood) => firewood.isSending);
  const Closed =
    !isSending && (isInCamp ? CLOSED_IN_CAMP : CLOSED_IN_MEADOW)[state];
  const showsForm = !Closed || (state === "offline" && hasDraft);
  return (
    <View style={styles.log}>
      {showsForm && (
        <CommentForm isInCamp={isInCamp} isOffline={Boolean(Closed)} />
      )}
      {Closed && <Closed isInCamp={isInCamp} />}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { gap: SPACING.medium },
  reason: { flexDirection: "row", gap: SPACING.small },
  words: { flex: 1, gap: SPACING.tight },
});
