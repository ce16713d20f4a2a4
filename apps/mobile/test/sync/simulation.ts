import { batchName } from "@/lib/sync/batch-file";
import { dismissVersion, restoreVersion } from "@/lib/sync/other-versions";
import { applyEdit } from "@/lib/tasks/task-edits";
import { connectionTo } from "@test/sqlite";

import { createChance } from "./chance";
import { createDevice } from "./device";
import { createJudge } from "./judge";
import { createSimulatedCloud } from "./simulated-cloud";

const STEPS = 160;
const [HOUR, DAY, YEAR] = [3.6e6, 8.64e7, 3.15e10];
const CLOCK_ERRORS = [0, 0, 0, 900, -HOUR, HOUR, -40 * DAY, 3 * YEAR, -80 * YEAR, 9000 * YEAR];
const TAG_IDS = ["starter-work", "starter-kids"];

/** Records whose place in the queue disagrees with the copies that the ledger knows of. */
const MISQUEUED = `
  SELECT id FROM (SELECT 'tasks' AS kind, id, version, waiting FROM tasks
                  UNION ALL SELECT 'tags', id, version, waiting FROM tags) AS record
  WHERE waiting = EXISTS (SELECT 1 FROM sync_copies AS copy JOIN sync_files ON key = file
    WHERE (copy.kind, copy.id, copy.version) = (record.kind, record.id, record.version))`;

/** Runs the real sync code on 2 to 5 devices through random edits and faults, then lets it settle. */
export async function simulate(seed) {
  const chance = createChance(seed);
  const judge = createJudge();
  const cloud = createSimulatedCloud(chance, chance.happens(0.5), judge);
  const faultOdds = chance.pick([0.005, 0.02, 0.06]);
  let time = Date.parse("2027-01-06T09:00:00Z");
  let calm = false;
  let kills = 0;

  async function install(backup = undefined) {
    const self = { clockError: chance.pick(CLOCK_ERRORS), fuse: Infinity, busy: false, held: [] };
    // Once the fuse has burnt down, nothing that the app does has any effect.
    const burn = () => {
      if (--self.fuse < 0) throw new Error("Killed");
    };
    self.link = cloud.link(async () => {
      burn();
      if (!calm && chance.happens(0.06)) await step();
    });
    self.link.faultOdds = calm ? 0 : faultOdds;
    const mortal = ([name, call]) => [name, async (...args) => (burn(), call(...args))];
    self.app = await createDevice(self.link.cloud, {
      bytes: backup,
      now: () => time + self.clockError,
      newId: chance.hex,
      connect: (sqlite) => Object.fromEntries(Object.entries(connectionTo(sqlite)).map(mortal)),
    });
    self.held.push(...(await self.app.tasks()));
    watch(self);
    return self;
  }

  function watch(device) {
    device.app.records.subscribe(({ origin, tasks, tags }) => {
      device.held.push(...tasks, ...tags);
      if (origin === "edit") [...tasks, ...tags].forEach(judge.edited);
    });
  }

  async function sync(device) {
    device.busy = true;
    await device.app.sync();
    device.busy = false;
    const killed = device.fuse < 0;
    device.fuse = Infinity;
    if (killed) {
      kills++;
      // What SQLite does with an open transaction after a crash. SAVEPOINT makes sure of one.
      device.app.sqlite.exec("SAVEPOINT crash; ROLLBACK");
      await device.app.restart();
      watch(device);
    } else if (device.app.status().problem === "device") judge.complain("sync threw an error");
    if (device.app.sqlite.exec(MISQUEUED).length > 0) judge.complain("the queue is wrong");
  }

  async function replace(device, backup) {
    cloud.unlink(device.link);
    device.app.sqlite.close();
    devices[devices.indexOf(device)] = await install(backup);
  }

  /** Tasks named "turns" are only ever edited by a device that has seen their latest edit. */
  async function pickTask({ app }) {
    const mayEdit = ({ id, ancestry, versionOf }) =>
      !versionOf &&
      (!id.startsWith("turns") || ancestry.at(-1) === judge.latest(id).ancestry.at(-1));
    return chance.pick((await app.tasks()).filter(mayEdit).slice(0, 6));
  }

  const someChange = (task) =>
    chance.pick([
      { title: chance.hex() },
      { notes: `é😀 ${chance.hex()}` },
      { notes: chance.hex() },
      { completedAt: task.completedAt ? null : "2027-01-06T09:00:00.000Z" },
      { tagIds: [chance.pick(TAG_IDS)] },
      { deleted: !task.deleted },
    ]);

  function plantOddFile() {
    const name = batchName(chance.hex());
    const made = applyEdit(undefined, {
      taskId: chance.hex(),
      editId: chance.hex(),
      at: time,
      changes: { title: "Planted" },
    });
    const task = { ...made, future: { nested: [seed] } };
    judge.edited(task);
    const batch = (more) =>
      JSON.stringify({ format: 1, replaces: [], tasks: [task], tags: [], ...more });
    cloud.plant(
      chance.pick([
        { name, text: batch() },
        { name, text: batch({ tasks: [task, { id: "invalid" }] }), untouchable: true },
        { name, text: batch({ lists: [] }), untouchable: true },
        { name, text: batch({ format: 2 }), untouchable: true },
        { name, text: "", untouchable: true },
        { name, text: "[", bytes: 5e6, untouchable: "unopened" },
        { name: `${chance.hex()}.json`, text: "Not ours", untouchable: "unopened" },
      ]),
    );
  }

  /** These can also happen in the middle of the device's own sync. */
  const userActions = [
    [
      5,
      ({ app }) => app.edit(`${chance.pick(["any", "turns"])}-${chance.hex()}`, { title: "New" }),
    ],
    [
      26,
      async (device) => {
        const task = await pickTask(device);
        if (task) await device.app.edit(task.id, someChange(task));
      },
    ],
    [
      5,
      async (device) => {
        const opened = device.editor;
        device.editor = opened ? undefined : await pickTask(device);
        if (opened && !opened.id.startsWith("turns"))
          await device.app.edit(opened.id, someChange(opened), opened);
      },
    ],
    [
      2,
      ({ app }) =>
        app.editTag(chance.pick(TAG_IDS), {
          name: chance.hex().slice(0, 8),
          deleted: chance.happens(0.2),
        }),
    ],
    [
      2,
      async ({ app }) => {
        const other = chance.pick(await app.otherVersions());
        if (other)
          await chance.pick([restoreVersion, dismissVersion])(
            app.records,
            other,
            other.differences,
          );
      },
    ],
  ];

  const otherActions = [
    [44, sync],
    [6, (device) => sync(Object.assign(device, { fuse: chance.below(50) }))],
    [1, (device) => void (device.backup = device.app.sqlite.export())],
    [1, (device) => replace(device, device.backup)],
    [1.5, plantOddFile],
    [0.4, () => (cloud.wipe(), judge.wiped())],
    [1, ({ link }) => void (link.state = "signed-out")],
    [0.5, ({ link, app }) => void (app.status().place && (link.identity = "stranger"))],
    [5, ({ link }) => void Object.assign(link, { state: "ready", identity: "mine" })],
    // A picked folder is trusted to upload within a week, by the clock of the device that waits.
    [1.5, () => (cloud.catchUp(), (time += 8 * DAY))],
    [1, (device) => (cloud.catchUp(), (device.clockError = chance.pick(CLOCK_ERRORS)))],
  ];

  async function step() {
    time += chance.pick([0, 0, 1, 2000, 60_000]);
    const device = chance.pick(devices);
    if (device.fuse !== Infinity) return;
    const actions = device.busy ? userActions : [...userActions, ...otherActions];
    let draw = (chance.below(1e6) / 1e6) * actions.reduce((sum, [weight]) => sum + weight, 0);
    const [, act] = actions.find(([weight]) => (draw -= weight) < 0);
    await act(device);
  }

  const devices = [];
  for (let count = 2 + chance.below(4); count > 0; count--) devices.push(await install());
  for (let count = 0; count < STEPS; count++) await step();

  calm = true;
  for (const { link } of devices)
    Object.assign(link, { faultOdds: 0, state: "ready", identity: "mine" });
  const onDevices = devices.flatMap(({ held }) => held);
  // Whatever the devices agree on must also be in the cloud, for one that has never seen them.
  devices.push(await install());
  let quiet = false;
  for (let round = 0; round < 12 && !quiet; round++) {
    const before = JSON.stringify(judge.totals);
    for (const device of devices) {
      cloud.catchUp();
      await sync(device);
    }
    quiet = round > 0 && before === JSON.stringify(judge.totals);
  }
  if (!quiet) judge.complain("sync never came to rest");

  const states = [];
  for (const { app } of devices) {
    if (app.status().waiting > 0) judge.complain("changes still wait");
    const offered = (await app.otherVersions()).map(({ version }) => version);
    states.push({ tasks: await app.tasks(), tags: await app.tags(), offered });
    app.sqlite.close();
  }
  judge.conclude(states, onDevices);
  return { complaints: [...new Set(judge.complaints)], totals: { ...judge.totals, kills } };
}
