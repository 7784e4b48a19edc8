import type { Records, SyncedRecord } from "@/protocol/records";

export type Version = Pick<SyncedRecord, "id" | "updatedAt" | "deleted">;

/** The device's records, as sync needs them. */
export interface Replica {
  /** Cheap, and different after any write. */
  revision(): Promise<number>;
  /** Every record's version, groups first. */
  versions(): Promise<Version[]>;
  byIds(ids: string[]): Promise<Records>;
  /** Applies the merge rule in one transaction, and says whether anything changed. */
  merge(pulled: Records): Promise<boolean>;
}
