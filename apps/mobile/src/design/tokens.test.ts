import { TAG_COLORS } from "@/lib/tags/tag-colors";

import { DARK, LIGHT } from "./tokens";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function weakPairs(fronts, backs, least) {
  return fronts.flatMap((front) =>
    backs.flatMap((back) => {
      const [darker, lighter] = [luminance(front), luminance(back)].sort((a, b) => a - b);
      return (lighter + 0.05) / (darker + 0.05) < least ? [`${front} on ${back}`] : [];
    }),
  );
}

describe.each([LIGHT, DARK])("in $scheme mode", (palette) => {
  const { canvas, card, ink, softInk, brand, alert } = palette;

  test("text has AA contrast on every ground", () => {
    expect(
      weakPairs(
        [ink, softInk, brand, alert],
        [canvas, card, palette.brandWash, palette.alertWash],
        4.5,
      ),
    ).toEqual([]);
    expect(weakPairs([palette.onBrand], [brand, alert], 4.5)).toEqual([]);
  });

  test("tag colours and control outlines have AA contrast", () => {
    expect(weakPairs([...Object.values(TAG_COLORS), palette.outline], [canvas, card], 3)).toEqual(
      [],
    );
  });
});
