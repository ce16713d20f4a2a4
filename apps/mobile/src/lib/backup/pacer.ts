/** Await it between small steps of long work. It lets the screen have a turn when one is due. */
export type Pace = () => Promise<void>;

const TURN_MS = 8;

export function createPacer(): Pace {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < TURN_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    since = performance.now();
  };
}
