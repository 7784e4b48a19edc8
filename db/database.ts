import type { SQLiteDatabase } from "expo-sqlite";

import { MIGRATIONS } from "./migrations";

export type Sql = Pick<SQLiteDatabase, "runAsync" | "getAllAsync">;
type Task<T> = (sql: Sql) => Promise<T>;

export interface Database {
  read<T>(task: Task<T>): Promise<T>;
  /** Runs `task` as one transaction. */
  write<T>(task: Task<T>): Promise<T>;
}

export class NewerDatabaseError extends Error {}

async function migrate(connection: SQLiteDatabase): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/** Tasks take turns: on one connection, a transaction would swallow any statement beside it. */
export async function prepareDatabase(connection: SQLiteDatabase): Promise<Database> {
  await migrate(connection);
  let lastTurn: Promise<unknown> = Promise.resolve();

  function takeTurn<T>(task: Task<T>): Promise<T> {
    const turn = lastTurn.then(() => task(connection));
    lastTurn = Promise.allSettled([turn]);
    return turn;
  }

  return {
    read: takeTurn,
    write: <T>(task: Task<T>) =>
      takeTurn(async (sql) => {
        let outcome: T | undefined;
        await connection.withTransactionAsync(async () => {
          outcome = await task(sql);
        });
        return outcome as T;
      }),
  };
}
