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
import Touchable from "../../ui/Touchable";
import Words from "../../ui/Words";
import { compactDescription } from "../../utils/describeCamp";
import FirePicture from "../shared/pictures/FirePicture";
import ShareCampButton from "../shared/ShareCampButton";
import WorkingNow from "./WorkingNow";

const FIRE_SIZE = 48;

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
          <Touchable
            label={`Report ${camp.name}`}
            onPress={() => onReport(camp)}
            style={styles.report}
          >
            <Words kind="caption" color={COLORS.hintText}>
              Report
            </Words>
          </Touchable>
        )
      }
    >
      {Boolean(camp.description) && (
        <Words kind="small">{compactDescription(camp.description)}</Words>
      )}
      <View style={styles.lastLine}>
        <View style={styles.company}>
          <WorkingNow camp={camp} isCurrent={isCurrent} isOwned={isOwned} />
          <Words kind="small">{describeCompany(camp)}</Words>
        </View>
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
  report: { alignItems: "center", justifyContent: "center" },
  company: { flex: 1 },
});
