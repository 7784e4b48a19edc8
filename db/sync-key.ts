import type { Sql } from "./database";

export async function readSyncKey(sql: Sql): Promise<string | null> {
  const [row] = await sql.getAllAsync<{ value: string }>("SELECT value FROM sync_key");
  return row?.value ?? null;
}

export async function writeSyncKey(sql: Sql, key: string | null): Promise<void> {
  if (key === null) await sql.runAsync("DELETE FROM sync_key");
  else await sql.runAsync("INSERT OR REPLACE INTO sync_key (onlyRow, value) VALUES (1, ?)", key);
}
