export type StorageProblem = "newer-version" | "other-tab";

/** A reason that the database can't be opened, which the user can act on. */
export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The database can't be opened: ${problem}`);
  }
}
