import { backOff } from "exponential-backoff";

import { CloudError, type CloudFile, type CloudFolder, type CloudProblem } from "./cloud-folder";

const PROBLEMS: Record<string, CloudProblem> = {
  NotAllowedError: "needs-permission",
  SecurityError: "needs-permission",
  QuotaExceededError: "storage-full",
  // The drive's own program has the file locked, or has yet to download it.
  NotReadableError: "unreachable",
};

/** `whenMissing` tells a file that is gone from a folder that is gone, as on an unplugged drive. */
export function asCloudError(
  error: unknown,
  whenMissing: CloudProblem = "unreachable",
): CloudError {
  const { name } = error as DOMException;
  return new CloudError(name === "NotFoundError" ? whenMissing : (PROBLEMS[name] ?? "refused"));
}

/** A directory of the File System Access API. It may also hold the user's own files and folders. */
export function directoryFolder(directory: FileSystemDirectoryHandle): CloudFolder {
  return {
    confirmsUploads: false,

    async list() {
      const files: Promise<CloudFile>[] = [];
      try {
        for await (const entry of directory.values()) {
          if (entry.kind === "file") files.push(describeFile(entry));
        }
      } catch (error) {
        throw asCloudError(error);
      }
      return Promise.all(files);
    },

    async read(file) {
      try {
        const entry = await directory.getFileHandle(file.handle);
        return await (await entry.getFile()).text();
      } catch (error) {
        throw asCloudError(error, "not-found");
      }
    },

    async create(name, text) {
      let writer: FileSystemWritableFileStream | undefined;
      try {
        const entry = await directory.getFileHandle(name, { create: true });
        writer = await entry.createWritable();
        await writer.write(text);
        await writer.close();
      } catch (error) {
        // The entry exists before its text does, and every device would keep retrying an empty one.
        await writer?.abort().catch(() => undefined);
        await removeOnceUnlocked(directory, name).catch(() => undefined);
        throw asCloudError(error);
      }
      return { handle: name, name, bytes: new Blob([text]).size };
    },

    async remove(file) {
      try {
        await directory.removeEntry(file.handle);
      } catch (error) {
        const failure = asCloudError(error, "not-found");
        if (failure.problem !== "not-found") throw failure;
      }
    },
  };
}

/** Chromium can report a writer as aborted a moment before it lets go of the file. */
function removeOnceUnlocked(directory: FileSystemDirectoryHandle, name: string): Promise<void> {
  return backOff(() => directory.removeEntry(name), {
    startingDelay: 20,
    numOfAttempts: 7,
    retry: (error: DOMException) => error.name === "NoModificationAllowedError",
  });
}

/** One file that can't be opened, which may not even be ours, must not fail the whole list. */
async function describeFile(entry: FileSystemFileHandle): Promise<CloudFile> {
  const file = await entry.getFile().catch(() => undefined);
  return { handle: entry.name, name: entry.name, bytes: file?.size ?? 0 };
}
