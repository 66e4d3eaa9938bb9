// Checks the native projects that Expo writes. It needs neither platform's SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import { APP_SCHEME } from "../../rules/camps/invitation.js";
import { prebuild } from "../../scripts/support/prebuild.js";
import { ROOT } from "../../scripts/support/run.js";

const project = mkdtempSync(path.join(tmpdir(), "focus-camp-prebuild-"));
const RESOURCES = "android/app/src/main/res";
const read = (file) => readFileSync(path.join(project, file), "utf8");

function gradleProperty(key) {
  return read("android/gradle.properties")
    .split("\n")
    .find((line) => line.startsWith(`${key}=`))
    ?.slice(key.length + 1);
}

before(async () => {
  for (const name of ["package.json", "app.json", "assets", "lib"]) {
    cpSync(path.join(ROOT, name), path.join(project, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT, "node_modules"),
    path.join(project, "node_modules"),
    "junction",
  );
  // The second run meets projects that exist, as each `npm run ios` after the first does.
  await prebuild("all", project);
  await prebuild("all", project);
});
after(() => rmSync(project, { recursive: true }));

test("package.json is left alone, so a server never installs React Native", () => {
  assert.equal(
    read("package.json"),
    readFileSync(path.join(ROOT, "package.json"), "utf8"),
  );
  const { dependencies } = JSON.parse(read("package.json"));
  assert.deepEqual(
    Object.keys(dependencies).filter((name) => /react|expo/.test(name)),
    [],
  );
});

test("iOS starts React Native from a scene", () => {
  assert.match(
    read("ios/FocusCamp/Info.plist"),
    /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  const delegate = read("ios/FocusCamp/AppDelegate.swift");
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
});

test("an app link opens the one running app, and reaches React Native's Linking", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const [activity] = manifest.match(
    /<activity [^>]*MainActivity.*?<\/activity>/s,
  );
  assert.match(activity, /launchMode="singleTask"/);
  assert.match(
    activity,
    new RegExp(`BROWSABLE"/>\\s*<data android:scheme="${APP_SCHEME}"`),
  );
  assert.match(
    read("ios/FocusCamp/Info.plist"),
    new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${APP_SCHEME}<`),
  );
  assert.match(
    read("ios/FocusCamp/AppDelegate.swift"),
    /RCTLinkingManager\.application\(app, open: url/,
  );
});

test("Android keeps a link that comes before JavaScript listens", () => {
  const folder = JSON.parse(read("app.json")).expo.android.package.replaceAll(
    ".",
    "/",
  );
  const activity = read(`android/app/src/main/java/${folder}/MainActivity.kt`);
  assert.equal(activity.match(/fun onNewIntent/g)?.length, 1);
  assert.match(
    activity,
    /class MainActivity[^}]*fun onNewIntent[^}]*setIntent\(intent\)\s*super\.onNewIntent/,
  );
});

test("phones stay upright, and tablets may turn", () => {
  const turns = (key) =>
    read("ios/FocusCamp/Info.plist")
      .match(new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "s"))[1]
      .match(/Landscape/g)?.length ?? 0;
  assert.equal(turns("UISupportedInterfaceOrientations"), 0);
  assert.equal(turns("UISupportedInterfaceOrientations~ipad"), 2);

  // Android 16 lets a tablet turn whatever the manifest says, unless the app opts out.
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  assert.match(manifest, /android:screenOrientation="portrait"/);
  assert.doesNotMatch(manifest, /ALLOW_RESTRICTED_RESIZABILITY/);
});

test("iOS lets the alert at zero through Focus", () => {
  assert.match(
    read("ios/FocusCamp/FocusCamp.entitlements"),
    /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  );
});

test("Android's navigation bar has no pale strip", () => {
  const [theme] = read(`${RESOURCES}/values/styles.xml`).match(
    /<style name="AppTheme".*?<\/style>/s,
  );
  assert.match(theme, /"android:enforceNavigationBarContrast"[^>]*>false</);
});

test("Android asks for what alerts and the chime need, and nothing else", () => {
  const asked = [
    ...read("android/app/src/main/AndroidManifest.xml").matchAll(
      /<uses-permission [^>]*>/g,
    ),
  ]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([tag]) => tag.match(/permission\.(\w+)/)[1]);
  assert.deepEqual(asked.sort(), [
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "USE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

test("the microphone is never asked for, and nothing plays in the background", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
  assert.doesNotMatch(manifest, /expo\.modules\.audio\.service/);
  const info = read("ios/FocusCamp/Info.plist");
  assert.doesNotMatch(info, /NSMicrophoneUsageDescription/);
  assert.doesNotMatch(info, /<string>audio<\/string>/);
});

test("Gradle can find notifee's core, and the notification has its icon", () => {
  const [{ url }] = JSON.parse(gradleProperty("android.extraMavenRepos"));
  assert.ok(
    existsSync(path.join(project, "android/app", url, "app/notifee/core")),
  );
  const [, icon] = readFileSync(
    path.join(ROOT, "device/notifier.js"),
    "utf8",
  ).match(/smallIcon: "(\w+)"/);
  assert.ok(
    existsSync(path.join(project, RESOURCES, `drawable-xxxhdpi/${icon}.png`)),
  );
});

test("Android has room for the records, and backs up them alone", () => {
  assert.ok(gradleProperty("AsyncStorage_db_size_in_MB") >= 100);
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  assert.match(manifest, /android:allowBackup="true"/);
  for (const attribute of ["fullBackupContent", "dataExtractionRules"]) {
    const [, name] = manifest.match(
      new RegExp(`android:${attribute}="@(xml/\\w+)"`),
    );
    const domains = [
      ...read(`${RESOURCES}/${name}.xml`).matchAll(/<include domain="(\w+)"/g),
    ];
    assert.deepEqual(
      [...new Set(domains.map(([, domain]) => domain))],
      ["database"],
    );
  }
});

test("iOS backs up the records, and doesn't ask for Face ID", () => {
  const info = read("ios/FocusCamp/Info.plist");
  assert.match(
    info,
    /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
  );
  assert.doesNotMatch(info, /NSFaceIDUsageDescription/);
});

// They are devDependencies, so that installing the server doesn't fetch them.
test("the native libraries are linked on both platforms", () => {
  for (const platform of ["android", "ios"]) {
    const linked = ["resolve", "react-native-config"].map((command) =>
      execFileSync(
        process.execPath,
        [
          "node_modules/expo/bin/autolinking",
          command,
          "--platform",
          platform,
          "--json",
        ],
        { cwd: project, encoding: "utf8" },
      ),
    );
    const [{ modules }, { dependencies }] = linked.map((text) =>
      JSON.parse(text),
    );
    const names = [
      ...modules.map(({ packageName }) => packageName),
      ...Object.keys(dependencies),
    ];
    for (const name of [
      "expo-secure-store",
      "expo-image",
      "expo-audio",
      "expo-haptics",
      "@notifee/react-native",
      "@react-native-async-storage/async-storage",
      "react-native-reanimated",
    ]) {
      assert.ok(names.includes(name), `${name} on ${platform}`);
    }
  }
});
