// Android lays a pale strip under its three buttons unless the theme says not to.
import plugins from "expo/config-plugins.js";

const { assignStylesValue, getAppThemeGroup } = plugins.AndroidConfig.Styles;

export default function withClearNavigationBar(config) {
  return plugins.withAndroidStyles(config, (modified) => ({
    ...modified,
    modResults: assignStylesValue(modified.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:enforceNavigationBarContrast",
      value: "false",
      targetApi: "29",
    }),
  }));
}
