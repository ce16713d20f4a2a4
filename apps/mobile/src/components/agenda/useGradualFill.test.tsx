import { act, renderHook } from "@testing-library/react-native";

import { useGradualFill } from "./useGradualFill";

const entriesOf = (length) => Array.from({ length }, (_, index) => ({ key: String(index) }));

function renderList(length) {
  return renderHook(({ entries, watched }) => useGradualFill(entries, watched), {
    initialProps: { entries: entriesOf(length), watched: true },
  });
}

beforeEach(() => jest.useFakeTimers());

test("a list that is out of sight fills a few entries at a time, and ends whole", () => {
  const { result, rerender } = renderList(1);
  const entries = entriesOf(500);
  rerender({ entries, watched: false });
  expect(result.current).toHaveLength(4);
  for (let frame = 0; frame < 10; frame++) act(() => jest.advanceTimersByTime(17));
  expect(result.current).toBe(entries);
});

test("a list is whole as soon as it is watched, and stays whole when covered again", () => {
  const { result, rerender } = renderList(1);
  const entries = entriesOf(500);
  rerender({ entries, watched: false });
  for (const watched of [true, false]) {
    rerender({ entries, watched });
    expect(result.current).toBe(entries);
  }
});

test("a list that has rows is never cut short, so it keeps its place", () => {
  const { result, rerender } = renderList(15);
  rerender({ entries: entriesOf(500), watched: false });
  expect(result.current).toHaveLength(500);
});
