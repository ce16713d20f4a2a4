/* eslint-disable @typescript-eslint/no-require-imports -- mock factories can't use imports */
import { Paths } from "expo-file-system";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

// The file system outlives a test, and the local sync file would bring its tasks into the next.
beforeEach(() => Paths.document.list().forEach((entry) => entry.delete()));
