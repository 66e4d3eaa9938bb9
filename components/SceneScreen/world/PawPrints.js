import { memo } from "react";
import Animated from "react-native-reanimated";

import { SHEETS } from "../../../assets/scene/sheets";
import { PRINT_PLACES } from "../../../constants/meadow";
import { ANIMALS } from "../../../rules/account/profile";
import SheetFrames from "../../shared/pictures/SheetFrames";
import { appearing } from "./motion";
import Target from "./Target";

/** The newest footprints. Each keeps its place until a newer one treads over it. */
function PawPrints({ footprints, isNight, pixel, isStill, onPress, onFocus }) {
  const { frameWidth: width, frameHeight: height } = SHEETS.tracks;
  return footprints
    .slice(0, PRINT_PLACES.length)
    .map(({ id, animal, displayName }, age) => {
      const { x, y } =
        PRINT_PLACES[(footprints.length - 1 - age) % PRINT_PLACES.length];
      return (
        <Target
          key={id}
          testID={`paw-prints-${id}`}
          label={`Paw prints of ${displayName}`}
          box={{ x: x - width / 2, y: y - height / 2, width, height }}
          pixel={pixel}
          onPress={() => onPress(id)}
          onFocus={() => onFocus(x)}
        >
          <Animated.View style={appearing(900, isStill)}>
            <SheetFrames
              sheet={isNight ? SHEETS.paleTracks : SHEETS.tracks}
              pixel={pixel}
              first={ANIMALS.indexOf(animal)}
            />
          </Animated.View>
        </Target>
      );
    });
}

export default memo(PawPrints);
