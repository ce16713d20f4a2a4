import { drawnMessage } from "./drawn-feedback";
import type * as Native from "./message";

const SHOWN_MS = 4000;

let timer: ReturnType<typeof setTimeout> | undefined;

export const showMessage: typeof Native.showMessage = (text) => {
  clearTimeout(timer);
  drawnMessage.set(text);
  timer = setTimeout(() => drawnMessage.set(undefined), SHOWN_MS);
};
