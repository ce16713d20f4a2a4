import { drawnQuestion } from "./drawn-feedback";
import type * as Native from "./question";

export const ask: typeof Native.ask = (question) =>
  new Promise((resolve) => {
    drawnQuestion.get()?.answer(false);
    drawnQuestion.set({
      ...question,
      answer(yes) {
        drawnQuestion.set(undefined);
        resolve(yes);
      },
    });
  });
