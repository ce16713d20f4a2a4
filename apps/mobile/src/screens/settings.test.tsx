import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { Alert } from "react-native";
import Toast from "react-native-simple-toast";

import { launchApp, press, restartApp, settle, startApp } from "@test/app";
import { disk } from "@test/native/sqlite-module";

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
  fireEvent.changeText(screen.getByLabelText("Name"), name);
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
