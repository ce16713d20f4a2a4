import { act, renderHook } from "@testing-library/react-native";

import { useFrameBehind } from "./useFrameBehind";

const nextFrame = () => act(() => jest.advanceTimersByTime(17));

beforeEach(() => jest.useFakeTimers());

test("the newest value arrives with the next frame, and then nothing is left waiting", () => {
  const { result, rerender } = renderHook(useFrameBehind, { initialProps: "first" });
  rerender("second");
  rerender("third");
  expect(result.current).toBe("first");
  nextFrame();
  expect(result.current).toBe("third");
  expect(jest.getTimerCount()).toBe(0);
});

test("a change that is taken back within the frame never arrives", () => {
  const { result, rerender } = renderHook(useFrameBehind, { initialProps: "first" });
  rerender("second");
  rerender("first");
  nextFrame();
  expect(result.current).toBe("first");
});
