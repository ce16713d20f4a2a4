import { createSyncSchedule } from "./sync-schedule";

const RUN_MS = 100;
let schedule, starts, outcome, began;

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  [starts, outcome, began] = [[], undefined, Date.now()];
  schedule = createSyncSchedule(async () => {
    starts.push(Date.now() - began);
    await new Promise((resolve) => setTimeout(resolve, RUN_MS));
    return outcome;
  });
});
afterEach(() => jest.useRealTimers());

test("it runs once a minute until it is stopped", async () => {
  schedule.within(0);
  await pass(120_250);
  schedule.stop();
  await pass(600_000);
  expect(starts).toEqual([0, 60_100, 120_200]);
});

test("a burst of edits gives one run, a second after the first", async () => {
  for (let edit = 0; edit < 3; edit++) {
    schedule.within(1000);
    await pass(300);
  }
  await pass(5000);
  expect(starts).toEqual([1000]);
});

test("requests during a run share one more run after it", async () => {
  const ended = jest.fn();
  void schedule.now();
  schedule.within(0);
  schedule.within(0);
  void schedule.now().then(ended);
  await pass(150);
  expect(ended).not.toHaveBeenCalled();
  await pass(5000);
  expect(ended).toHaveBeenCalled();
  expect(starts).toEqual([0, 100]);
});

test("failures back off up to five minutes, and an edit tries again at once", async () => {
  outcome = {};
  schedule.within(0);
  await pass(920_000);
  const waits = starts.slice(1).map((start, index) => (start - starts[index] - RUN_MS) / 1000);
  expect(waits).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
  schedule.within(1000);
  await pass(1000);
  expect(starts.at(-1)).toBe(921_000);
});

test("a cloud that asks for a pause gets it, whatever is edited", async () => {
  outcome = { retryAfterMs: 90_000 };
  schedule.within(0);
  schedule.within(0);
  await pass(1000);
  schedule.within(1000);
  await pass(100_000);
  expect(starts).toEqual([0, 90_100]);
});
