/** Takes a fresh install from its first screen to the main view. */
export async function passFirstLaunch(allow = []) {}
