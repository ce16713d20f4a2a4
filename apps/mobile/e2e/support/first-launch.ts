/** Takes a fresh install from its first screen to the main view. */
export async function passFirstLaunch(page, allow = []) {
  for (const name of [...allow, "Continue", "Start trial"]) {
    await page.getByRole("button", { name, exact: true }).click();
  }
}
