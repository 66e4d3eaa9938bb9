import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { PIXEL_SIZES } from "../../constants/typography";
import { useMember } from "../../hooks/AnimalSheet/useMember";
import { useFire } from "../../hooks/shared/useFire";
import { useMemberMinutes } from "../../hooks/shared/useMemberMinutes";
import { animalName } from "../../rules/account/profile";
import { formatHoursAndMinutes } from "../../rules/time/durations";
import { closeSheet, openPage } from "../../stores/navigation/navigationStore";
import Button from "../../ui/Button";
import Card from "../../ui/Card";
import EmptyState from "../../ui/EmptyState";
import Pill from "../../ui/Pill";
import Words from "../../ui/Words";
import { ACTIVITIES } from "../../utils/describeCamp";
import Footprint from "../shared/footprints/Footprint";
import GoalBar from "../shared/members/GoalBar";
import PortraitTile from "../shared/pictures/PortraitTile";
import BlockAndReport from "./BlockAndReport";

const STATES = {
  ...ACTIVITIES,
  away: { word: "Away", tone: "night" },
  unknown: { word: "You’re offline", tone: "night" },
};

function Figure({ label, minutes, color }) {
  return (
    <View accessible style={styles.figure}>
      <Words kind="small">{label}</Words>
      <Words kind="tag" color={color} style={styles.minutes}>
        {formatHoursAndMinutes(minutes)}
      </Words>
    </View>
  );
}

function Progress({ member }) {
  const minutes = useMemberMinutes(member);
  const isReached = minutes >= member.goalMinutes;
  const color = isReached ? COLORS.goal : COLORS.focus;
  return (
    <Card tone={isReached ? "goal" : "focus"}>
      <View style={styles.figures}>
        {minutes !== null && (
          <Figure label="Today" minutes={minutes} color={color} />
        )}
        <Figure label="Daily goal" minutes={member.goalMinutes} />
      </View>
      {minutes !== null && (
        <GoalBar share={minutes / member.goalMinutes} color={color} />
      )}
    </Card>
  );
}

export default function Member({ userId, footprint: tapped }) {
  const { fire, footprints } = useFire();
  // Today's list is live, so a footprint that is hidden meanwhile goes from here too.
  const isLive = fire && footprints && tapped?.campDate === fire.fireDate;
  const footprint = isLive
    ? footprints.find(({ id }) => id === tapped.id)
    : tapped;
  const member = useMember(userId, tapped);
  if (!member)
    return <EmptyState icon="footsteps" title="They are no longer here" />;
  const { displayName, animal, bio, state, isMe } = member;
  const { word, tone } = STATES[state];
  return (
    <>
      <View style={styles.identity}>
        <PortraitTile member={member} size={96} />
        <View style={styles.names}>
          <Words kind="heading">{displayName}</Words>
          <Words kind="small">
            {isMe ? `${animalName(animal)} · you` : animalName(animal)}
          </Words>
          <Pill tone={tone}>{word}</Pill>
        </View>
      </View>
      {Boolean(bio) && <Words>{bio}</Words>}
      {footprint && <Footprint footprint={footprint} isOwn={isMe} />}
      {state !== "gone" && <Progress member={member} />}
      {isMe ? (
        <Button
          label="Edit your profile"
          icon="pencil"
          onPress={() => openPage("Settings")}
        />
      ) : (
        <BlockAndReport
          member={member}
          footprint={footprint}
          onBlocked={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", flexDirection: "row", gap: SPACING.large },
  names: { alignItems: "flex-start", flex: 1, gap: SPACING.tight },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.medium },
  figure: { flexGrow: 1 },
  minutes: { fontSize: PIXEL_SIZES.title },
});
