import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useFire, useFirewoodState } from "../../hooks/shared/useFire";
import { addDays } from "../../rules/time/calendar";
import { useAccountStore } from "../../stores/account/accountStore";
import { useMemberStore } from "../../stores/account/memberStore";
import { OFFLINE_MESSAGE } from "../../stores/api/connectionStore";
import { useFirewoodStore } from "../../stores/firewood/firewoodStore";
import { useTodayStore } from "../../stores/sessions/todayStore";
import { useProfileStore } from "../../stores/settings/profileStore";
import { useClockStore } from "../../stores/timer/clockStore";
import Button from "../../ui/Button";
import CardRow from "../../ui/CardRow";
import IconTile from "../../ui/IconTile";
import { nameOfDay } from "../../utils/dayNames";
import FootprintCard from "../shared/members/FootprintCard";
import GoalBar from "../shared/members/GoalBar";
import CommentForm from "./CommentForm";

function Reason({ icon, tone, ...props }) {
  return (
    <CardRow
      tone={tone}
      picture={<IconTile icon={icon} tone={tone} />}
      {...props}
    />
  );
}

function Daytime() {
  const minutes = useTodayStore((today) => today.minutes);
  const goalMinutes = useProfileStore((profile) => profile.goalMinutes);
  return (
    <Reason
      icon="moon"
      tone="night"
      title={`${goalMinutes - minutes} min until night`}
      detail="Reach today’s goal, and you can add your log."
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

function AlreadyAdded() {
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
  return (
    <>
      <Reason
        icon="checkmark"
        tone="goal"
        title="You’ve already added today’s log"
        detail={`${where}You can add another ${when}, once night falls.`}
      />
      {lastFootprint && <FootprintCard isOwn footprint={lastFootprint} />}
    </>
  );
}

function Offline() {
  return (
    <Reason
      icon="cloud-offline"
      tone="night"
      title={OFFLINE_MESSAGE}
      detail="Your minutes still count. The fire is here again once you reconnect."
    />
  );
}

const CLOSED = { daytime: Daytime, added: AlreadyAdded, offline: Offline };

/** The form for today's log, or why it is closed and what to do next. */
export default function OwnLog() {
  const state = useFirewoodState();
  const hasDraft = useAccountStore(({ draftComment }) => draftComment !== "");
  const isSending = useFirewoodStore((firewood) => firewood.isSending);
  const Closed = !isSending && CLOSED[state];
  const showsForm = !Closed || (state === "offline" && hasDraft);
  return (
    <View style={styles.log}>
      {Closed && <Closed />}
      {showsForm ? (
        <CommentForm isDisabled={Boolean(Closed)} />
      ) : (
        <Button label="Add firewood" icon="lock-closed" isDisabled />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ log: { gap: SPACING.small } });
