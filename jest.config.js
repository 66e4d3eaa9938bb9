import preset from "jest-expo/jest-preset.js";

const SCRIPTS = "\\.[jt]sx?$";
const [babel, babelOptions] = preset.transform[SCRIPTS];
const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@notifee",
  "@shopify/flash-list",
  "@gorhom",
  "@exodus/bytes",
  "shlex",
];

export default {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "./test/support/phoneMocks.js",
  ],
  testMatch: ["**/*.test.js"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/(?!support/)"],
  modulePathIgnorePatterns: ["<rootDir>/(dist|data|\\.cache)/"],
  // Metro turns import() into a require, and Jest by itself refuses it.
  transform: {
    [SCRIPTS]: [
      babel,
      { ...babelOptions, plugins: ["@babel/plugin-transform-dynamic-import"] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join("|")})`],
  testTimeout: 60_000,
};
