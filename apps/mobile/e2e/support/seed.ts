import { backupText } from "@test/backups";

import { chooseBackup } from "./backup";
import { button, expect, goBack, openPlanner } from "./planner";

/** Imports tasks from the main view through Settings, and comes back. */
export async function importTasks(page, tasks) {
  await button(page, "Settings").click();
  await chooseBackup(page, backupText(tasks));
  await expect(page.getByText(/^Imported /)).toBeVisible({ timeout: 120_000 });
  await goBack(page);
}

export async function openWithTasks(page, tasks, options = {}) {
  await openPlanner(page, options);
  await importTasks(page, tasks);
}
