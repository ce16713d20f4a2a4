import { act, renderHook } from "@testing-library/react-native";

import { useFrameBehind } from "./useFrameBehind";

const nextFrame = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => jest.useFakeTimers());

test("the newest value arrives after the next frame, and then nothing is left waiting", () => {
  const { result, rerender } = renderHook(useFrameBehind, { initialProps: "first" });
  rerender("second");
  rerender("third");
  nextFrame();
  expect(result.current).toBe("first");
  nextFrame();
  expect(result.current).toBe("third");
  expect(jest.getTimerCount()).toBe(0);
});

test("a change that is taken back within the frame never arrives", () => {
  const { result, rerender } = renderHook(useFrameBehind, { initialProps: "first" });
  rerender("second");
  nextFrame();
  rerender("first");
  nextFrame();
  expect(result.current).toBe("first");
});
