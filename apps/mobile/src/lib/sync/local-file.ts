import { File, Paths } from "expo-file-system";

import type { LocalFile } from "./local-store";

export function openLocalFile(): LocalFile | undefined {
  const file = new File(Paths.document, "planner-tasks.json");
  return {
    size: () => (file.exists ? file.size : 0),
    read: () => file.text(),
    writeAt(offset, text) {
      if (!file.exists) file.create();
      const handle = file.open();
      try {
        handle.offset = offset;
        handle.writeBytes(new TextEncoder().encode(text));
      } finally {
        handle.close();
      }
    },
    erase: () => file.delete(),
  };
}
