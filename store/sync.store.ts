import { create } from "zustand";

import { environment } from "@/constants/environment";
import { deviceDatabase } from "@/db/device-database";
import { readSyncKey, writeSyncKey } from "@/db/sync-key";
import { replicaOf } from "@/db/sync-replica";
import { keyFromBytes } from "@/lib/sync/link-code";
import type { SyncOutcome } from "@/lib/sync/outcome";
import { SyncSession } from "@/lib/sync/session";
import { commonText } from "@/locales/en/common";
import { syncText } from "@/locales/en/sync";
import { writeClipboard } from "@/services/clipboard.service";
import { showNotice, withRetryNotice } from "@/services/notice.service";
import { secureBytes } from "@/services/random.service";
import { cloudAt } from "@/services/sync.service";

import { refreshOrNotify } from "./groups.store";
import { changeSettings } from "./settings.store";

const KEY_BYTES = 16;

interface SyncState {
  /** Null until this device first needs one, and again after an erase. */
  key: string | null;
  /** Null until the session's first cycle has ended. */
  outcome: SyncOutcome | null;
  rejected: number;
  isErasing: boolean;
}

export const useSyncStore = create<SyncState>(() => ({
  key: null,
  outcome: null,
  rejected: 0,
  isErasing: false,
}));

let running: { session: SyncSession; ended: AbortSignal } | null = null;

const newKey = (): string => keyFromBytes(secureBytes(KEY_BYTES));

/** Reads and replaces the stored key in one transaction, so two callers cannot each make one. */
function changeKey(change: (stored: string | null) => string | null): Promise<boolean> {
  return withRetryNotice(commonText.writeFailed, async () => {
    const key = await deviceDatabase().write(async (sql) => {
      const stored = await readSyncKey(sql);
      const changed = change(stored);
      if (changed !== stored) await writeSyncKey(sql, changed);
      return changed;
    });
    useSyncStore.setState({ key });
  });
}

export const loadKey = (): Promise<boolean> => changeKey((stored) => stored);

export const ensureKey = (): Promise<boolean> => changeKey((stored) => stored ?? newKey());

export const startNewCloudCopy = (): Promise<boolean> => changeKey(newKey);

export const setSyncOn = (syncOn: boolean): void => changeSettings({ syncOn });

/** The other device would find nothing under the code unless this one syncs. */
export function copyLinkCode(code: string): Promise<boolean> {
  setSyncOn(true);
  return writeClipboard(code);
}

/** The key goes first, so that nothing is uploaded under the old one. */
export async function linkTo(key: string): Promise<void> {
  if (!(await changeKey(() => key))) return;
  setSyncOn(true);
  showNotice(syncText.linked);
}

export async function eraseCloudCopy(): Promise<void> {
  const { key } = useSyncStore.getState();
  if (key === null) return;
  useSyncStore.setState({ isErasing: true });
  try {
    if (environment.apiUrl !== null) await cloudAt(environment.apiUrl, key).erase();
    showNotice(syncText.erased);
    // The device may have been linked to another key while the call was under way.
    if (useSyncStore.getState().key !== key) return;
    setSyncOn(false);
    await changeKey(() => null);
  } catch {
    showNotice(syncText.eraseFailed);
  } finally {
    useSyncStore.setState({ isErasing: false });
  }
}

/** Until the returned function is called, `syncNow` runs cycles under this key. */
export function openSession(key: string): () => void {
  const controller = new AbortController();
  const ended = controller.signal;
  if (environment.apiUrl === null) {
    useSyncStore.setState({ outcome: "noServer" });
  } else {
    const cloud = cloudAt(environment.apiUrl, key, ended);
    running = { session: new SyncSession(replicaOf(deviceDatabase()), cloud, ended), ended };
  }

  return () => {
    controller.abort();
    running = null;
    useSyncStore.setState({ outcome: null, rejected: 0 });
  };
}

export async function syncNow(): Promise<void> {
  if (!running) return;
  const { session, ended } = running;
  const { merged, outcome, rejected } = await session.sync();
  if (!ended.aborted) useSyncStore.setState({ outcome, rejected });
  if (merged) await refreshOrNotify();
}
