import type * as Native from "./out-of-sight";

// Unlike opacity, visibility also takes the view out of the tab order.
export const OUT_OF_SIGHT = {
  position: "absolute",
  top: 0,
  bottom: 0,
  visibility: "hidden",
  // Spares it the restyling each time that a sheet opens or closes.
  contentVisibility: "hidden",
} as typeof Native.OUT_OF_SIGHT;
