// What notifee needs on Android and has no plugin for.
import { readFile } from "node:fs/promises";
import path from "node:path";

import { withBuildProperties } from "expo-build-properties";

import { withAndroidResource } from "./androidProject.js";

// Its core library ships inside the package. Gradle reads this from android/app.
const CORE_REPOSITORY = "../../node_modules/@notifee/react-native/android/libs";
// The icon is looked up by name, which resource shrinking can't see.
const KEEP_ICON = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n`;

export default function withAlertSupport(config) {
  const withRepository = withBuildProperties(config, {
    android: { extraMavenRepos: [CORE_REPOSITORY] },
  });
  const withIcon = withAndroidResource(
    withRepository,
    "drawable-xxxhdpi/notification_icon.png",
    (root) => readFile(path.join(root, "assets/notification-icon.png")),
  );
  return withAndroidResource(
    withIcon,
    "raw/keep_notification_icon.xml",
    () => KEEP_ICON,
  );
}
