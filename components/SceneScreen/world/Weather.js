import { memo } from "react";
import { View } from "react-native";

import { SHEETS } from "../../../assets/weather/sheets";
import { FAR_SHORE, STREAM_BAND } from "../../../constants/meadow";
import { insectsOf } from "../../../rules/outdoors/wildlife";
import { placedAt, stripsBetween } from "../../../utils/world/layout";
import { figureLight } from "../../../utils/world/lights";
import Sprite from "../../shared/pictures/Sprite";
import Insects from "./Insects";
import Scrolling from "./Scrolling";
import Tumbling from "./Tumbling";

const PACES = {
  rain: { x: -2, y: 9 },
  nearSnow: { x: 0.12, y: 1, sway: 4 },
  farSnow: { x: -0.08, y: 0.5, sway: -2 },
  overcast: { x: 0.125 },
  highMist: { x: -0.1 },
  farMist: { x: 0.125 },
  nearMist: { x: -0.25 },
};

// Thin enough that the sky's colour still tells the time of day.
const VEILS = {
  rain: { noon: "#8494ad99", sunset: "#5f527a66", moonlit: "#141a3ab3" },
  snow: { noon: "#c5cfdf99", sunset: "#8a769966", moonlit: "#1f275299" },
  mist: { noon: "#e6eef080", sunset: "#d9b3b359", moonlit: "#3a467359" },
};
const WET_LAND = "#23406e2b";

function sheetIn(name, light) {
  return SHEETS[`${name}-${figureLight(light)}`];
}

function Veil({ layout: { pixel, halfWidth }, top, bottom, color }) {
  const size = {
    width: (halfWidth + 1) * 2 * pixel,
    height: (bottom - top) * pixel,
  };
  return (
    <View
      style={[
        placedAt(-halfWidth - 1, top, pixel),
        size,
        { backgroundColor: color },
      ]}
    />
  );
}

/** What dulls the sky. It goes behind the sun, which tells the day's progress. */
export const Overcast = memo(function Overcast({ layout, light, weather }) {
  if (!VEILS[weather]) return null;
  return (
    <>
      <Veil
        layout={layout}
        top={layout.top}
        bottom={FAR_SHORE}
        color={VEILS[weather][figureLight(light)]}
      />
      {weather !== "mist" && (
        <Scrolling
          sheet={sheetIn("overcast", light)}
          layout={layout}
          y={layout.top}
          pace={PACES.overcast}
        />
      )}
    </>
  );
});

function Rain({ layout, light }) {
  const { pixel, halfWidth, top, bottom } = layout;
  const splashes = sheetIn("splashes", light);
  return (
    <>
      <Veil layout={layout} top={top} bottom={bottom} color={WET_LAND} />
      {stripsBetween(-halfWidth, halfWidth, splashes.width).map((index) => (
        <Sprite
          key={index}
          sheet={splashes}
          pixel={pixel}
          frames={splashes.height / splashes.frameHeight}
          style={placedAt(
            (index - 0.5) * splashes.width,
            STREAM_BAND.top + 2,
            pixel,
          )}
        />
      ))}
      <Scrolling
        sheet={sheetIn("rain", light)}
        layout={layout}
        pace={PACES.rain}
        isQuick
      />
    </>
  );
}

// A large flake that never moved on could hide a letter of a name.
function Snow({ layout, light, isStill }) {
  return (isStill ? ["farSnow"] : ["farSnow", "nearSnow"]).map((name) => (
    <Scrolling
      key={name}
      sheet={sheetIn(name, light)}
      layout={layout}
      pace={PACES[name]}
    />
  ));
}

/** The mist on the mountains and the lake, which lies behind the camp. */
export const FarMist = memo(function FarMist({ layout, light }) {
  const bank = { sheet: sheetIn("mist", light), layout };
  return (
    <>
      <Scrolling {...bank} y={FAR_SHORE - 34} pace={PACES.highMist} />
      <Scrolling {...bank} y={FAR_SHORE - 14} pace={PACES.farMist} />
    </>
  );
});

function StreamMist({ layout, light }) {
  return (
    <Scrolling
      sheet={sheetIn("mist", light)}
      layout={layout}
      y={STREAM_BAND.top - 3}
      pace={PACES.nearMist}
    />
  );
}

function Blown({ layout, light, weather }) {
  return <Tumbling sheet={sheetIn(weather, light)} layout={layout} />;
}

const WEATHERS = {
  rain: Rain,
  snow: Snow,
  mist: StreamMist,
  leaves: Blown,
  petals: Blown,
};

/** What is in the air in front of the land. */
export const Air = memo(function Air({
  layout,
  light,
  season,
  weather,
  isStill,
}) {
  const Weather = WEATHERS[weather];
  const isDark = light === "dusk" || light === "night";
  return (
    <>
      {insectsOf({ season, weather, isDark }) && (
        <Insects layout={layout} light={light} />
      )}
      {Weather && (
        <Weather
          layout={layout}
          light={light}
          weather={weather}
          isStill={isStill}
        />
      )}
    </>
  );
});
