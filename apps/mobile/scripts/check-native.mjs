// Checks what can be checked of the phone builds without Xcode or the Android SDK: the projects
// that `expo prebuild` generates, autolinking, and the syntax of the Swift and Kotlin.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { after, before, describe, test } from "node:test";
import { Language, Parser } from "web-tree-sitter";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const APP = dirname(import.meta.dirname);
const EXPO = dirname(require.resolve("expo/package.json"));
const { expo: config } = require("../app.json");

const ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "INTERNET",
  "READ_CALENDAR",
  "VIBRATE",
  // Never used, but expo-calendar asks for both, and counts a refusal of either as "denied".
  "WRITE_CALENDAR",
];

function runExpo(script, args, cwd) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const options = { cwd, env, encoding: "utf8", stdio: "pipe" };
  return execFileSync(process.execPath, [join(EXPO, "bin", script), ...args], options);
}

function autolinking(command, platform) {
  return JSON.parse(runExpo("autolinking", [command, "--platform", platform, "--json"], APP));
}

function filesIn(folder, ending) {
  const names = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(ending));
  return names.map((name) => join(folder, name));
}

const readPlist = (path) => plist.parse(readFileSync(path, "utf8"));

describe("expo prebuild", () => {
  // Prebuild rewrites package.json, so it runs on a copy.
  const copy = mkdtempSync(join(tmpdir(), "planner-prebuild-"));
  const iosPlist = (ending) => readPlist(filesIn(join(copy, "ios"), ending)[0]);

  before(() => {
    for (const name of ["app.json", "package.json", "assets", "modules"]) {
      cpSync(join(APP, name), join(copy, name), { recursive: true });
    }
    symlinkSync(dirname(EXPO), join(copy, "node_modules"), "junction");
    runExpo("cli", ["prebuild", "--no-install"], copy);
  });

  after(() => rmSync(copy, { recursive: true }));

  test("entitles iOS to the CloudKit container that Info.plist names, and to nothing else", () => {
    const container = iosPlist("Info.plist").PrivateCloudContainer;
    assert.match(container, /^iCloud\../);
    assert.deepEqual(
      { ...iosPlist(".entitlements") },
      {
        "com.apple.developer.icloud-container-identifiers": [container],
        "com.apple.developer.icloud-services": ["CloudKit"],
      },
    );
  });

  test("asks on iOS for calendars and reminders only, in the app's own words", () => {
    const [, texts] = config.plugins.find(([name]) => name === "expo-calendar");
    const entries = Object.entries(iosPlist("Info.plist"));
    assert.deepEqual(Object.fromEntries(entries.filter(([key]) => /UsageDescription$/.test(key))), {
      NSCalendarsUsageDescription: texts.calendarPermission,
      NSCalendarsFullAccessUsageDescription: texts.calendarPermission,
      NSRemindersUsageDescription: texts.remindersPermission,
      NSRemindersFullAccessUsageDescription: texts.remindersPermission,
    });
  });

  test("declares no tracking, and each privacy reason that a linked library gives", () => {
    const reasonsIn = (manifest) =>
      (manifest.NSPrivacyAccessedAPITypes ?? []).flatMap((api) =>
        api.NSPrivacyAccessedAPITypeReasons.map((id) => `${api.NSPrivacyAccessedAPIType} ${id}`),
      );
    const manifest = iosPlist("PrivacyInfo.xcprivacy");
    const needed = libraryFiles("apple", "PrivacyInfo.xcprivacy").map(readPlist).flatMap(reasonsIn);
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(reasonsIn(manifest).sort(), [...new Set(needed)].sort());
  });

  test("leaves Android with only the permissions that the app uses", async () => {
    // Gradle would merge the libraries' manifests into the app's, less what the app removes.
    const main = join("src", "main", "AndroidManifest.xml");
    const paths = [join(copy, "android", "app", main), ...libraryFiles("android", main)];
    const manifests = await Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
    const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
    const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");
    const kept = new Set(entries.map(nameOf));
    for (const entry of entries) if (entry.$["tools:node"] === "remove") kept.delete(nameOf(entry));
    assert.deepEqual([...kept].sort(), ANDROID_PERMISSIONS);
  });
});

/** Files of React Native itself, and of each library that is linked on the platform. */
function libraryFiles(platform, ending) {
  const expoModules = Object.values(autolinking("search", platform)).map(({ path }) => path);
  const linked = autolinking("react-native-config", platform === "apple" ? "ios" : platform);
  const others = Object.values(linked.dependencies).map(({ root }) => root);
  const roots = new Set([linked.reactNativePath, ...expoModules, ...others]);
  return [...roots].flatMap((root) => filesIn(root, ending));
}

for (const { platform, language, ending, className } of [
  { platform: "apple", language: "swift", ending: ".swift", className: "CloudKitZoneModule" },
  { platform: "android", language: "kotlin", ending: ".kt", className: "DriveTokensModule" },
]) {
  describe(`the ${language} module`, () => {
    const sources = filesIn(join(APP, "modules"), ending);

    test("is found by autolinking, under a class that its source declares", () => {
      const { modules } = autolinking("resolve", platform);
      const found = modules.find(({ packageName }) => packageName === "private-cloud");
      assert.match(JSON.stringify(found ?? "not linked"), new RegExp(`[".]${className}"`));
      const declaration = new RegExp(`class ${className} ?: Module\\b`);
      assert.ok(sources.some((path) => declaration.test(readFileSync(path, "utf8"))));
    });

    test("has no syntax error", async () => {
      await Parser.init();
      const grammar = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
      const parser = new Parser().setLanguage(await Language.load(grammar));
      const errors = sources.flatMap((path) =>
        brokenLines(parser.parse(readFileSync(path, "utf8")).rootNode).map((at) => `${path}:${at}`),
      );
      assert.deepEqual(errors, []);
    });
  });
}

/** The line of each innermost node that holds an error. */
function brokenLines(node) {
  if (!node.hasError) return [];
  const inner = node.children.flatMap(brokenLines);
  return inner.length > 0 ? inner : [node.startPosition.row + 1];
}
