import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CORNERS } from "../../constants/corners";
import { SPACING } from "../../constants/spacing";
import { useLiveCamp } from "../../hooks/shared/useLiveCamp";
import { useAccountStore } from "../../stores/account/accountStore";
import Button from "../../ui/Button";
import CardRow from "../../ui/CardRow";
import GlyphButton from "../../ui/GlyphButton";
import Problem from "../../ui/Problem";
import Words from "../../ui/Words";
import FirePicture from "../shared/pictures/FirePicture";
import ShareCampButton from "../shared/ShareCampButton";

const FIRE_SIZE = 48;
const MOST_LINES = 4;

function describeCompany({ memberCount, memberCap, isPublic, isHidden }) {
  // An owner gets into a full camp too.
  const seats =
    memberCount > memberCap
      ? `${memberCount} members`
      : `${memberCount} / ${memberCap} members`;
  if (isHidden) return `${seats} · Hidden by a moderator`;
  if (memberCount >= memberCap) return `${seats} · Full`;
  return isPublic ? seats : `${seats} · Private`;
}

// Many short lines run on as a paragraph, so every word shows and the card stays short.
function fitToCard(description) {
  const lines = description.split("\n").filter((line) => line.trim());
  return lines.join(lines.length > MOST_LINES ? " " : "\n");
}

/** `joining` is that of useJoining. */
export default function CampCard({ camp: listed, joining, onLeave, onReport }) {
  const navigation = useNavigation();
  const camp = useLiveCamp(listed);
  const isCurrent = useAccountStore((account) => account.camp?.id === camp.id);
  const isOwned = useAccountStore(
    ({ accountId }) => accountId !== null && accountId === camp.ownerId,
  );
  const isTarget = joining.campId === camp.id;
  return (
    <CardRow
      testID="camp"
      tone={isCurrent ? "goal" : "focus"}
      picture={
        <View
          accessible
          role="img"
          aria-label={`Fire level ${camp.fireLevel}`}
          style={styles.tile}
        >
          <FirePicture level={camp.fireLevel} size={FIRE_SIZE} />
        </View>
      }
      title={camp.name}
      detail={camp.purpose}
      actions={
        isOwned ? (
          <GlyphButton
            label={`Manage ${camp.name}`}
            icon="settings-outline"
            onPress={() =>
              navigation.navigate("CampSettings", { campId: camp.id })
            }
          />
        ) : (
          <GlyphButton
            label={`Report ${camp.name}`}
            icon="flag-outline"
            color={COLORS.hintText}
            onPress={() => onReport(camp)}
          />
        )
      }
    >
      {Boolean(camp.description) && (
        <Words kind="small">{fitToCard(camp.description)}</Words>
      )}
      <View style={styles.lastLine}>
        <Words kind="small" style={styles.company}>
          {describeCompany(camp)}
        </Words>
        {isCurrent ? (
          <Button label="Leave" onPress={() => onLeave(camp)} />
        ) : (
          <Button
            label={`Join ${camp.name}`}
            text="Join"
            look="main"
            isBusy={isTarget && joining.isBusy}
            onPress={() => joining.join(camp)}
          />
        )}
      </View>
      {isTarget && <Problem>{joining.problem}</Problem>}
      <ShareCampButton camp={camp} />
    </CardRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    backgroundColor: COLORS.veil,
    borderRadius: CORNERS.control,
    padding: SPACING.tight,
  },
  lastLine: { alignItems: "center", flexDirection: "row", gap: SPACING.small },
  company: { flex: 1 },
});
