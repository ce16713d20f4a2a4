import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "node:crypto";

import { createLocalAnalytics, EVENTS_KEPT } from "./local-analytics";

async function eventsAfter(count, on) {
  const analytics = createLocalAnalytics(() => on, randomUUID);
  for (let open = 1; open <= count; open += 1) {
    analytics.track("tasks_edited", { open, completed: 0, deleted: 0 });
  }
  await new Promise((resolve) => setTimeout(resolve));
  return analytics.events;
}

test("only the latest events are kept", async () => {
  const events = await eventsAfter(EVENTS_KEPT + 50, true);
  expect(events).toHaveLength(EVENTS_KEPT);
  expect(events[0].props.open).toBe(51);
});

test("the install id lasts across launches, and a new install has another", async () => {
  const [{ installId }] = await eventsAfter(1, true);
  expect((await eventsAfter(1, true))[0].installId).toBe(installId);
  await AsyncStorage.clear();
  expect((await eventsAfter(1, true))[0].installId).not.toBe(installId);
});

test("while it is off, nothing is recorded or stored", async () => {
  expect(await eventsAfter(3, false)).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
