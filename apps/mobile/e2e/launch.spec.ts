import { button, expect, openPlanner, test } from "./support/planner";

test("a second tab says that the planner is open elsewhere, and opens once the first closes", async ({
  page,
  context,
}) => {
  await openPlanner(page);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("open in another tab")).toBeVisible();
  await page.close();
  await button(second, "Retry").click();
  await expect(second.getByTestId("view-today")).toBeVisible();
});
