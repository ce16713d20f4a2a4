// Metro bundles whatever is imported, used or not, and libraries import far more than this app uses.
// These files are replaced by empty modules in every bundle and in the screen tests, so that code
// which comes to need one fails a test. To use one, take it off this list.
const { dirname, join } = require("node:path");

const rootOf = (library) => dirname(require.resolve(`${library}/package.json`));

// Each library ships two builds, and Metro and Jest don't always take the same one.
const inZod = (name) => [".js", ".cjs"].map((ending) => join(rootOf("zod"), "v4", name + ending));
const inReanimated = (name) =>
  [`src/${name}.ts`, `lib/module/${name}.js`].map((path) =>
    join(rootOf("react-native-reanimated"), path),
  );

/** Zod's translated messages, its JSON Schema conversion, and compiling or serialising a schema. */
const zodExtras = [
  "locales/index",
  "core/compile",
  "core/json-schema-generator",
  "core/json-schema-processors",
  "core/serialize",
  "core/to-json-schema",
  "mini/deserialize",
].flatMap(inZod);

/** Reanimated's entering and exiting presets, other than Fade and Slide. */
const showyAnimations = [
  "Bounce",
  "Flip",
  "Lightspeed",
  "Pinwheel",
  "Roll",
  "Rotate",
  "Stretch",
  "Zoom",
].flatMap((name) => inReanimated(`layoutReanimation/defaultAnimations/${name}`));

/** What expo-router needs only to draw Stack.Toolbar and the icons of NativeTabs on Android. */
const routerExtras = [require.resolve("@expo/ui/jetpack-compose"), require.resolve("expo-symbols")];

/** Reanimated calls these only when it runs in a browser. */
const browserAnimations = ["layoutReanimation/web/index", "layoutReanimation/web/domUtils"].flatMap(
  inReanimated,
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
  ...routerExtras,
  ...(platform === "web" ? [] : browserAnimations),
  ...(dev ? [] : developmentTools),
];
