import type { CompiledQuery, Kysely, Selectable, Transaction } from "kysely";

import { HttpError } from "@/protocol/http-error";
import { beatsServerCopy } from "@/protocol/merge";
import type { Records, SyncedRecord } from "@/protocol/records";
import { ERASED, type PullReply, RECORDS_PER_PAGE } from "@/protocol/sync";

import type { Tables } from "./database";

type KeyRow = Selectable<Tables["sync_keys"]>;
type KeyState = Pick<KeyRow, "erased" | "last_stored_at">;

interface Change {
  kind: keyof Records;
  record: SyncedRecord;
}

/** One change for each id: PostgreSQL refuses to upsert a row twice in one statement. */
function latestChanges(records: Records): Change[] {
  const latest = new Map<string, Change>();
  for (const kind of ["groups", "options"] as const) {
    for (const record of records[kind]) {
      const rival = latest.get(record.id)?.record;
      if (beatsServerCopy(record.updatedAt, rival?.updatedAt))
        latest.set(record.id, { kind, record });
    }
  }
  return [...latest.values()];
}

/**
 * Makes or touches the key's row, which locks it until the commit. Writers to one key therefore
 * commit in the order of their `stored_at`, and no cursor can pass a row that is still to come.
 */
function lockKey(transaction: Transaction<Tables>, keyHash: string): Promise<KeyRow> {
  return transaction
    .insertInto("sync_keys")
    .values({ key_hash: keyHash })
    .onConflict((conflict) =>
      conflict.column("key_hash").doUpdateSet((row) => ({ erased: row.ref("sync_keys.erased") })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function heldStamps(
  transaction: Transaction<Tables>,
  keyHash: string,
  changes: Change[],
): Promise<Map<string, string>> {
  const ids = changes.map(({ record }) => record.id);
  if (ids.length === 0) return new Map();
  const rows = await transaction
    .selectFrom("sync_records")
    .select(["id", "updated_at"])
    .where("key_hash", "=", keyHash)
    .where("id", "in", ids)
    .execute();
  return new Map(rows.map((row) => [row.id, row.updated_at]));
}

/** Gives each row a time of its own, from `firstStoredAt` on, so that a page may end anywhere. */
async function upsert(
  transaction: Transaction<Tables>,
  keyHash: string,
  changes: Change[],
  firstStoredAt: number,
): Promise<void> {
  const rows = changes.map(({ kind, record }, index) => ({
    key_hash: keyHash,
    id: record.id,
    kind,
    updated_at: record.updatedAt,
    stored_at: firstStoredAt + index,
    body: JSON.stringify(record),
  }));
  await transaction
    .insertInto("sync_records")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["key_hash", "id"]).doUpdateSet((row) => ({
        kind: row.ref("excluded.kind"),
        updated_at: row.ref("excluded.updated_at"),
        stored_at: row.ref("excluded.stored_at"),
        body: row.ref("excluded.body"),
      })),
    )
    .execute();
}

/** Every key's records. Each query is scoped to one key, known here only by its hash. */
export class SyncStore {
  /** Compiled once, because it is all that an idle pull runs. Its parameter is the key's hash. */
  private readonly keyQuery: CompiledQuery<KeyState>;

  constructor(
    private readonly db: Kysely<Tables>,
    private readonly recordsPerKey: number,
    private readonly now: () => number = Date.now,
  ) {
    this.keyQuery = db
      .selectFrom("sync_keys")
      .select(["erased", "last_stored_at"])
      .where("key_hash", "=", "")
      .compile();
  }

  /** When the key is full, edits and deletions are still stored before the 507 is thrown. */
  async push(keyHash: string, records: Records): Promise<void> {
    const changes = latestChanges(records);
    const allFitted = await this.db.transaction().execute(async (transaction) => {
      const key = await lockKey(transaction, keyHash);
      if (key.erased) throw new HttpError(403, ERASED);

      const held = await heldStamps(transaction, keyHash, changes);
      const added = changes.length - held.size;
      const fits = added === 0 || key.record_count + added <= this.recordsPerKey;
      const winners = changes.filter(
        ({ record: { id, updatedAt } }) =>
          (fits || held.has(id)) && beatsServerCopy(updatedAt, held.get(id)),
      );
      if (winners.length === 0) return fits;

      const firstStoredAt = Math.max(this.now(), Number(key.last_stored_at) + 1);
      await upsert(transaction, keyHash, winners, firstStoredAt);
      await transaction
        .updateTable("sync_keys")
        .set({
          last_stored_at: firstStoredAt + winners.length - 1,
          record_count: key.record_count + (fits ? added : 0),
        })
        .where("key_hash", "=", keyHash)
        .execute();
      return fits;
    });
    if (!allFitted) throw new HttpError(507, "full");
  }

  async pull(keyHash: string, since: string | null): Promise<PullReply> {
    const after = since === null ? 0 : Date.parse(since);
    const reply: PullReply = {
      groups: [],
      options: [],
      cursor: since ?? new Date(0).toISOString(),
      more: false,
    };
    const keyQuery = { ...this.keyQuery, parameters: [keyHash] };
    const [key] = (await this.db.executeQuery<KeyState>(keyQuery)).rows;
    if (key?.erased) throw new HttpError(403, ERASED);
    // Nearly every pull ends here, without touching the records.
    if (!key || Number(key.last_stored_at) <= after) return reply;

    const rows = await this.db
      .selectFrom("sync_records")
      .select(["kind", "stored_at", "body"])
      .where("key_hash", "=", keyHash)
      .where("stored_at", ">", after)
      .orderBy("stored_at")
      .limit(RECORDS_PER_PAGE + 1)
      .execute();
    const page = rows.slice(0, RECORDS_PER_PAGE);
    for (const { kind, body } of page) reply[kind].push(JSON.parse(body));
    const cursor = new Date(Number(page.at(-1)?.stored_at ?? after)).toISOString();
    return { ...reply, cursor, more: rows.length > page.length };
  }

  /** The key's row stays, or a linked device would upload everything again. */
  async erase(keyHash: string): Promise<void> {
    await this.db.transaction().execute(async (transaction) => {
      await lockKey(transaction, keyHash);
      await transaction.deleteFrom("sync_records").where("key_hash", "=", keyHash).execute();
      await transaction
        .updateTable("sync_keys")
        .set({ erased: 1, record_count: 0, last_stored_at: 0 })
        .where("key_hash", "=", keyHash)
        .execute();
    });
  }
}
