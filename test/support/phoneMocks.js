// The native halves that Jest can't load, as their packages mock them.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
// It comes with no mock. Tests that play sounds use nativeAudio.js.
jest.mock("expo-audio", () => ({}));

// Seeing Node's Buffer, which phones lack, it would trust Expo's TextDecoder with UTF-16.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
  globalThis.Buffer = Buffer;
  return library;
});

// Dates follow the locale, so the pretend phone is British on every machine.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct: (Format, [locale = "en-GB", options]) =>
    new Format(locale, options),
});
