import { mkdirSync } from "node:fs";
import { join } from "node:path";

import Sqlite from "better-sqlite3";
import {
  type ColumnType,
  type Dialect,
  type Generated,
  Kysely,
  PostgresDialect,
  SqliteDialect,
} from "kysely";
import { Migrator } from "kysely/migration";
import { LRUCache } from "lru-cache";
import { Pool } from "pg";

import type { Records } from "@/protocol/records";

import { MIGRATIONS } from "./migrations";

/** Milliseconds since 1970. PostgreSQL's driver returns a bigint as a string. */
type Milliseconds = ColumnType<number | string, number | undefined, number>;

export interface Tables {
  sync_keys: {
    key_hash: string;
    last_stored_at: Milliseconds;
    record_count: Generated<number>;
    erased: Generated<0 | 1>;
  };
  sync_records: {
    key_hash: string;
    id: string;
    kind: keyof Records;
    updated_at: string;
    stored_at: Milliseconds;
    /** The record as JSON: the server never looks inside. */
    body: string;
  };
}

export function sqliteIn(folder: string): Dialect {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, "sync.db"));
  database.pragma("journal_mode = WAL");
  // A push is acknowledged only once it is on the disk.
  database.pragma("synchronous = FULL");
  // Deleted text is overwritten instead of lingering in free pages.
  database.pragma("secure_delete = ON");

  // Kysely prepares each query anew, which costs an idle pull more than running it does.
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 100,
    memoMethod: (sql) => database.prepare(sql),
  });
  return new SqliteDialect({
    database: {
      prepare: (sql) => statements.memo(sql),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
}

export function postgresAt(url: string): Dialect {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection ends the process. The pool reports only its idle ones.
  const report = (error: Error): void => console.error(`PostgreSQL: ${error.message}`);
  pool.on("error", report).on("connect", (client) => client.on("error", report));
  return new PostgresDialect({ pool });
}

export async function openDatabase(dialect: Dialect): Promise<Kysely<Tables>> {
  const db = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  // A refused connection is an AggregateError, which has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  throw new Error(`the sync database did not open: ${message || code}`, { cause: error });
}
