import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import CSSManager from "react-native-reanimated/lib/module/css/native/managers/CSSManager";
import * as nativeCss from "react-native-reanimated/lib/module/css/native/proxy";

import { sampleCamp, sampleMember } from "../../../bench/scene/sampleCamp";
import { showOnPhone } from "../../../test/support/phoneScene";

jest.mock("react-native-reanimated/lib/module/css/native/proxy");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a phone's CSSManager takes every style of the scene, and each animation soon ends", async () => {
  const managers = new Map();
  function applyStyles() {
    for (const view of screen.UNSAFE_getAllByType(Animated.View)) {
      if (!managers.has(view))
        managers.set(
          view,
          new CSSManager(
            { shadowNodeWrapper: {}, viewTag: managers.size },
            "View",
          ),
        );
      const cssStyles = [view.props.style]
        .flat(Infinity)
        .filter((style) => !style?.viewDescriptors);
      managers.get(view).update(StyleSheet.flatten(cssStyles));
    }
  }

  const log = { ...sampleMember(30), id: "log", comment: "Done" };
  const { show } = await showOnPhone(sampleCamp(8));
  for (const changes of [
    {},
    { isNight: true, newLogs: [log], footprints: [log] },
    { others: [], isOffline: true },
    { isPaused: true },
  ]) {
    show(changes);
    applyStyles();
  }

  const animations = nativeCss.applyCSSAnimations.mock.calls.flatMap(
    ([, , { newAnimationSettings = {} }]) =>
      Object.values(newAnimationSettings),
  );
  expect(new Set(animations.map(({ duration }) => duration))).toEqual(
    new Set([300, 450, 500, 900, 3200]),
  );
  expect(
    new Set(animations.map(({ iterationCount }) => iterationCount)),
  ).toEqual(new Set([1]));
  expect(nativeCss.runCSSTransition).toHaveBeenCalled();
});
