import { openDatabaseAsync } from "expo-sqlite";

import type { Sql } from "./database";

export function connect(): Promise<Sql> {
  return openDatabaseAsync("planner.db");
}

/** Tries again after `connect` failed. */
export function reconnect(openAgain: () => void): void {
  openAgain();
}
