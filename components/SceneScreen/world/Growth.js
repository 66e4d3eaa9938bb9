import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { PIECES, SHEETS } from "../../../assets/growth/sheets";
import { piecesShown, WHEEL_CORNER } from "../../../utils/world/growth";
import { placedAt } from "../../../utils/world/layout";
import { landSheetName } from "../../../utils/world/lights";
import GrowthPiece from "../../shared/pictures/GrowthPiece";
import Sprite from "../../shared/pictures/Sprite";
import Arrival from "./Arrival";
import { appearing, fadeMs } from "./motion";
import Target from "./Target";

const BUTTONS = [
  {
    id: "signpost",
    label: "Signpost: what is built, and what is next",
    piece: PIECES.signpost,
  },
  { id: "rock", label: "Moss rock: your year’s focus", piece: PIECES.rock0 },
];

const isButton = (name) => BUTTONS.some(({ id }) => name.startsWith(id));

function Growth({
  growth,
  season,
  light,
  fireLevel,
  pixel,
  isStill,
  onPress,
  onFocus,
}) {
  const { arriving } = growth;
  const sheet = SHEETS[landSheetName("built", { season, light, fireLevel })];
  const shown = piecesShown(growth);
  const picture = { pixel, fadeMs: fadeMs(isStill) };

  useEffect(() => {
    if (arriving) onFocus(0);
  }, [arriving, onFocus]);

  return (
    <>
      {Object.entries(PIECES)
        .filter(([name]) => shown.includes(name) && !isButton(name))
        .map(([name, { left, top }]) => (
          <Animated.View
            key={name}
            style={[
              styles.piece,
              placedAt(left, top, pixel),
              name === arriving && appearing(900, isStill),
            ]}
          >
            <GrowthPiece {...picture} name={name} sheet={sheet} />
            {name === "waterwheel" && (
              <Sprite
                {...picture}
                sheet={SHEETS[`wheel-${light}`]}
                beatsPerFrame={2}
                style={placedAt(
                  WHEEL_CORNER.left - left,
                  WHEEL_CORNER.top - top,
                  pixel,
                )}
              />
            )}
          </Animated.View>
        ))}
      {BUTTONS.map(({ id, label, piece }) => (
        <Target
          key={id}
          testID={id}
          label={label}
          box={{ ...piece, x: piece.left, y: piece.top }}
          pixel={pixel}
          onPress={() => onPress(id)}
          onFocus={() => onFocus(piece.left)}
        >
          <GrowthPiece
            {...picture}
            name={shown.find((name) => name.startsWith(id))}
            sheet={sheet}
          />
        </Target>
      ))}
      {arriving && (
        <Arrival
          key={arriving}
          stepId={arriving}
          pixel={pixel}
          isStill={isStill}
        />
      )}
    </>
  );
}

/** What the camp or the meadow has built, its woodpile, the signpost and the moss rock. */
export default memo(Growth);

const styles = StyleSheet.create({ piece: { pointerEvents: "none" } });
