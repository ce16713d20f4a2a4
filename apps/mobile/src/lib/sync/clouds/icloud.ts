import { type Cloud, CloudError, type CloudFile, type CloudFolder } from "./cloud-folder";
import { type CloudKitZone, type NativeReply, replyTo, unwrapReply } from "./native-modules";

/** The zone's files as of a change token. */
interface Listing {
  token: string | null;
  files: ReadonlyMap<string, CloudFile>;
}

const NOTHING_LISTED: Listing = { token: null, files: new Map() };

/** The private CloudKit database of whoever is signed in to iCloud on this device. */
export function createICloud(zone: CloudKitZone): Cloud {
  let current: { identity: string; folder: CloudFolder } | undefined;

  return {
    kind: "icloud",
    async account() {
      const user = await replyTo(zone.userId());
      if (user.problem === "signed-out" || user.problem === "unsupported") {
        return { state: user.problem };
      }
      const identity = unwrapReply(user);
      if (current?.identity !== identity)
        current = { identity, folder: zoneFolder(zone, identity) };
      return { state: "ready", label: "iCloud", ...current };
    },
  };
}

function zoneFolder(zone: CloudKitZone, identity: string): CloudFolder {
  // Kept between runs, so that a run asks only for what changed and not for the zone's history.
  let known = NOTHING_LISTED;

  /** CloudKit serves whoever is signed in now, and that can change while the app is suspended. */
  async function asOwner<T>(call: () => Promise<NativeReply<T>>): Promise<NativeReply<T>> {
    if (unwrapReply(await replyTo(zone.userId())) !== identity) throw new CloudError("signed-out");
    return replyTo(call());
  }

  async function catchUp(from: Listing): Promise<Listing> {
    const reply = await asOwner(() => zone.changes(from.token));
    if (reply.problem === "no-zone") return NOTHING_LISTED;
    if (reply.problem === "stale-token" && from === known && from.token !== null) {
      return catchUp(NOTHING_LISTED);
    }

    const { saved, removed, token, moreComing } = unwrapReply(reply);
    const files = new Map(from.files);
    for (const { name, bytes } of saved) files.set(name, { handle: name, name, bytes });
    for (const name of removed) files.delete(name);
    return moreComing ? catchUp({ token, files }) : { token, files };
  }

  return {
    confirmsUploads: true,

    async list() {
      known = await catchUp(known);
      return [...known.files.values()];
    },

    async read(file) {
      return unwrapReply(await asOwner(() => zone.read(file.handle)));
    },

    async create(name, text) {
      const save = (): Promise<NativeReply<number>> => asOwner(() => zone.save(name, text));
      let reply = await save();
      if (reply.problem === "no-zone") {
        unwrapReply(await asOwner(() => zone.createZone()));
        reply = await save();
      }
      return { handle: name, name, bytes: unwrapReply(reply) };
    },

    async remove(file) {
      const reply = await asOwner(() => zone.remove(file.handle));
      if (reply.problem !== "not-found" && reply.problem !== "no-zone") unwrapReply(reply);
    },
  };
}
