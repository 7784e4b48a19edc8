import type { Replica, Version } from "@/lib/sync/replica";
import { mergePulled } from "@/protocol/merge";
import type { SyncedRecord } from "@/protocol/records";

import type { Database, Sql } from "./database";
import { deleteResults } from "./results";
import { groupsTable, optionsTable, type Table } from "./tables";

async function mergeInto<T extends SyncedRecord>(
  table: Table<T>,
  sql: Sql,
  pulled: T[],
): Promise<T[]> {
  const ids = pulled.map(({ id }) => id);
  const local = new Map((await table.byIds(sql, ids)).map((record) => [record.id, record]));
  const changed = pulled.flatMap((record) => mergePulled(record, local.get(record.id)) ?? []);
  await table.put(sql, changed);
  return changed;
}

export function replicaOf(database: Database): Replica {
  return {
    // SQLite counts every write on the connection, so no caller has to report its edits.
    revision: () =>
      database.read(async (sql) => {
        const [row] = await sql.getAllAsync<{ count: number }>("SELECT total_changes() AS count");
        return row?.count ?? 0;
      }),

    versions: () =>
      database.read(async (sql) => {
        const rows = await sql.getAllAsync<Omit<Version, "deleted"> & { deleted: number }>(
          `SELECT id, updatedAt, deleted FROM groups
           UNION ALL SELECT id, updatedAt, deleted FROM options`,
        );
        return rows.map((row) => ({ ...row, deleted: row.deleted === 1 }));
      }),

    byIds: (ids) =>
      database.read(async (sql) => ({
        groups: await groupsTable.byIds(sql, ids),
        options: await optionsTable.byIds(sql, ids),
      })),

    merge: ({ groups, options }) =>
      database.write(async (sql) => {
        const changedGroups = await mergeInto(groupsTable, sql, groups);
        const changedOptions = await mergeInto(optionsTable, sql, options);
        for (const { id, deleted } of changedGroups) if (deleted) await deleteResults(sql, id);
        return changedGroups.length + changedOptions.length > 0;
      }),
  };
}
