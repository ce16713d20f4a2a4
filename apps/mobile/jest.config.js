const { readdirSync } = require("node:fs");
const { dirname } = require("node:path");

const shared = {
  moduleNameMapper: {
    // Its package exports hide the native edge that tests replace.
    "^expo-sqlite/build/(.*)$": `${dirname(require.resolve("expo-sqlite/package.json"))}/build/$1`,
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
    "^chrono-node/en$": require.resolve("chrono-node/en"),
  },
};

/** Screens (`.test.tsx`) and native adapters (`.phone.test.ts`) run once per phone platform. */
function phoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [[scripts, [babelJest, options]]] = Object.entries(transform).filter(([, entry]) =>
    Array.isArray(entry),
  );
  // The React Compiler decides what re-renders, so tests compile as the app does.
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { [scripts]: [babelJest, { ...options, caller }] },
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "<rootDir>/{src,test}/**/*.phone.test.ts"],
    setupFilesAfterEnv: readdirSync(`${__dirname}/test/native`)
      .filter((name) => name.endsWith(".setup.ts"))
      .map((name) => `<rootDir>/test/native/${name}`),
  };
}

module.exports = {
  // With no cache, the first test of a screen also compiles the whole app.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "rules",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,test,modules}/**/*.test.ts"],
      testPathIgnorePatterns: ["\\.phone\\.test\\.ts$"],
    },
    phoneProject("ios"),
    phoneProject("android"),
  ],
};
