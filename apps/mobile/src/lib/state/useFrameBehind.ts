import { useEffect, useState } from "react";

/**
 * Follows `value` a frame late. Unlike `useDeferredValue`, it starts no render that React may
 * abandon: FlashList changes its own state while rendering, and then reads rows that never arrived.
 */
export function useFrameBehind<Value>(value: Value): Value {
  const [behind, setBehind] = useState(value);

  useEffect(() => {
    if (value === behind) return;
    // The first callback runs before the awaited frame is drawn, and the second one after it.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setBehind(value));
    });
    return () => cancelAnimationFrame(frame);
  }, [value, behind]);

  return behind;
}
