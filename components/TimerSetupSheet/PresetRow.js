import { useState } from "react";

import {
  deletePreset,
  renamePreset,
} from "../../stores/settings/preferencesStore";
import CardRow from "../../ui/CardRow";
import ConfirmDialog from "../../ui/ConfirmDialog";
import GlyphButton from "../../ui/GlyphButton";
import Words from "../../ui/Words";
import { lengthsOf, setOf } from "../../utils/presetWords";
import PresetNameDialog from "./PresetNameDialog";

export default function PresetRow({ preset, others }) {
  const [asking, setAsking] = useState(null);
  const { id, label } = preset;
  const stopAsking = () => setAsking(null);
  return (
    <CardRow
      tone="focus"
      title={label}
      detail={lengthsOf(preset)}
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
