import { button, expect, field, install, openPlanner, test } from "./support/planner";

const STARTERS = ["Self", "Work", "Spouse", "Kids", "Friends", "Household", "Financial", "Hobbies"];

function tagRow(page, name) {
  return page.getByTestId("tag-row").filter({ hasText: name });
}

async function expectTags(page, names) {
  await expect(page.getByTestId("tag-row").getByRole("button")).toHaveText(names);
}

async function openTags(page) {
  await openPlanner(page);
  await button(page, "Settings").click();
  await button(page, "Tags").click();
}

const POINTERS = {
  mouse: async ({ mouse }) => ({
    down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    up: () => mouse.up(),
  }),
  async finger(page) {
    const session = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    return {
      down: (x, y) => send("touchStart", [{ x, y }]),
      move: (x, y) => send("touchMove", [{ x, y }]),
      up: () => send("touchEnd", []),
    };
  },
};

async function drag(page, kind, target, right, down) {
  const pointer = await POINTERS[kind](page);
  const { x, y, width, height } = await target.boundingBox();
  await pointer.down(x + width / 2, y + height / 2);
  for (let step = 1; step <= 20; step += 1) {
    await pointer.move(x + width / 2 + (right * step) / 20, y + height / 2 + (down * step) / 20);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await pointer.up();
}

test("Acceptance check 1: after Welcome and a trial, Tags lists the eight starters in order", async ({
  page,
}) => {
  await install(page);
  await expect(page.getByRole("heading", { name: "Welcome" })).toBeVisible();
  for (const name of ["Continue", "Start trial", "Settings", "Tags"])
    await button(page, name).click();
  await expectTags(page, STARTERS);
});

test("a tag is added and renamed, and a taken name is refused", async ({ page }) => {
  await openTags(page);
  await button(page, "Add tag").click();
  await field(page, "Name").fill(" work ");
  await expect(page.getByText("There is already a tag named Work")).toBeVisible();
  await expect(button(page, "Save")).toBeDisabled();
  await field(page, "Name").fill("Garden");
  await page.keyboard.press("Enter");
  await button(page, "Work").click();
  await field(page, "Name").fill("Clinic");
  await button(page, "Cancel").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(page).toHaveURL("/tags");
  await page.reload();
  await expectTags(page, [...STARTERS.with(1, "Clinic"), "Garden"]);
});

for (const kind of ["mouse", "finger"]) {
  test.describe(`with a ${kind}`, () => {
    test.use({ hasTouch: kind === "finger" });

    test("a tag is dragged to a new place, and another is swiped away", async ({ page }) => {
      await openTags(page);
      await drag(page, kind, tagRow(page, "Self").getByTestId("tag-handle"), 0, 130);
      await expectTags(page, ["Work", "Spouse", "Self", ...STARTERS.slice(3)]);
      await drag(page, kind, tagRow(page, "Spouse"), -120, 0);
      await button(page, "Delete").click();
      await page
        .getByRole("dialog", { name: "Delete Spouse?" })
        .getByRole("button", { name: "Delete" })
        .click();
      await expect(tagRow(page, "Spouse")).toBeHidden();
      await page.reload();
      await expectTags(page, ["Work", "Self", ...STARTERS.slice(3)]);
    });
  });
}
