import { DatabaseSync } from "node:sqlite";

/** The part of expo-sqlite that the app uses, on Node's real SQLite. */
export function connect(native = new DatabaseSync(":memory:")) {
  return {
    native,
    execAsync: async (source) => native.exec(source),
    runAsync: async (source, ...params) => native.prepare(source).run(...params.flat()),
    getAllAsync: async (source, ...params) =>
      native
        .prepare(source)
        .all(...params.flat())
        .map((row) => ({ ...row })),
    closeAsync: async () => {},
    async withTransactionAsync(task) {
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
}

/** The phone's database file. Tests replace it to get a fresh install. */
export const disk = { file: new DatabaseSync(":memory:") };

export const openDatabaseAsync = jest.fn(async () => connect(disk.file));
