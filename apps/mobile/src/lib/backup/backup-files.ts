import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ChosenFile } from "./backup-format";
import type { Pace } from "./pacer";

/** Lets the user choose a file, and passes it to `read`. Resolves to undefined if they cancel. */
export async function withChosenFile<T>(
  read: (file: ChosenFile) => Promise<T>,
): Promise<T | undefined> {
  // Any type: drives and mail apps often don't label JSON as JSON.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  if (!assets?.[0]) return undefined;
  const copy = new File(assets[0].uri);
  try {
    return await read(copy);
  } finally {
    if (copy.exists) copy.delete();
  }
}

/** Hands a JSON file to the user, who chooses where it goes. Resolves to its size in bytes. */
export async function handOverFile(
  name: string,
  pieces: readonly string[],
  pace: Pace,
): Promise<number> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next one.
  const folder = new Directory(Paths.cache, "backup");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  for (const piece of pieces) {
    file.write(piece, { append: true });
    await pace();
  }
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  return file.size;
}
