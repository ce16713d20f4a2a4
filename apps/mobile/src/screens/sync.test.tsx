import NetInfo from "@react-native-community/netinfo";
import { act, screen } from "expo-router/testing-library";
import { Alert, Platform } from "react-native";
import Toast from "react-native-simple-toast";

import { platformCloud } from "@/lib/sync/clouds/platform-cloud";
import { addTask, outline, type } from "@test/agenda";
import { launchApp, NOW, press, restartApp, setAppState, settle } from "@test/app";
import { driveError } from "@test/clouds/drive-stand-in";
import { phoneCloud } from "@test/native/phone-cloud";
import { disk } from "@test/native/sqlite-module";
import { createDevice } from "@test/sync/device";

const SYNC_OFF = "Sync off — tasks stay on this device";
const date = "2027-01-06";
let tablet;

const titles = async () => (await tablet.tasks()).map(({ title }) => title);

/** Makes both clouds fail in the same way, or with no argument, work again. */
function failCloud(problem = undefined) {
  const fromDrive = {
    unreachable: driveError(503, "backendError"),
    "storage-full": driveError(403, "storageQuotaExceeded"),
  };
  phoneCloud.cloudKit.intercept = (call) => (problem && call === "save" ? { problem } : undefined);
  phoneCloud.drive.intercept = ({ method }) => (method === "POST" ? fromDrive[problem] : undefined);
}

/** The phone under test and a tablet, in step, with one task. */
async function launchSynced() {
  jest.useFakeTimers({ now: NOW });
  await phoneCloud.switchOn();
  tablet = await createDevice(platformCloud(), { now: () => Date.now() });
  await tablet.edit("a", { title: "Dentist", date });
  await tablet.sync();
  await launchApp();
  await settle(1000);
}

async function arrive(taskId, changes) {
  await tablet.edit(taskId, changes);
  await tablet.sync();
  await setAppState("active");
}

describe("the schedule", () => {
  test("changes arrive at launch, on foreground and within a minute", async () => {
    await launchSynced();
    expect(outline("today")).toEqual(["Morning", "Dentist"]);
    await arrive("a", { title: "Doctor" });
    expect(outline("today")).toEqual(["Morning", "Doctor"]);
    await tablet.edit("a", { deleted: true });
    await tablet.sync();
    await settle(60_000);
    expect(screen.getByText("Your day is clear")).toBeOnTheScreen();
  });

  test("an edit leaves after a second, or at once on going to the background", async () => {
    await launchSynced();
    await addTask({ title: "First" });
    await settle(1000);
    await tablet.sync();
    expect(await titles()).toContain("First");
    await addTask({ title: "Second" });
    await setAppState("background");
    await tablet.sync();
    expect(await titles()).toContain("Second");
  });

  test("what waited goes out on reconnecting, and the connection is never probed", async () => {
    await launchSynced();
    const [onChange] = NetInfo.addEventListener.mock.lastCall;
    onChange({ isConnected: false });
    failCloud("unreachable");
    await addTask({ title: "Offline" });
    await press("Settings");
    await settle(1000);
    expect(screen.getByText(SYNC_OFF)).toBeOnTheScreen();
    expect(screen.getByText(/1 change waiting$/)).toBeOnTheScreen();

    failCloud();
    act(() => onChange({ isConnected: true }));
    await settle();
    expect(screen.getByText("Last synced today at 09:00 · No changes waiting")).toBeOnTheScreen();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe("Settings", () => {
  test("says that sync is off until the user signs in or connects", async () => {
    await launchApp();
    await press("Settings");
    await settle(1000);
    expect(screen.getByText(SYNC_OFF)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Sync now" })).toBeNull();

    phoneCloud.signIn();
    await (Platform.OS === "ios" ? setAppState("active") : press("Connect Google Drive"));
    const where = Platform.select({ ios: "iCloud", android: "Google Drive (first@example.com)" });
    expect(screen.getByText(`Syncs with ${where}`)).toBeOnTheScreen();
  });

  test("says when storage is full or the app is too old", async () => {
    await launchSynced();
    const folder = await phoneCloud.switchOn();
    await folder.create(`planner-${"0".repeat(32)}.json`, '{"format":2}');
    failCloud("storage-full");
    await addTask({ title: "Waits" });
    await press("Settings");
    await press("Sync now");
    expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
    expect(screen.getByText(/Update this one/)).toBeOnTheScreen();
  });

  test("asks before it merges with another account", async () => {
    await launchSynced();
    const theirs = await phoneCloud.switchOn("second@example.com");
    await restartApp({ url: "/settings" });
    await settle(1000);
    expect(Toast.show).toHaveBeenCalledWith(
      "Sync is paused until you answer in Settings.",
      expect.anything(),
    );
    expect(await theirs.list()).toEqual([]);
    await press("Merge and sync");
    expect(await theirs.read((await theirs.list())[0])).toContain("Dentist");
  });

  if (Platform.OS === "android") {
    test("asks Google again for access that was withdrawn, and can disconnect", async () => {
      await launchSynced();
      await press("Settings");
      phoneCloud.play.withdrawConsent();
      await press("Sync now");
      expect(screen.getByText(SYNC_OFF)).toBeOnTheScreen();
      await press("Allow access");
      expect(screen.getByText(/^Syncs with Google Drive/)).toBeOnTheScreen();

      jest.spyOn(Alert, "alert").mockImplementationOnce((_, __, [, yes]) => yes.onPress());
      await press("Disconnect");
      expect(screen.getByText(SYNC_OFF)).toBeOnTheScreen();
      expect(screen.getByRole("button", { name: "Connect Google Drive" })).toBeOnTheScreen();
    });
  }
});

describe("other versions", () => {
  const marked = /^Task: Dentist.*has another version/;

  /** The tablet's notes lose to the phone's later tick. */
  async function loseNotes() {
    await launchSynced();
    await tablet.edit("a", { notes: "Bring the forms" });
    await settle();
    await press("Dentist", "checkbox");
    await tablet.sync();
    await settle(1000);
  }

  test("a task is marked, and its editor shows the difference and restores it", async () => {
    await loseNotes();
    await press(marked);
    expect(screen.getByRole("checkbox", { name: /Bring the forms/ })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: /Not done/ })).not.toBeChecked();
    await press("Restore");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Bring the forms");
    await press("Cancel");
    expect(screen.getByRole("checkbox", { name: "Dentist" })).toBeChecked();
    expect(screen.queryByRole("button", { name: marked })).toBeNull();
  });

  test("one that can't be dismissed stays on offer", async () => {
    await loseNotes();
    await press(marked);
    disk.refuse = /INSERT INTO tasks/;
    await press("Dismiss");
    expect(Toast.show).toHaveBeenCalledWith(expect.stringMatching(/still here/), expect.anything());
    disk.refuse = undefined;
    await press("Dismiss");
    expect(screen.queryByText("Other version")).toBeNull();
  });

  test("Settings lists that of a deleted task, and Restore brings the task back", async () => {
    await launchSynced();
    await press(/^Task: Dentist/);
    type("Title", "Dentist at ten");
    await press("Save");
    await arrive("a", { deleted: true });
    for (const name of ["Settings", "Other versions", "Restore"]) await press(name);
    expect(screen.getByText(/^Nothing to look at/)).toBeOnTheScreen();
    await restartApp();
    expect(outline("today")).toEqual(["Morning", "Dentist at ten"]);
  });

  test("a change that arrives leaves an open editor alone, and survives its save", async () => {
    await launchSynced();
    await press(/^Task: Dentist/);
    type("Notes", "Mine");
    await arrive("a", { notes: "Theirs", time: "13:30" });
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Mine");
    await press("Save");
    expect(screen.getByText("Midday")).toBeOnTheScreen();
    await press(marked);
    expect(screen.getByText("Theirs")).toBeOnTheScreen();
    expect(screen.getByText("Now: Mine")).toBeOnTheScreen();
  });
});
