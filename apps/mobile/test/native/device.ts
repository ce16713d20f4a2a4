const DEFAULTS = { zone: "Europe/London", locale: "en-GB", uses24HourClock: true };

/** What the phone's own settings say. A test may change them at any time. */
export const device = { ...DEFAULTS };

export function resetDevice() {
  Object.assign(device, DEFAULTS);
}
