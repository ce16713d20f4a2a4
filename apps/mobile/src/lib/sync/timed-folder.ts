import { CloudError, type CloudFolder } from "./clouds/cloud-folder";

const CALL_TIMEOUT_MS = 30_000;
/** The slowest link on which a large file still gets through. */
const BYTES_PER_MS = 10;

/** Gives up on a call that doesn't answer. It may still take effect later, which does no harm. */
export function inTime<T>(call: Promise<T>, bytes = 0): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new CloudError("unreachable")),
      CALL_TIMEOUT_MS + bytes / BYTES_PER_MS,
    );
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A folder whose calls time out, and are refused once `wanted` turns false. */
export function timedFolder(folder: CloudFolder, wanted: () => boolean): CloudFolder {
  async function guard<T>(call: () => Promise<T>, bytes?: number): Promise<T> {
    if (!wanted()) throw new CloudError("signed-out");
    return inTime(call(), bytes);
  }
  return {
    confirmsUploads: folder.confirmsUploads,
    list: () => guard(() => folder.list()),
    read: (file) => guard(() => folder.read(file), file.bytes),
    create: (name, text) => guard(() => folder.create(name, text), text.length),
    remove: (file) => guard(() => folder.remove(file)),
  };
}
