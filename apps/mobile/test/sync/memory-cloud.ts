import { CloudError } from "@/lib/sync/clouds/cloud-folder";

/** A cloud that answers at once. `before` is told of each call, and may throw or wait. */
export function createMemoryCloud({ kind = "drive", identity = "mine" } = {}) {
  const files = new Map();
  const describe = (name) => ({ handle: name, name, bytes: Buffer.byteLength(files.get(name)) });
  const call =
    (name, answer) =>
    async (...args) => {
      await cloud.before(name, ...args);
      const result = answer(...args);
      cloud.calls.push({ name, args, result });
      return result;
    };

  const folder = {
    confirmsUploads: kind !== "folder",
    list: call("list", () => [...files.keys()].map(describe)),
    read: call("read", ({ handle }) => {
      if (!files.has(handle)) throw new CloudError("not-found");
      return files.get(handle);
    }),
    create: call("create", (name, text) => files.set(name, text) && describe(name)),
    remove: call("remove", ({ handle }) => void files.delete(handle)),
  };

  const cloud = {
    kind,
    files,
    calls: [],
    state: "ready",
    identity,
    before: async (..._call) => {},
    account: async () =>
      cloud.state === "ready"
        ? { state: "ready", identity: cloud.identity, label: cloud.identity, folder }
        : { state: cloud.state },
    /** Fails every call, or those of one name, until `mend`. */
    fail(problem, only = undefined, retryAfterMs = undefined) {
      cloud.before = async (name) => {
        if (name === (only ?? name)) throw new CloudError(problem, retryAfterMs);
      };
    },
    mend: () => void (cloud.before = async () => {}),
    /** The calls made since the last time that this was asked. */
    takeCalls: () => cloud.calls.splice(0),
  };
  return cloud;
}
