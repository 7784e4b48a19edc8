import type { Migration } from "kysely/migration";

/**
 * Released entries never change: append. Kysely runs SQLite's outside a transaction, so each
 * statement must be safe to repeat after a crash.
 */
export const MIGRATIONS: Record<string, Migration> = {
  "001-keys-and-records": {
    async up({ schema }) {
      await schema
        .createTable("sync_keys")
        .ifNotExists()
        .addColumn("key_hash", "text", (column) => column.primaryKey())
        .addColumn("last_stored_at", "bigint", (column) => column.notNull().defaultTo(0))
        .addColumn("record_count", "integer", (column) => column.notNull().defaultTo(0))
        .addColumn("erased", "integer", (column) => column.notNull().defaultTo(0))
        .execute();
      await schema
        .createTable("sync_records")
        .ifNotExists()
        .addColumn("key_hash", "text", (column) => column.notNull())
        .addColumn("id", "text", (column) => column.notNull())
        .addColumn("kind", "text", (column) => column.notNull())
        .addColumn("updated_at", "text", (column) => column.notNull())
        .addColumn("stored_at", "bigint", (column) => column.notNull())
        .addColumn("body", "text", (column) => column.notNull())
        .addPrimaryKeyConstraint("sync_records_pkey", ["key_hash", "id"])
        .execute();
      await schema
        .createIndex("sync_records_by_cursor")
        .ifNotExists()
        .on("sync_records")
        .columns(["key_hash", "stored_at"])
        .execute();
    },
  },
};
