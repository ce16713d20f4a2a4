// Metro bundles whatever is imported, used or not, and libraries import far more than this app uses.
// These files are replaced by empty modules in every bundle and in the screen tests, so that code
// which comes to need one fails a test. To use one, take it off this list.
const { dirname, join } = require("node:path");

/** A library can ship several builds, and Metro and Jest don't always take the same one. */
function filesOf(library, builds, names) {
  const root = dirname(require.resolve(`${library}/package.json`));
  return builds.flatMap((build) => names.map((name) => join(root, build.replace("*", name))));
}

/** Translated messages, JSON Schema, cyclic values, and compiling, serialising or deriving schemas. */
const zodExtras = filesOf(
  "zod",
  ["v4/*.js", "v4/*.cjs"],
  [
    "locales/index",
    "core/compile",
    "core/json-schema-generator",
    "core/json-schema-processors",
    "core/memoizer",
    "core/serialize",
    "core/to-json-schema",
    "mini/deep-partial",
    "mini/deserialize",
    "mini/in-out",
  ],
);

/** The entering and exiting presets, other than Fade and Slide. */
const showyAnimations = filesOf(
  "react-native-reanimated",
  [
    "src/layoutReanimation/defaultAnimations/*.ts",
    "lib/module/layoutReanimation/defaultAnimations/*.js",
  ],
  ["Bounce", "Flip", "Lightspeed", "Pinwheel", "Roll", "Rotate", "Stretch", "Zoom"],
);

/** The app takes only gestures from this library, and none of its ready-made controls. */
const gestureControls = [
  ...filesOf(
    "react-native-gesture-handler",
    ["src/components/*"],
    ["DrawerLayout.tsx", "Swipeable.tsx", "Pressable/index.ts", "touchables/index.ts"],
  ),
  ...filesOf(
    "react-native-gesture-handler",
    ["lib/commonjs/components/*.js", "lib/module/components/*.js"],
    ["DrawerLayout", "Swipeable", "Pressable/index", "touchables/index"],
  ),
];

/** What expo-router needs only to draw Tabs, and Stack.Toolbar and NativeTabs' icons on Android. */
const routerExtras = [
  ...filesOf(
    "expo-router",
    ["build/react-navigation/bottom-tabs/views/*.js"],
    ["BottomTabBar", "BottomTabView"],
  ),
  require.resolve("@expo/ui/jetpack-compose"),
  require.resolve("expo-symbols"),
];

/** Reanimated calls these only when it runs in a browser. */
const browserAnimations = filesOf(
  "react-native-reanimated",
  ["src/layoutReanimation/web/*.ts", "lib/module/layoutReanimation/web/*.js"],
  ["index", "domUtils"],
);

/** Both are called only under `__DEV__`. */
const developmentTools = [
  require.resolve("expo/devtools"),
  require.resolve("react-native-reanimated/scripts/validate-worklets-version"),
];

/** The absolute paths that a bundle leaves out. */
exports.unusedModules = ({ platform, dev }) => [
  ...zodExtras,
  ...showyAnimations,
  ...gestureControls,
  ...routerExtras,
  ...(platform === "web" ? [] : browserAnimations),
  ...(dev ? [] : developmentTools),
];
