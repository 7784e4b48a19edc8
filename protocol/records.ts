export const DRAW_MODES = ["wheel", "scroll"] as const;
export type DrawMode = (typeof DRAW_MODES)[number];

/** What every synced record carries. Times are ISO strings in UTC with milliseconds. */
export interface SyncedRecord {
  id: string;
  sortIndex: number;
  updatedAt: string;
  deleted: boolean;
}

export interface Group extends SyncedRecord {
  name: string;
  emoji: string;
  preferredMode: DrawMode;
  templateKey: string | null;
  createdAt: string;
}

export interface Option extends SyncedRecord {
  groupId: string;
  label: string;
}

export interface Records {
  groups: Group[];
  options: Option[];
}

/** An edit always sorts after the version it replaced, even when the device's clock is behind. */
export function editStamp(now: number, previous?: string): string {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}
