import { AxeBuilder } from "@axe-core/playwright";

import {
  addTask,
  button,
  expect,
  expectOutline,
  goBack,
  openPlanner,
  row,
  showView,
  test,
} from "./support/planner";

const allow = ["Allow Calendar", "Allow Reminders"];

const sources = [
  { id: "office", kind: "calendar", name: "Office", color: "#3D74DB" },
  { id: "errands", kind: "reminderList", name: "Errands", color: "#9061D6" },
];

const REVIEW = {
  id: "review",
  kind: "event",
  sourceId: "office",
  title: "Review",
  start: "2027-01-06T14:00:00Z",
  end: "2027-01-06T15:30:00Z",
  location: "Room 2",
  allDay: false,
  completed: false,
};

const PARCEL = {
  id: "parcel",
  kind: "reminder",
  sourceId: "errands",
  title: "Parcel",
  due: "2027-01-06T16:00:00Z",
  allDay: false,
  completed: false,
};

function openWith(page, items, permissions = undefined) {
  return openPlanner(page, { allow, scenario: { sources, items, permissions } });
}

function checkbox(page, name) {
  return page.getByRole("checkbox", { name, exact: true });
}

async function openSources(page) {
  await button(page, "Settings").click();
  await button(page, "Sources").click();
}

function refresh(page) {
  return button(page, "Refresh").first().click();
}

test("Acceptance check 7: a reminder due in three days is in Later, and in nine is hidden", async ({
  page,
}) => {
  await openWith(page, [{ ...PARCEL, due: "2027-01-09T16:00:00Z" }]);
  await showView(page, "Later");
  await expect(row(page, "Parcel")).toBeVisible();
  await page.evaluate(() => (plannerScenario.items[0].due = "2027-01-15T16:00:00Z"));
  await refresh(page);
  await expect(page.getByText("Nothing planned this week")).toBeVisible();
});

test("Acceptance check 8: ticking a reminder completes it in the system store", async ({
  page,
}) => {
  await openWith(page, [PARCEL]);
  await checkbox(page, "Parcel").click();
  await expect(checkbox(page, "Parcel")).toBeChecked();
  await expect
    .poll(() => page.evaluate(() => plannerScenario.items))
    .toEqual([{ ...PARCEL, completed: true }]);
  await refresh(page);
  await expect(page.getByText("Your day is clear")).toBeVisible();
});

test("Acceptance check 9: switching a calendar off removes its event from Today", async ({
  page,
}) => {
  await openWith(page, [REVIEW, PARCEL]);
  await expectOutline(page, "Today", ["Midday", "Review", "Parcel"]);
  await openSources(page);
  await page.getByRole("switch", { name: "Office" }).click();
  for (const path of ["/settings", "/"]) await goBack(page, path);
  await expectOutline(page, "Today", ["Midday", "Parcel"]);
  await page.reload();
  await expectOutline(page, "Today", ["Midday", "Parcel"]);
});

test("Acceptance check 12: with access refused, Today shows tasks only and Sources offers access", async ({
  page,
}) => {
  await openWith(page, [REVIEW], { calendar: false, reminders: true });
  await addTask(page, { title: "Pay the nursery" });
  await expectOutline(page, "Today", ["Morning", "Pay the nursery"]);
  await openSources(page);
  await expect(button(page, "Grant access")).toBeVisible();

  await page.evaluate(() => (plannerScenario.permissions.calendar = true));
  await button(page, "Grant access").click();
  await expect(page.getByRole("switch", { name: "Office" })).toBeChecked();
});

test("ticking a reminder that is gone is taken back, with a message", async ({ page }) => {
  await openWith(page, [PARCEL]);
  await expect(row(page, "Parcel")).toBeVisible();
  await page.evaluate(() => (plannerScenario.items = []));
  await checkbox(page, "Parcel").click();
  await expect(page.getByText("Couldn't update reminder")).toBeVisible();
  await expect(checkbox(page, "Parcel")).not.toBeChecked();
});

test("bad records are mended or left out, and never break the view", async ({ page }) => {
  await openWith(page, [
    { ...REVIEW, id: "untitled", title: null, end: "2027-01-05T00:00:00Z" },
    { ...REVIEW, id: "undated", start: "soon" },
    { ...PARCEL, id: "no-due-date", due: undefined },
    PARCEL,
    PARCEL,
  ]);
  await expectOutline(page, "Today", ["Midday", "(No title)", "Parcel"]);
  await expect(page.getByText("Couldn't read Office.")).toBeVisible();
});

test("samples come only when asked for, survive a reload, and can be removed", async ({ page }) => {
  await openPlanner(page, { allow });
  await expect(page.getByText("Your day is clear")).toBeVisible();
  await openSources(page);
  await button(page, "Add samples").click();
  await expect(page.getByRole("switch", { name: "Work (sample)" })).toBeChecked();

  await page.goto("/");
  await checkbox(page, "Return the library books").click();
  await page.reload();
  await expect(row(page, "Team stand-up")).toBeVisible();
  await expect(row(page, "Return the library books")).toBeHidden();

  await openSources(page);
  await button(page, "Remove samples").click();
  await expect(page.getByText("No calendars found")).toBeVisible();
  await page.goto("/");
  await expect(page.getByText("Your day is clear")).toBeVisible();
});

for (const colorScheme of ["light", "dark"]) {
  test(`the sheets and Sources are accessible in ${colorScheme}`, async ({ page }) => {
    const expectAccessible = async () =>
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await openWith(page, [REVIEW, { ...PARCEL, due: "2027-01-04T16:00:00Z" }]);

    await row(page, "Review").getByTestId("row-title").click();
    await expect(page.getByRole("dialog", { name: "Event" })).toContainText(
      /14:00–15:30.*Office.*Room 2/,
    );
    await expectAccessible();
    await page.keyboard.press("Escape");

    await row(page, "Parcel").getByTestId("row-title").click();
    await expect(page.getByRole("dialog", { name: "Reminder" })).toContainText("Overdue");
    await expectAccessible();
    await button(page, "Complete").click();
    await expect(checkbox(page, "Parcel")).toBeChecked();

    await openSources(page);
    await expect(page.getByRole("switch", { name: "Errands" })).toBeVisible();
    await expectAccessible();
  });
}
