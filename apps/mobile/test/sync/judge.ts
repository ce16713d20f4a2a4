import { isDeepStrictEqual } from "node:util";

// Written without the app's merge code, so that it can disagree with it.

const editId = (record) => record.ancestry.at(-1);
const descends = (record, ancestor) => record.ancestry.includes(editId(ancestor));
const concurrent = (a, b) => !descends(a, b) && !descends(b, a);

function recordsIn(file) {
  try {
    const { format, tasks, tags } = JSON.parse(file.text);
    return format === 1 ? [...tasks, ...tags].filter(({ ancestry }) => ancestry) : [];
  } catch {
    return [];
  }
}

/** Remembers what happens in a simulation, and says where the promise was broken. */
export function createJudge() {
  const complaints = [];
  const complain = (text) => void complaints.push(text);
  /** Every version of each task that any device ever committed. */
  const history = new Map();
  const deletedTags = new Set();
  let reachedCloud = [];
  const totals = { edits: 0, compactions: 0, removals: 0, otherVersions: 0, reads: 0 };

  const looks = ({ title, notes, completedAt, deleted, tagIds }) => [
    title,
    notes,
    Boolean(completedAt),
    deleted,
    tagIds.filter((id) => !deletedTags.has(id)),
  ];

  /** A loser is dropped if it is a tombstone, or looks the same as the version that beat it. */
  function excused(edit) {
    const versions = history.get(edit.id);
    return versions.some(
      (loser) =>
        descends(loser, edit) &&
        versions.some(
          (winner) =>
            concurrent(winner, loser) &&
            winner.updatedAt >= loser.updatedAt &&
            (loser.deleted || isDeepStrictEqual(looks(winner), looks(loser))),
        ),
    );
  }

  function checkKept(survivors, { tasks, tags, offered }) {
    for (const edit of survivors) {
      const winner = [...tasks, ...tags].find(({ id }) => id === edit.id);
      if (winner && descends(winner, edit)) continue;
      if ("name" in edit || edit.versionOf) {
        if (!(winner?.updatedAt >= edit.updatedAt)) complain(`lost an edit of ${edit.id}`);
        continue;
      }
      const dismissed = tasks.filter(({ versionOf, deleted }) => versionOf && deleted);
      const kept = [...offered, ...dismissed].some((version) => descends(version, edit));
      if (!kept && !excused(edit)) complain(`lost an edit of ${edit.id}`);
    }
  }

  function checkOtherVersions(tasks) {
    for (const { id, versionOf } of tasks.filter((task) => task.versionOf)) {
      totals.otherVersions++;
      const versions = history.get(versionOf);
      const loser = versions.find((version) => id === `${versionOf}~${editId(version)}`);
      const fair = loser
        ? versions.some((other) => concurrent(other, loser))
        : id.endsWith("-under");
      if (!fair) complain(`sequential edits gave ${versionOf} an other version`);
    }
  }

  function checkUnknownFields(tasks) {
    for (const task of tasks) {
      const [first] = history.get(task.versionOf ?? task.id);
      if (!isDeepStrictEqual(task.future, first.future))
        complain(`${task.id} lost an unknown field`);
    }
  }

  return {
    complaints,
    totals,
    complain,
    latest: (taskId) => history.get(taskId).at(-1),
    edited(record) {
      totals.edits++;
      if ("name" in record && record.deleted) deletedTags.add(record.id);
      history.set(record.id, [...(history.get(record.id) ?? []), record]);
    },
    stored(file) {
      reachedCloud.push(...recordsIn(file));
      if (file.text.includes('"replaces":["')) totals.compactions++;
    },
    read(file) {
      if (file.untouchable === "unopened") complain(`opened ${file.name}`);
      if (recordsIn(file).length > 0) totals.reads++;
    },
    discarded(file, remaining) {
      totals.removals++;
      const records = recordsIn(file);
      if (file.untouchable || records.length === 0)
        complain("removed a file that wasn't understood");
      const left = remaining.flatMap(recordsIn);
      for (const { id, updatedAt } of records) {
        if (left.some((other) => other.id === id && other.updatedAt >= updatedAt)) continue;
        complain(`removed the cloud's newest copy of ${id}`);
      }
    },
    wiped: () => void (reachedCloud = []),
    /** `states` are the devices' final contents, and `onDevices` the edits that they ever held. */
    conclude(states, onDevices) {
      if (!states.every((state) => isDeepStrictEqual(state, states[0]))) complain("devices differ");
      checkKept([...onDevices, ...reachedCloud], states[0]);
      checkOtherVersions(states[0].tasks);
      checkUnknownFields(states[0].tasks);
    },
  };
}
