import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { useMe } from "../../hooks/shared/useCampers";
import {
  animalName,
  ANIMALS,
  BIO_LIMITS,
  NAME_LIMITS,
  SCARVES,
} from "../../rules/account/profile";
import { scarfOf } from "../../rules/account/scarves";
import { discardProfileDrafts } from "../../stores/settings/profileDrafts";
import {
  editProfile,
  useProfileStore,
} from "../../stores/settings/profileStore";
import Choice from "../../ui/Choice";
import HeadedSection from "../../ui/HeadedSection";
import Words from "../../ui/Words";
import PortraitChoice from "../shared/forms/PortraitChoice";
import UnsavedGuard from "../shared/forms/UnsavedGuard";
import ProfileTextField from "./ProfileTextField";

const APPEARANCES = [
  {
    value: "always",
    label: "Always",
    detail:
      "Your camp sees you while the app is open or a session runs. After work, only your name and pitch stay, until the camp’s day ends.",
  },
  {
    value: "focus",
    label: "Only during focus",
    detail:
      "Your camp sees you while you focus, and not on breaks. Otherwise only your pitch and name stay, until the camp’s day ends.",
  },
  {
    value: "never",
    label: "Never",
    detail:
      "Only you see your animal, and you leave no pitch behind. Firewood still leaves your footprint.",
  },
];

const scarfName = (scarf) => scarf[0].toUpperCase() + scarf.slice(1);

export default function ProfileSection() {
  const me = useMe();
  const look = { animal: me.animal, scarf: scarfOf(me) };
  const appearMode = useProfileStore((profile) => profile.appearMode);
  const [isNameUnsaved, setNameUnsaved] = useState(false);
  const [isBioUnsaved, setBioUnsaved] = useState(false);
  return (
    <HeadedSection title="Profile">
      <ProfileTextField
        name="displayName"
        label="Name"
        limits={NAME_LIMITS}
        onUnsaved={setNameUnsaved}
        autoCorrect={false}
      />
      <ProfileTextField
        name="bio"
        label="Bio"
        limits={BIO_LIMITS}
        onUnsaved={setBioUnsaved}
        placeholder="What you work on"
      />
      <PortraitChoice
        label="Animal"
        field="animal"
        options={ANIMALS}
        nameOf={animalName}
        look={look}
        onChange={editProfile}
      />
      <PortraitChoice
        label="Scarf"
        field="scarf"
        options={SCARVES}
        nameOf={scarfName}
        look={look}
        onChange={editProfile}
      />
      <View style={styles.appearance}>
        <Words kind="small" aria-hidden>
          When you appear
        </Words>
        <Choice
          label="When you appear"
          options={APPEARANCES}
          value={appearMode}
          onChange={(chosen) => editProfile({ appearMode: chosen })}
        />
        <Words kind="small">
          {APPEARANCES.find(({ value }) => value === appearMode).detail}
        </Words>
      </View>
      <UnsavedGuard
        isEdited={isNameUnsaved || isBioUnsaved}
        onDiscard={discardProfileDrafts}
      />
    </HeadedSection>
  );
}

const styles = StyleSheet.create({ appearance: { gap: SPACING.tight } });
