const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const TESTS = ["**/*.test.{ts,tsx}"];

/** Imports point one way: app, screens, components, design, lib. */
function forbidImports(files, group, ignores = []) {
  const message = "Imports point one way. See docs/architecture.md.";
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: [...group, "@test/*", "../*"], message }] },
      ],
    },
  };
}

const ABOVE_LIB = ["@/app/*", "@/screens/*", "@/components/*", "@/design/*"];

module.exports = defineConfig([
  expoConfig,
  { ignores: [".expo/**", "dist/**", "ios/**", "android/**", "expo-env.d.ts"] },
  // Libraries document `fc.assert` and the like on their default export.
  { rules: { "import/no-named-as-default-member": "off" } },
  { files: ["**/*.js", "**/*.mjs"], languageOptions: { globals: globals.node } },
  {
    files: ["src/**/*.{ts,tsx}", "modules/**/*.ts"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name=/^(useDeferredValue|useTransition|startTransition)$/]",
          message: "FlashList breaks when React abandons a render. Use useFrameBehind.",
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes has no toSorted." },
        { object: "Object", property: "groupBy", message: "Hermes has no Object.groupBy." },
        { object: "Map", property: "groupBy", message: "Hermes has no Map.groupBy." },
      ],
    },
  },
  forbidImports(["src/screens/**"], ["@/app/*"]),
  forbidImports(["src/components/**"], ["@/app/*", "@/screens/*"]),
  forbidImports(["src/design/**"], ["@/app/*", "@/screens/*", "@/components/*"]),
  forbidImports(["src/lib/**"], ABOVE_LIB),
  forbidImports(
    ["src/lib/agenda/**", "src/lib/sync/merge*"],
    [...ABOVE_LIB, "react", "react-native*", "expo*"],
    ["**/use*.ts"],
  ),
]);
