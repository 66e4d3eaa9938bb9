import isEqual from "fast-deep-equal";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/spacing";
import { MOST_PRESETS, presetLengths } from "../../rules/timer/timerSetup";
import {
  savePreset,
  usePreferencesStore,
} from "../../stores/settings/preferencesStore";
import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";
import { lengthsOf, setOf } from "../../utils/presetWords";
import PresetNameDialog from "./PresetNameDialog";
import PresetRow from "./PresetRow";
import PresetTile from "./PresetTile";

export default function Presets() {
  const { presets: own, suppliedPresets, setup } = usePreferencesStore();
  const presets = [...own, ...suppliedPresets];
  const [isNaming, setIsNaming] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const isCountdown = setup.mode === "remaining";
  const isFull = own.length >= MOST_PRESETS;
  if (!isCountdown && presets.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Words kind="heading" style={styles.title}>
          Presets
        </Words>
        {isCountdown && (
          <GlyphButton
            label="Save preset"
            icon="add"
            isDisabled={isFull}
            onPress={() => setIsNaming(true)}
          />
        )}
        {presets.length > 0 && (
          <GlyphButton
            label="Edit presets"
            icon={isEditing ? "checkmark" : "pencil"}
            isChosen={isEditing}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </View>
      {isEditing ? (
        presets.map((preset) => (
          <PresetRow
            key={preset.id}
            preset={preset}
            others={presets.filter((other) => other !== preset)}
          />
        ))
      ) : (
        <View style={styles.tiles}>
          {presets.map((preset) => (
            <PresetTile
              key={preset.id}
              preset={preset}
              isInUse={
                isCountdown &&
                isEqual(presetLengths(preset), presetLengths(setup))
              }
            />
          ))}
        </View>
      )}
      {isFull && (
        <Words kind="small">{`You can keep ${MOST_PRESETS} presets. Delete one to save another.`}</Words>
      )}
      {isNaming && (
        <PresetNameDialog
          title="Name this preset"
          message={`${lengthsOf(setup)}\n${setOf(setup)}`}
          label="Save preset"
          firstName={`${setup.focusMinutes} + ${setup.breakMinutes}`}
          others={presets}
          onName={savePreset}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  header: { alignItems: "center", flexDirection: "row" },
  title: { flex: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
});
