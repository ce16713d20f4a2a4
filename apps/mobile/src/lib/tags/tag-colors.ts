/** The colours a tag can take. Each has a contrast of 3 or more on cards, light and dark. */
export const TAG_COLORS = {
  Red: "#D9483F",
  Orange: "#CC7314",
  Ochre: "#A87A24",
  Olive: "#7C8F1F",
  Green: "#2B9668",
  Teal: "#1A94A3",
  Blue: "#3D74DB",
  Indigo: "#6A6FE0",
  Purple: "#9061D6",
  Pink: "#D6508C",
  Brown: "#9C6F57",
  Grey: "#74828A",
} as const;

/** The colour that a new tag starts with. */
export function unusedColor(tags: readonly { color: string }[]): string {
  const unused = Object.values(TAG_COLORS).find((color) =>
    tags.every((tag) => tag.color !== color),
  );
  return unused ?? TAG_COLORS.Green;
}
