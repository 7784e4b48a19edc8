import type { SyncedRecord } from "./records";

/** The one merge rule: the later stamp wins, tombstone or not, and a tie goes to the server. */
export function beatsServerCopy(deviceStamp: string, serverStamp: string | undefined): boolean {
  return serverStamp === undefined || deviceStamp > serverStamp;
}

/** What a device must store on seeing the server's copy, or null if its own copy stands. */
export function mergePulled<T extends SyncedRecord>(pulled: T, local: T | undefined): T | null {
  if (!local) return pulled;
  if (beatsServerCopy(local.updatedAt, pulled.updatedAt)) return null;
  // The server's tombstones are blank. The device keeps its text, so that it can be put back.
  const merged = pulled.deleted ? { ...local, deleted: true, updatedAt: pulled.updatedAt } : pulled;
  const fields = Object.keys(merged) as (keyof T)[];
  return fields.some((field) => merged[field] !== local[field]) ? merged : null;
}
