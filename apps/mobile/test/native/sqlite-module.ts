import { createSqlite } from "@test/sqlite";

/** The device's one database file. It outlives an unmount, so a test can restart the app. */
export const disk = {
  sqlite: undefined,
  /** Statements that match are refused, as on a full disk. */
  refuse: undefined,
};

function checked(source) {
  if (disk.refuse?.test(source)) throw new Error("database or disk is full");
  return source;
}

class NativeDatabase {
  async initAsync() {
    disk.sqlite ??= await createSqlite();
  }
  async execAsync(source) {
    disk.sqlite.exec(checked(source));
  }
  async prepareAsync(statement, source) {
    statement.prepared = disk.sqlite.prepare(checked(source));
  }
  async closeAsync() {}
}

class NativeStatement {
  async runAsync(_database, params) {
    this.prepared.bind(Object.values(params));
    const firstRowValues = this.prepared.step() ? this.prepared.get() : [];
    return { lastInsertRowId: 0, changes: disk.sqlite.getRowsModified(), firstRowValues };
  }
  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

export const sqliteModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: "/databases",
  ensureDatabasePathExistsAsync: async () => {},
};
