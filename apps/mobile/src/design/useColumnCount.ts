import { useWindowDimensions } from "react-native";

/** How many of the three views fit side by side. */
export function columnsFor(width: number, height: number): 1 | 2 | 3 {
  if (width < 600 || height < 480) return 1;
  return width > height && width >= 840 ? 3 : 2;
}

export function useColumnCount(): 1 | 2 | 3 {
  const { width, height } = useWindowDimensions();
  return columnsFor(width, height);
}
