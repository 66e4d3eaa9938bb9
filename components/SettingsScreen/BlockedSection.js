import { useNavigation } from "@react-navigation/native";

import { useAccountStore } from "../../stores/account/accountStore";
import HeadedSection from "../../ui/HeadedSection";
import LinkRow from "../../ui/LinkRow";
import Words from "../../ui/Words";
import BlockedRow from "../shared/members/BlockedRow";

const MOST_SHOWN = 5;

export default function BlockedSection() {
  const navigation = useNavigation();
  const blocked = useAccountStore((account) => account.blocked);
  return (
    <HeadedSection title="Blocked">
      {blocked.length === 0 && (
        <Words kind="small">
          You haven’t blocked anyone. To block a member, tap their animal or
          footprint.
        </Words>
      )}
      {blocked.slice(0, MOST_SHOWN).map((member) => (
        <BlockedRow key={member.userId} member={member} />
      ))}
      {blocked.length > MOST_SHOWN && (
        <LinkRow
          label={`All ${blocked.length} blocked members`}
          onPress={() => navigation.navigate("Blocked")}
        />
      )}
    </HeadedSection>
  );
}
