import { getDocumentAsync } from "expo-document-picker";

import type * as Native from "./backup-files";

/** Long enough for a browser that asks where to save. */
const LINK_LIFE_MS = 600_000;

export const withChosenFile: typeof Native.withChosenFile = async (read) => {
  const { assets } = await getDocumentAsync({ type: [".json", "application/json"], base64: false });
  if (!assets?.[0]?.file) return undefined;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return read({ size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) });
};

export const handOverFile: typeof Native.handOverFile = async (name, pieces, pace) => {
  const encoded: Blob[] = [];
  for (const piece of pieces) {
    encoded.push(new Blob([piece]));
    await pace();
  }
  const file = new Blob(encoded, { type: "application/json" });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  return file.size;
};
