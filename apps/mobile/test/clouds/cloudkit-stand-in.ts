const PAGE_SIZE = 10;

/** Stands in for the Swift module and the CloudKit behind it. Each user has a database of their own. */
export function createCloudKitStandIn() {
  const zones = new Map();
  let zonesMade = 0;

  const cloudKit = {
    /** Who is signed in to iCloud. */
    user: undefined,
    /** Set to `(call) => reply` to answer in CloudKit's place. Undefined lets the call through. */
    intercept: undefined,
    calls: [],
    texts: () => [...(zones.get(cloudKit.user)?.files.values() ?? [])],
    deleteZone: () => zones.delete(cloudKit.user),
    module: {},
  };

  const inZone =
    (answer) =>
    (...args) =>
      zones.has(cloudKit.user) ? answer(zones.get(cloudKit.user), ...args) : { problem: "no-zone" };

  const answers = {
    userId: () => ({ value: cloudKit.user }),

    createZone() {
      const zone = { id: String((zonesMade += 1)), files: new Map(), history: [] };
      if (!zones.has(cloudKit.user)) zones.set(cloudKit.user, zone);
      return { value: "Planner" };
    },

    // A token is the zone's id and a position in its history, which lists each name that changed.
    changes: inZone(({ id, files, history }, token) => {
      const [zoneId, position] = token?.split(":") ?? [id, 0];
      if (zoneId !== id) return { problem: "stale-token" };
      const end = Math.min(Number(position) + PAGE_SIZE, history.length);
      const names = [...new Set(history.slice(Number(position), end))];
      const saved = names
        .filter((name) => files.has(name))
        .map((name) => ({ name, bytes: Buffer.byteLength(files.get(name)) }));
      const removed = names.filter((name) => !files.has(name));
      return { value: { saved, removed, token: `${id}:${end}`, moreComing: end < history.length } };
    }),

    read: inZone(({ files }, name) =>
      files.has(name) ? { value: files.get(name) } : { problem: "not-found" },
    ),

    save: inZone(({ files, history }, name, text) => {
      if (files.has(name)) return { problem: "refused" };
      files.set(name, text);
      history.push(name);
      return { value: Buffer.byteLength(text) };
    }),

    remove: inZone(({ files, history }, name) => {
      if (!files.delete(name)) return { problem: "not-found" };
      history.push(name);
      return { value: name };
    }),
  };

  for (const [call, answer] of Object.entries(answers)) {
    cloudKit.module[call] = async (...args) => {
      cloudKit.calls.push(call);
      if (!cloudKit.user) return { problem: "signed-out" };
      return cloudKit.intercept?.(call) ?? answer(...args);
    };
  }
  return cloudKit;
}
