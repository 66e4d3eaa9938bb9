// When Android has ended the app but kept it in Recents, a link arrives before
// JavaScript listens, and React Native drops it. Kept as the activity's intent,
// it is what Linking.getInitialURL() gives.
import plugins from "expo/config-plugins.js";

const KEEP_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    if (intent.action == android.content.Intent.ACTION_VIEW) setIntent(intent)
    super.onNewIntent(intent)
  }`;

export default function withLatestLink(config) {
  return plugins.withMainActivity(config, (modified) => {
    modified.modResults.contents = plugins.CodeGenerator.mergeContents({
      src: modified.modResults.contents,
      newSrc: KEEP_INTENT,
      tag: "latest-link",
      anchor: /^class MainActivity\b.*\{/,
      offset: 1,
      comment: "//",
    }).contents;
    return modified;
  });
}
