import { beatsServerCopy } from "@/protocol/merge";
import { screenRecords } from "@/protocol/record-schema";
import type { Records, SyncedRecord } from "@/protocol/records";
import { type Cloud, RECORDS_PER_PUSH } from "@/protocol/sync";

import { outcomeOfFailedCall, type SyncOutcome } from "./outcome";
import type { Replica, Version } from "./replica";

export interface CycleReport {
  outcome: SyncOutcome;
  /** Whether the device's records changed. They can even when the cycle then failed. */
  merged: boolean;
  /** How many records the server will not take. They stay on the device. */
  rejected: number;
}

class FailedCall extends Error {
  constructor(readonly outcome: SyncOutcome) {
    super(outcome);
  }
}

const allOf = ({ groups, options }: Records): SyncedRecord[] => [...groups, ...options];

/**
 * Sync under one key, for one launch. All its state is in memory on purpose: what to send is
 * worked out from the device's records, so there is no queue to lose, and each launch refills
 * a server that was restored or wiped.
 */
export class SyncSession {
  private cursor: string | null = null;
  private readonly serverStamps = new Map<string, string>();
  private rejectedStamps = new Map<string, string>();
  /** The revision at which nothing was left to send. It spares idle cycles the scan. */
  private settledRevision: number | null = null;
  private merged = false;
  private lastCycle: Promise<unknown> = Promise.resolve();
  private nextCycle: Promise<CycleReport> | null = null;

  /** Once `ended` is aborted, nothing more is sent and late replies are dropped. */
  constructor(
    private readonly replica: Replica,
    private readonly cloud: Cloud,
    private readonly ended: { readonly aborted: boolean },
  ) {}

  /** Runs a cycle that starts after this call. Callers that are waiting share one. */
  sync(): Promise<CycleReport> {
    this.nextCycle ??= this.lastCycle.then(() => {
      this.nextCycle = null;
      return this.cycle();
    });
    this.lastCycle = this.nextCycle;
    return this.nextCycle;
  }

  private async cycle(): Promise<CycleReport> {
    this.merged = false;
    let outcome: SyncOutcome = "synced";
    try {
      await this.pullAll();
      await this.pushAll();
    } catch (error) {
      outcome = error instanceof FailedCall ? error.outcome : "storageFailed";
    }
    return { outcome, merged: this.merged, rejected: this.rejectedStamps.size };
  }

  private async call<T>(request: () => Promise<T>): Promise<T> {
    try {
      const reply = this.ended.aborted ? null : await request();
      if (reply !== null && !this.ended.aborted) return reply;
    } catch (error) {
      throw new FailedCall(outcomeOfFailedCall(error));
    }
    throw new FailedCall("unreachable");
  }

  private async pullAll(): Promise<void> {
    for (let more = true; more;) {
      const page = await this.call(() => this.cloud.pull(this.cursor));
      const records = allOf(page);
      if (records.length > 0) {
        if (await this.replica.merge(page)) this.merged = true;
        for (const { id, updatedAt } of records) this.serverStamps.set(id, updatedAt);
        this.settledRevision = null;
      }
      this.cursor = page.cursor;
      more = page.more;
    }
  }

  private async pushAll(): Promise<void> {
    // Read before the scan, so that an edit made from here on is found by the next cycle.
    const revision = await this.replica.revision();
    if (revision === this.settledRevision) return;

    const unsent = (await this.replica.versions()).filter((version) => this.isUnsent(version));
    const stillRejected = unsent.filter((it) => this.rejectedStamps.get(it.id) === it.updatedAt);
    this.rejectedStamps = new Map(stillRejected.map((it) => [it.id, it.updatedAt]));
    const ids = unsent.map(({ id }) => id).filter((id) => !this.rejectedStamps.has(id));
    // A full server still takes edits and deletions, so they go before new records.
    const queue = [
      ...ids.filter((id) => this.serverStamps.has(id)),
      ...ids.filter((id) => !this.serverStamps.has(id)),
    ];
    while (queue.length > 0) await this.pushBatch(queue.splice(0, RECORDS_PER_PUSH));
    this.settledRevision = revision;
  }

  /** A tombstone waits until the server has something to delete, so it takes up no room there. */
  private isUnsent({ id, updatedAt, deleted }: Version): boolean {
    const serverStamp = this.serverStamps.get(id);
    return !(deleted && serverStamp === undefined) && beatsServerCopy(updatedAt, serverStamp);
  }

  private async pushBatch(ids: string[]): Promise<void> {
    const batch = await this.replica.byIds(ids);
    const screened = screenRecords(batch);
    const reply = await this.call(() => this.cloud.push(screened.valid));
    const rejected = new Set([...screened.rejected, ...reply.rejected]);
    for (const { id, updatedAt } of allOf(batch)) {
      (rejected.has(id) ? this.rejectedStamps : this.serverStamps).set(id, updatedAt);
    }
  }
}
