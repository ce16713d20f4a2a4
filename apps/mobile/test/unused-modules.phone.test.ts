import { Gesture, TouchableOpacity } from "react-native-gesture-handler";
import { FadeIn, ZoomIn } from "react-native-reanimated";
import * as z from "zod/mini";

test("screen tests lack the library code that the bundles leave out, and keep the rest", () => {
  expect([TouchableOpacity, ZoomIn, z.toJSONSchema, z.locales.en].filter(Boolean)).toEqual([]);
  expect([Gesture, FadeIn]).not.toContain(undefined);
  expect(z.object({ title: z.string() }).safeParse({ title: 1 }).success).toBe(false);
});
