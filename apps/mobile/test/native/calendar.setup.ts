/* eslint-disable @typescript-eslint/no-require-imports -- mock factories can't use imports */
import { resetSystemCalendar } from "./calendar-module";

// The package's exports hide the file that loads its native module, so it is named by its path.
jest.doMock(require.resolve("expo-calendar").replace(/index(\.\w+)$/, "ExpoCalendar$1"), () => ({
  __esModule: true,
  default: require("./calendar-module").calendarModule,
}));

beforeEach(resetSystemCalendar);
