import type * as Native from "./local-file";

// A browser clears all of a site's storage at once, so a second copy there would protect nothing.
export const openLocalFile: typeof Native.openLocalFile = () => undefined;
