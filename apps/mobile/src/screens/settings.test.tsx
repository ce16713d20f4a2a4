import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { Alert } from "react-native";
import Toast from "react-native-simple-toast";

import * as localAnalytics from "@/lib/analytics/local-analytics";
import { DAY_MS } from "@/lib/clock/dates";
import { addTask, outline, pick, type } from "@test/agenda";
import { launchApp, NOW, press, restartApp, setAppState, settle, startApp } from "@test/app";
import { backupText, plainTask } from "@test/backups";
import { disk } from "@test/native/sqlite-module";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const STARTERS = ["Self", "Work", "Spouse", "Kids", "Friends", "Household", "Financial", "Hobbies"];

function tagNames() {
  return screen
    .queryAllByTestId("tag-row")
    .map((row) => within(row).getByRole("button").props.accessibilityLabel);
}

async function openTags() {
  await launchApp();
  await press("Settings");
  await press("Tags");
}

async function typeName(name) {
  type("Name", name);
  await settle();
}

async function answer(text) {
  act(() => Alert.alert.mock.lastCall[2].find((button) => button.text === text).onPress());
  await settle();
}

async function performAction(tag, actionName) {
  fireEvent(screen.getByRole("button", { name: tag }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await settle();
}

beforeEach(() => jest.spyOn(Alert, "alert"));

describe("tags", () => {
  test("Acceptance check 1: after Welcome and a trial, Tags lists the eight starters in order", async () => {
    await startApp();
    expect(screen.getByRole("heading", { name: "Welcome" })).toBeOnTheScreen();
    for (const name of ["Continue", "Start trial", "Settings", "Tags"]) await press(name);
    expect(tagNames()).toEqual(STARTERS);
  });

  test("tags are added, renamed, recoloured and moved, and stay so after a restart", async () => {
    await openTags();
    await press("Add tag");
    await typeName("  Garden ");
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await press("Save");
    await press("Work");
    await typeName("Clinic");
    await press("Grey", "radio");
    await press("Move up");
    await press("Save");
    await performAction("Garden", "moveUp");
    expect(Toast.show).not.toHaveBeenCalled();

    await restartApp({ url: "/tags" });
    expect(tagNames()).toEqual(["Clinic", "Self", ...STARTERS.slice(2, 7), "Garden", "Hobbies"]);
    await press("Clinic");
    expect(screen.getByRole("radio", { name: "Grey" })).toBeChecked();
  });

  test("an empty, over-long or duplicate name gets a message beside the field", async () => {
    await openTags();
    await press("Add tag");
    await press("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name");
    for (const [name, message] of [
      ["   ", "Enter a name"],
      ["x".repeat(31), "Too long: 31 of 30 characters"],
      [" wORK ", "There is already a tag named Work"],
    ]) {
      await typeName(name);
      expect(screen.getByRole("alert")).toHaveTextContent(message);
      expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    }
  });

  test("a typed name survives a failed save, and leaving asks first", async () => {
    await openTags();
    await press("Add tag");
    await typeName("Garden");
    disk.refuse = /INSERT INTO tags/;
    await press("Save");
    expect(Toast.show).toHaveBeenCalledWith("Couldn't save the tag", Toast.LONG);
    await press("Cancel");
    await answer("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Garden");
    await press("Cancel");
    await answer("Discard");
    await performAction("Self", "moveDown");
    expect(tagNames()).toEqual(STARTERS);
  });

  test("deleting asks first, and having no tags is fine after a restart too", async () => {
    await openTags();
    await press("Self");
    await press("Delete tag");
    await answer("Cancel");
    await press("Delete tag");
    await answer("Delete");
    expect(tagNames()).toEqual(STARTERS.slice(1));
    for (const name of STARTERS.slice(1)) {
      await performAction(name, "delete");
      await answer("Delete");
    }
    await restartApp({ url: "/tags" });
    expect(screen.getByText(/^No tags/)).toBeOnTheScreen();
  });
});

describe("day parts", () => {
  // The list recycles its cells, so their order in the tree isn't their order on screen.
  const today = () => new Set(outline("today"));

  test("Acceptance check 4: moving Midday to 14:00 puts a 13:30 task under Morning", async () => {
    await launchApp();
    await addTask({ title: "Dentist", time: "13:30" });
    expect(today()).toEqual(new Set(["Midday", "Dentist"]));
    await press("Settings");
    await pick("Midday starts", "14:00");
    await press("Save");
    await press("Back");
    expect(today()).toEqual(new Set(["Morning", "Dentist"]));
    await restartApp();
    expect(today()).toEqual(new Set(["Morning", "Dentist"]));
  });

  test("Acceptance check 5: an Evening that starts before Midday, or with it, disables Save", async () => {
    await launchApp();
    await press("Settings");
    for (const time of ["11:00", "12:00"]) {
      await pick("Evening starts", time);
      expect(screen.getByText("Start times must be in order")).toBeOnTheScreen();
      expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    }
    await pick("Evening starts", "12:01");
    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  });
});

describe("analytics", () => {
  const created = jest.spyOn(localAnalytics, "createLocalAnalytics");
  const events = () => created.mock.results.at(-1).value.events;

  async function spendAVisit() {
    await addTask({ title: "Private errand" });
    await press("Private errand", "checkbox");
    await setAppState("active");
  }

  test("while it is on, a visit is recorded as counts under one random id", async () => {
    await launchApp();
    await spendAVisit();
    const [{ installId }] = events();
    expect(events()).toEqual(
      [
        ["app_opened", { launch: "cold" }],
        ["paywall_shown", { reason: "new" }],
        ["store_request", { action: "trial", outcome: "granted" }],
        ["tasks_edited", { open: 1, completed: 0, deleted: 0 }],
        ["tasks_edited", { open: 0, completed: 1, deleted: 0 }],
        ["app_opened", { launch: "resumed" }],
      ].map(([name, props]) => ({ installId, name, props })),
    );
  });

  test("Acceptance check 11: with analytics off, a visit records nothing and makes no request", async () => {
    const fetch = jest.spyOn(globalThis, "fetch");
    await launchApp();
    await press("Settings");
    await press("Anonymous analytics", "switch");
    const recorded = [...events()];
    await press("Restore purchases");
    expect(events()).toEqual(recorded);

    await restartApp();
    await spendAVisit();
    expect(events()).toEqual([]);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe("backup", () => {
  async function importFile(text) {
    const copy = new File(Paths.cache, "chosen.json");
    copy.write(text);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri }] });
    await press("Import backup");
    expect(copy.exists).toBe(false);
  }

  async function exportFile() {
    await press("Export backup");
    return new File(shareAsync.mock.lastCall[0]).json();
  }

  test("an import says what came in, and all of it can be exported once the trial has ended", async () => {
    await launchApp();
    await press("Settings");
    await importFile(`\ufeff${backupText([plainTask("a", { title: "Café 🍅" })])}`);
    expect(screen.getByText("Imported 1 task.")).toBeOnTheScreen();
    const exported = await exportFile();
    expect(exported.tasks).toMatchObject([{ title: "Café 🍅" }]);

    await restartApp({ now: new Date(NOW.getTime() + 15 * DAY_MS) });
    expect(screen.getByRole("heading", { name: "Keep planning" })).toBeOnTheScreen();
    expect(await exportFile()).toEqual(exported);
  });

  test("an export says so when it is too large to be imported", async () => {
    await launchApp();
    await press("Settings");
    await exportFile();
    expect(screen.queryByRole("alert")).toBeNull();
    const size = jest.spyOn(File.prototype, "size", "get").mockReturnValue(50 * 2 ** 20 + 1);
    await press("Export backup");
    size.mockRestore();
    expect(screen.getByText(/complete, but over the 50 MB/)).toBeOnTheScreen();
  });

  test("a cancelled, refused or failed import changes nothing", async () => {
    const text = backupText([plainTask("a")]);
    await launchApp();
    await press("Settings");
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await press("Import backup");
    expect(screen.queryByRole("alert")).toBeNull();
    await importFile(text.slice(0, -5));
    expect(screen.getByText(/cut short.*Nothing was imported/)).toBeOnTheScreen();
    disk.refuse = /COMMIT/;
    await importFile(text);
    expect(screen.getByText(/free space.*Nothing was imported/)).toBeOnTheScreen();
    expect((await exportFile()).tasks).toEqual([]);
  });
});
