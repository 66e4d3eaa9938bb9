import { getDefaultConfig } from "expo/metro-config.js";

const config = getDefaultConfig(import.meta.dirname);

// A module runs when it is first used, so opening the app pays only for the first frame.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The address is written into cached modules, and the cache doesn't know.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? "";

// Stand-ins are chosen by file (x.demo.js before x.js), so no cache can carry them into another build.
if (process.env.EXPO_PUBLIC_STAND_INS === "1") {
  config.resolver.sourceExts.unshift("demo.js");
}

export default config;
