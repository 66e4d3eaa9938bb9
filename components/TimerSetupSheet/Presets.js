import isEqual from "fast-deep-equal";
import { useState } from "react";

import { MOST_PRESETS, presetLengths } from "../../rules/timer/timerSetup";
import {
  changeSetup,
  deletePreset,
  renamePreset,
  savePreset,
  usePreferencesStore,
} from "../../stores/settings/preferencesStore";
import Button from "../../ui/Button";
import CardRow from "../../ui/CardRow";
import ConfirmDialog from "../../ui/ConfirmDialog";
import GlyphButton from "../../ui/GlyphButton";
import HeadedSection from "../../ui/HeadedSection";
import IconTile from "../../ui/IconTile";
import Words from "../../ui/Words";
import { formatHoursAndMinutes } from "../../utils/format";
import PresetNameDialog from "./PresetNameDialog";

function lengthsOf({ focusMinutes, breakMinutes }) {
  return `${formatHoursAndMinutes(focusMinutes)}, ${formatHoursAndMinutes(breakMinutes)} break`;
}

function setOf(preset) {
  const { setSize, longRestMinutes } = presetLengths(preset);
  return `Sets of ${setSize}, then ${formatHoursAndMinutes(longRestMinutes)} of rest`;
}

function PresetRow({ preset, others, isInUse }) {
  const [asking, setAsking] = useState(null);
  const { id, label } = preset;
  const stopAsking = () => setAsking(null);
  const tone = isInUse ? "goal" : "focus";
  return (
    <CardRow
      tone={tone}
      picture={
        <IconTile icon={isInUse ? "checkmark" : "timer-outline"} tone={tone} />
      }
      title={label}
      detail={lengthsOf(preset)}
      label={`Use ${label}: ${lengthsOf(preset)}`}
      onPress={() =>
        changeSetup({ mode: "remaining", ...presetLengths(preset) })
      }
      actions={
        <>
          <GlyphButton
            label={`Rename ${label}`}
            icon="pencil"
            onPress={() => setAsking("rename")}
          />
          <GlyphButton
            label={`Delete ${label}`}
            icon="trash-outline"
            onPress={() => setAsking("delete")}
          />
        </>
      }
    >
      <Words kind="small">{setOf(preset)}</Words>
      {asking === "rename" && (
        <PresetNameDialog
          title="Rename this preset"
          label="Rename"
          firstName={label}
          others={others}
          onName={(name) => renamePreset(id, name)}
          onClose={stopAsking}
        />
      )}
      {asking === "delete" && (
        <ConfirmDialog
          icon="trash"
          title="Delete this preset?"
          message={`“${label}” will be removed. Your sessions stay.`}
          label="Delete"
          isDangerous
          onConfirm={() => deletePreset(id)}
          onClose={stopAsking}
        />
      )}
    </CardRow>
  );
}

export default function Presets() {
  const { presets: own, suppliedPresets, setup } = usePreferencesStore();
  const presets = [...own, ...suppliedPresets];
  const [isNaming, setIsNaming] = useState(false);
  const isCountdown = setup.mode === "remaining";
  const isFull = own.length >= MOST_PRESETS;
  if (!isCountdown && presets.length === 0) return null;
  return (
    <HeadedSection title="Presets">
      {presets.map((preset) => (
        <PresetRow
          key={preset.id}
          preset={preset}
          others={presets.filter((other) => other !== preset)}
          isInUse={
            isCountdown && isEqual(presetLengths(preset), presetLengths(setup))
          }
        />
      ))}
      {isCountdown && (
        <Button
          label="Save preset"
          icon="bookmark-outline"
          isDisabled={isFull}
          onPress={() => setIsNaming(true)}
        />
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
    </HeadedSection>
  );
}
