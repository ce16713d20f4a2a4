import { DAY_MS } from "@/lib/clock/dates";

import { openEntitlementKeeper, STORE_WAIT_MS } from "./entitlement-keeper";
import { createLocalEntitlements } from "./local-entitlements";

const START = Date.parse("2027-01-06T09:00:00Z");
let time;
const now = () => time;
const store = createLocalEntitlements(now);
const silentStore = { ...store, current: () => new Promise(() => undefined) };

async function begin(take) {
  const keeper = await openEntitlementKeeper(store, now);
  await keeper.accept(await take());
}

/** Whether the planner is open on the first screen of a launch, and once the store was tried. */
async function launchAfter(ms, outcome) {
  time = START + ms;
  globalThis.plannerScenario = { store: outcome };
  const keeper = await openEntitlementKeeper(store, now);
  const atFirst = keeper.standing.get().unlocked;
  await keeper.recheck();
  return { atFirst, afterCheck: keeper.standing.get().unlocked };
}

beforeEach(() => {
  jest.useFakeTimers();
  time = START;
  delete globalThis.plannerScenario;
});

describe.each(["succeed", "unavailable"])("with the store set to %s", (outcome) => {
  test.each([
    [-1, true],
    [0, false],
  ])("%d ms from the trial's end, open is %s", async (ms, open) => {
    await begin(store.startTrial);
    await launchAfter(13 * DAY_MS, "succeed");
    expect(await launchAfter(14 * DAY_MS + ms, outcome)).toEqual({
      atFirst: open,
      afterCheck: open,
    });
  });
});

describe.each([
  ["trial", store.startTrial],
  ["subscription", () => store.buy("yearly")],
  ["one-time purchase", () => store.buy("lifetime")],
])("a %s", (_, take) => {
  test.each([
    [-1, true],
    [0, false],
  ])("%d ms from 7 days without the store, open is %s", async (ms, open) => {
    await begin(take);
    await launchAfter(3 * DAY_MS, "unavailable");
    expect((await launchAfter(7 * DAY_MS + ms, "unavailable")).afterCheck).toBe(open);
  });

  test("never shows the Paywall after a long absence while the store can be reached", async () => {
    await begin(take);
    expect(await launchAfter(10 * DAY_MS, "succeed")).toEqual({ atFirst: true, afterCheck: true });
  });
});

test("a subscription renews, with no Paywall in between", async () => {
  await begin(() => store.buy("yearly"));
  expect(await launchAfter(365 * DAY_MS, "succeed")).toEqual({ atFirst: true, afterCheck: true });
  expect((await store.current()).expiresAt).toBe("2029-01-05T09:00:00.000Z");
});

test("the trial is given once", async () => {
  const { expiresAt } = await store.startTrial();
  time += 20 * DAY_MS;
  expect(await store.startTrial()).toMatchObject({ active: false, kind: "trial", expiresAt });
});

test.each([
  ["cancel", "cancelled"],
  ["fail", "failed"],
  ["unavailable", "unavailable"],
])("a purchase that meets '%s' leaves a trial as it was", async (outcome, problem) => {
  const trial = await store.startTrial();
  globalThis.plannerScenario = { store: outcome };
  await expect(store.buy("lifetime")).rejects.toMatchObject({ problem });
  delete globalThis.plannerScenario;
  expect(await store.restore()).toEqual(trial);
});

test("a store that never answers holds up no launch, and counts as unreachable", async () => {
  await begin(() => store.buy("lifetime"));
  time += 8 * DAY_MS;
  const keeper = await openEntitlementKeeper(silentStore, now);
  void keeper.recheck();
  expect(keeper.standing.get().unlocked).toBe(true);
  await jest.advanceTimersByTimeAsync(STORE_WAIT_MS);
  expect(keeper.standing.get().unlocked).toBe(false);
});

test("a slow answer from before a purchase doesn't undo it", async () => {
  const before = await store.current();
  let answer;
  const slowStore = { ...store, current: () => new Promise((resolve) => (answer = resolve)) };
  const keeper = await openEntitlementKeeper(slowStore, now);
  const check = keeper.recheck();
  await keeper.accept(await store.buy("lifetime"));
  answer(before);
  await check;
  expect(keeper.standing.get()).toMatchObject({ unlocked: true, cache: { kind: "lifetime" } });
});
