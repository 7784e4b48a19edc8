import { DatabaseSync, type SQLInputValue } from "node:sqlite";

import type { SQLiteDatabase } from "expo-sqlite";

type Params = (SQLInputValue | SQLInputValue[])[];

/** The part of expo-sqlite that the app uses, on Node's real SQLite. */
export function connect(native = new DatabaseSync(":memory:")) {
  const connection = {
    native,
    execAsync: async (source: string) => native.exec(source),
    runAsync: async (source: string, ...params: Params) =>
      native.prepare(source).run(...params.flat()),
    getAllAsync: async (source: string, ...params: Params) =>
      native
        .prepare(source)
        .all(...params.flat())
        .map((row) => ({ ...row })),
    closeAsync: async () => {},
    async withTransactionAsync(task: () => Promise<void>) {
      native.exec("BEGIN");
      try {
        await task();
        native.exec("COMMIT");
      } catch (error) {
        native.exec("ROLLBACK");
        throw error;
      }
    },
  };
  return connection as typeof connection & SQLiteDatabase;
}
