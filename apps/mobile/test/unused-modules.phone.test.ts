import { FadeIn, ZoomIn } from "react-native-reanimated";
import * as z from "zod/mini";

test("screen tests lack the library code that the bundles leave out, and keep the rest", () => {
  expect([ZoomIn, z.toJSONSchema, z.locales.en]).toEqual([undefined, undefined, undefined]);
  expect(FadeIn).toBeDefined();
  expect(z.object({ title: z.string() }).safeParse({ title: 1 }).success).toBe(false);
});
