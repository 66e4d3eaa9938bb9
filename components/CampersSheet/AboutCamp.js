import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useAccountStore } from "../../stores/account/accountStore";
import Stack from "../../ui/Stack";
import Words from "../../ui/Words";
import { compactDescription } from "../../utils/describeCamp";

/** What the owner has written about the member's camp, if anything. */
export default function AboutCamp() {
  const camp = useAccountStore((account) => account.camp);
  if (!camp?.purpose && !camp?.description) return null;
  return (
    <Stack gap="tight" style={styles.about}>
      <Words kind="strong">
        {[camp.name, camp.purpose].filter(Boolean).join(" · ")}
      </Words>
      {Boolean(camp.description) && (
        <Words kind="small" selectable>
          {compactDescription(camp.description)}
        </Words>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ about: { paddingBottom: SPACING.large } });
