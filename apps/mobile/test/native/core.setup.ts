/* eslint-disable @typescript-eslint/no-require-imports -- mock factories can't use imports */
import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { resetDevice } from "./device";
import { disk } from "./sqlite-module";

jest.mock("expo-sqlite/build/ExpoSQLite", () => ({
  __esModule: true,
  default: require("./sqlite-module").sqliteModule,
}));
jest.mock("expo-sqlite/build/SQLiteDevToolsClient");
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-simple-toast", () => ({ show: jest.fn(), LONG: 1 }));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-localization", () => {
  const { device } = require("./device");
  return {
    getLocales: () => [{ languageTag: device.locale }],
    getCalendars: () => [{ timeZone: device.zone, uses24hourClock: device.uses24HourClock }],
  };
});
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  disk.sqlite = undefined;
  disk.refuse = undefined;
  await AsyncStorage.clear();
});
