import fc from "fast-check";

import { shiftDate } from "@/lib/clock/dates";

import {
  addTask,
  button,
  expect,
  field,
  openPlanner,
  row,
  saveTask,
  test,
  view,
} from "./support/planner";

const STEPS = 60;
const TAGS = ["Work", "Kids"];
const PARTS = ["Morning", "Midday", "Evening"];
const TIMES = {
  "": "Morning",
  "08:00": "Morning",
  "13:30": "Midday",
  "19:00": "Evening",
  "01:00": "Evening",
};

/** What each view should list, worked out from a plain list of tasks. */
function expectedViews({ tasks, today, byTag }) {
  const part = (task) => (task.time ? TIMES[task.time] : task.part);
  const current = tasks.filter(({ deleted, doneOn }) => !deleted && (!doneOn || doneOn === today));
  const members = {
    "To-do": ({ date }) => !date,
    Today: ({ date, urgent }) => urgent || (date && date <= today),
    Later: ({ date }) => date > today && date <= shiftDate(today, 7),
  };
  return Object.entries(members).map(([name, belongs]) => {
    const day = (task) => (name === "Later" ? task.date : "");
    const order = (task) => `${day(task)} ${PARTS.indexOf(part(task))} ${task.time || "99"}`;
    const sorted = current.filter(belongs).sort((a, b) => order(a).localeCompare(order(b)));
    const line = ({ title, doneOn }) => `${doneOn ? "done" : "open"} ${title}`;
    if (byTag) {
      return [...TAGS, "Untagged"].flatMap((tag) => {
        const rows = sorted.filter(({ tags }) =>
          tag === "Untagged" ? tags.length === 0 : tags.includes(tag),
        );
        return rows.length > 0 ? [tag, ...rows.map(line)] : [];
      });
    }
    return sorted.flatMap((task, index) => {
      const above = sorted[index - 1];
      return above && day(above) === day(task) && part(above) === part(task)
        ? [line(task)]
        : [part(task), line(task)];
    });
  });
}

function shownViews(page) {
  return Promise.all(
    ["To-do", "Today", "Later"].map((name) =>
      view(page, name)
        .getByTestId(/^(section-header|row)$/)
        .evaluateAll((nodes) =>
          nodes.map((node) => {
            const box = node.querySelector("[role=checkbox]");
            return box
              ? `${box.ariaChecked === "true" ? "done" : "open"} ${box.ariaLabel}`
              : node.textContent;
          }),
        ),
    ),
  );
}

/** Each step changes the app and the model alike. One that returns "instant" is on screen at once. */
function stepsFor(page, model, pick) {
  const someDate = () =>
    pick(["", ...[-2, 0, 0, 1, 3, 8].map((days) => shiftDate(model.today, days))]);
  const someTask = () => {
    const lines = expectedViews(model).flat();
    return pick(model.tasks.filter(({ title }) => lines.some((line) => line.endsWith(title))));
  };
  const onTask = (step) => () => {
    const task = someTask();
    return task && step(task, row(page, task.title).first());
  };
  async function fromMenu(task, taskRow, choose) {
    const before = { ...task };
    await taskRow.click({ button: "right" });
    await choose();
    if (pick([true, false])) return "instant";
    await button(page, "Undo").click();
    Object.assign(task, before);
  }

  const add = async () => {
    const fields = {
      title: `Task ${model.tasks.length}.`,
      date: someDate(),
      time: pick(Object.keys(TIMES)),
      urgent: pick([true, false, false]),
      tags: pick([[], ["Work"], TAGS]),
    };
    await addTask(page, fields);
    model.tasks.push({ ...fields, part: "Morning", deleted: false });
  };
  const tick = onTask(async (task, taskRow) => {
    await taskRow.getByRole("checkbox").click();
    task.doneOn = task.doneOn ? undefined : model.today;
    return "instant";
  });
  const edit = onTask(async (task, taskRow) => {
    await taskRow.click();
    Object.assign(task, { title: `${task.title}+`, date: someDate() });
    await field(page, "Title").fill(task.title);
    await field(page, "Date").fill(task.date);
    await saveTask(page);
  });
  const move = onTask((task, taskRow) =>
    fromMenu(task, taskRow, async () => {
      const moves = page.getByRole("button", { name: /^Move to/ });
      const target = moves.nth(pick([0, 1]));
      const name = await target.getAttribute("aria-label");
      await target.click();
      if (name === "Move to Today") task.date = model.today;
      if (name === "Move to Later")
        Object.assign(task, { date: shiftDate(model.today, 1), urgent: false });
      if (name === "Move to To-do")
        Object.assign(task, {
          part: task.time ? TIMES[task.time] : task.part,
          date: "",
          time: "",
          urgent: false,
        });
    }),
  );
  const remove = onTask((task, taskRow) =>
    fromMenu(task, taskRow, async () => {
      await button(page, "Delete").click();
      task.deleted = true;
    }),
  );
  const regroup = async () => {
    model.byTag = !model.byTag;
    await button(page, model.byTag ? "Tag" : "Time").click();
    return "instant";
  };
  const passMidnight = async () => {
    await page.clock.fastForward("24:00:00");
    model.today = shiftDate(model.today, 1);
  };
  return [
    add,
    add,
    add,
    add,
    tick,
    tick,
    tick,
    edit,
    edit,
    move,
    move,
    remove,
    regroup,
    passMidnight,
  ];
}

// Tall enough that every row is mounted.
test.use({ viewport: { width: 2100, height: 2000 } });

for (const seed of [1, 2, 3]) {
  test(`random walk ${seed} agrees with a simple model, through immediate reloads`, async ({
    page,
  }) => {
    test.slow();
    const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 10 });
    const pick = (options) => options[numbers.pop() % options.length];
    const model = { tasks: [], today: "2027-01-06", byTag: false };
    const steps = stepsFor(page, model, pick);
    await openPlanner(page);
    for (let count = 0; count < STEPS; count++) {
      const instant = await pick(steps)();
      if (pick([true, Boolean(instant), false, false])) await page.reload();
      await expect
        .poll(() => shownViews(page), `after step ${count}`)
        .toEqual(expectedViews(model));
      // Lets the Undo bar run out, so that the next one stands alone.
      await page.clock.fastForward(6000);
    }
    expect(model.tasks.length).toBeGreaterThan(8);
  });
}
