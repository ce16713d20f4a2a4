import { useWindowDimensions } from "react-native";

/** Under this height, as on a phone on its side, there is room for one view only. */
export const LOW_WINDOW = 480;

/** How many of the three views fit side by side. */
export function columnsFor(width: number, height: number): 1 | 2 | 3 {
  if (width < 600 || height < LOW_WINDOW) return 1;
  return width > height && width >= 840 ? 3 : 2;
}

export function useColumnCount(): 1 | 2 | 3 {
  const { width, height } = useWindowDimensions();
  return columnsFor(width, height);
}
