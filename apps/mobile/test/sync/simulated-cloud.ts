import { CloudError } from "@/lib/sync/clouds/cloud-folder";

const FAILURES = ["unreachable", "signed-out", "refused", "rate-limited", "storage-full"];

/**
 * An eventually consistent cloud. Each device has a view of it that lags, file by file.
 * One that confirms uploads takes writes at once. In a picked folder they wait in the device's
 * outbox and leave in any order, and a file can arrive half-written.
 */
export function createSimulatedCloud(chance, confirmsUploads, observer) {
  const server = new Map();
  const links = new Set();

  function store(handle, file) {
    server.set(handle, file);
    observer.stored(file);
  }

  function discard(handle) {
    const file = server.get(handle);
    server.delete(handle);
    if (file) observer.discarded(file, [...server.values()]);
  }

  const tear = (file) => ({
    name: file.name,
    text: file.text.slice(0, chance.below(file.text.length)),
  });

  /** Lets each thing in transit arrive, with the given odds. */
  function deliver({ view, outbox }, odds) {
    for (const [handle, file] of outbox) {
      // A drive's program can be slow to upload, above all a larger file, and quick to delete.
      const slowness = file ? 1 + file.text.length / 300 : 1;
      if (!chance.happens(odds ** slowness)) continue;
      outbox.delete(handle);
      if (file) store(handle, file);
      else discard(handle);
    }
    for (const handle of new Set([...server.keys(), ...view.keys()])) {
      const file = server.get(handle);
      if (outbox.has(handle) || view.get(handle) === file || !chance.happens(odds)) continue;
      const partly = file && !confirmsUploads && odds < 1 && chance.happens(0.1);
      if (file) view.set(handle, partly ? tear(file) : file);
      else view.delete(handle);
    }
  }

  /** One device's way to the cloud. `between` runs before and after each call takes effect. */
  function link(between) {
    const view = new Map();
    const outbox = new Map();
    const self = { view, outbox, faultOdds: 0, state: "ready", identity: "mine" };
    links.add(self);
    const describe = (handle) => {
      const { name, text, bytes = Buffer.byteLength(text) } = view.get(handle);
      return { handle, name, bytes };
    };

    async function maybeFail() {
      await between();
      if (chance.happens(self.faultOdds)) throw new CloudError(chance.pick(FAILURES));
    }

    const call =
      (answer) =>
      async (...args) => {
        await maybeFail();
        const result = answer(...args);
        // The call took effect, but its answer may be lost.
        await maybeFail();
        return result;
      };

    function create(name, text) {
      const file = chance.happens(self.faultOdds) ? tear({ name, text }) : { name, text };
      const handle = confirmsUploads ? chance.hex() : name;
      view.set(handle, file);
      if (confirmsUploads) store(handle, file);
      else outbox.set(handle, file);
      // A retry below the app leaves two files of one name.
      if (confirmsUploads && chance.happens(self.faultOdds)) store(chance.hex(), file);
      const created = describe(handle);
      if (confirmsUploads && chance.happens(self.faultOdds)) view.delete(handle);
      return created;
    }

    const folder = {
      confirmsUploads,
      list: call(() => {
        deliver(self, self.faultOdds > 0 ? 0.7 : 1);
        return [...view.keys()].map(describe);
      }),
      read: call(({ handle }) => {
        const file = (confirmsUploads ? server : view).get(handle);
        if (!file) throw new CloudError("not-found");
        observer.read(file);
        return file.text;
      }),
      create: call(create),
      remove: call(({ handle }) => {
        view.delete(handle);
        if (confirmsUploads) discard(handle);
        else outbox.set(handle, undefined);
      }),
    };
    const strangersFolder = { confirmsUploads };
    for (const name of ["list", "read", "create", "remove"]) {
      strangersFolder[name] = async () => {
        observer.complain("another account was used without asking");
        throw new CloudError("refused");
      };
    }

    self.cloud = {
      account: async () => ({
        state: self.state,
        identity: self.identity,
        label: self.identity,
        folder: self.identity === "mine" ? folder : strangersFolder,
      }),
    };
    return self;
  }

  return {
    link,
    /** The device is gone, with whatever it had not uploaded. */
    unlink: (gone) => links.delete(gone),
    plant: (file) => store(file.name, file),
    wipe: () => server.clear(),
    /** Everything in transit arrives. */
    catchUp: () => [...links, ...links].forEach((each) => deliver(each, 1)),
  };
}
