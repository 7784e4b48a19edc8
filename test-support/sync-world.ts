import Sqlite from "better-sqlite3";
import { SqliteDialect } from "kysely";

import { groupsTable, optionsTable } from "@/db/tables";
import { screenRecords } from "@/protocol/record-schema";
import { editStamp } from "@/protocol/records";
import { openDatabase } from "@/server/sync/database";
import { SyncStore } from "@/server/sync/store";

import { createDevice } from "./sync-device";
import { aGroup, anOption } from "./sync-records";

const SERVER_TABLES = ["sync_keys", "sync_records"];

/** Everything here is promises, so one turn of the event loop runs it until it waits on a call. */
const settle = () => new Promise(setImmediate);
const pickFrom = (list, pick) => list[pick % list.length];
export const textOf = (record) => record.name ?? record.label;

/**
 * Devices and a server, all real code on real SQL, with the network and clocks in the test's hands.
 * A call stays in flight until steps carry it to the server and back, or lose it.
 */
export async function createWorld(clockSkews) {
  let now = Date.UTC(2026, 0, 1);
  const file = new Sqlite(":memory:");
  const db = await openDatabase(new SqliteDialect({ database: file }));
  const store = new SyncStore(db, Infinity, () => now);
  const inFlight = new Set();
  const offline = new Set();
  const edits = [];
  let wasRestored = false;

  const send = (index, answer) =>
    new Promise((resolve, reject) => {
      const fail = () => reject(new TypeError("Network request failed"));
      if (offline.has(index)) fail();
      else inFlight.add({ answer, resolve, fail });
    });
  const cloudFor = (index) => ({
    pull: (since) => send(index, () => store.pull("key", since)),
    push: (records) =>
      send(index, async () => {
        const { valid, rejected } = screenRecords(records);
        await store.push("key", valid);
        return { rejected };
      }),
  });
  const devices = await Promise.all(clockSkews.map((_, index) => createDevice(cloudFor(index))));

  async function carry(call) {
    if (call.reply) {
      inFlight.delete(call);
      call.resolve(call.reply);
    } else {
      call.reply = await call.answer();
    }
    await settle();
  }

  /** Every edit has a text of its own, so that the survivor can be told from its rivals. */
  const write = ({ device, pick }, change) =>
    devices[device].database.write(async (sql) => {
      const [table, fresh, field] =
        pick % 3 === 0 ? [groupsTable, aGroup, "name"] : [optionsTable, anOption, "label"];
      const previous = change && pickFrom(await table.select(sql), pick);
      const id = `00000000-0000-4000-8000-${String(edits.length).padStart(12, "0")}`;
      const record = {
        ...fresh({ id }),
        ...(previous && { id: previous.id, ...change }),
        [field]: `Edit ${edits.length}`,
        updatedAt: editStamp(now + clockSkews[device], previous?.updatedAt),
      };
      await table.put(sql, [record]);
      edits.push({ record, previous });
    });

  const withCall = (action) => (step) =>
    inFlight.size > 0 && action(pickFrom([...inFlight], step.pick));
  const forEachTable = (sql) => file.exec(SERVER_TABLES.map(sql).join(";"));

  const steps = {
    create: (step) => write(step, null),
    edit: (step) => write(step, { deleted: false }),
    delete: (step) => write(step, { deleted: true }),
    startCycle: ({ device }) => void devices[device].sync(),
    carryCall: withCall(carry),
    loseCall: withCall((call) => inFlight.delete(call) && call.fail()),
    // The device gives up, and the request may still reach the server later.
    timeOut: withCall((call) => call.fail()),
    async calmNetwork() {
      await settle();
      while (inFlight.size > 0) await carry([...inFlight][0]);
    },
    toggleNetwork: ({ device }) => offline.delete(device) || offline.add(device),
    relaunch: ({ device }) => devices[device].relaunch(),
    wait: ({ pick }) => (now += pickFrom([1, 2, 1000, 3_600_000], pick)),
    backUp: () =>
      forEachTable(
        (it) => `DROP TABLE IF EXISTS old_${it}; CREATE TABLE old_${it} AS SELECT * FROM ${it}`,
      ),
    restore() {
      forEachTable((it) => `DELETE FROM ${it}; INSERT INTO ${it} SELECT * FROM old_${it}`);
      wasRestored = true;
    },
  };
  steps.backUp();

  return {
    edits,
    take: (step) => steps[step.action](step),
    /** Lets the devices take turns on a sound network, and returns what each then holds. */
    async finish() {
      offline.clear();
      await steps.calmNetwork();
      if (wasRestored) for (const device of devices) device.relaunch();
      // One round to send and one to receive. A restore can bring back what was deleted: one more.
      const rounds = wasRestored ? 3 : 2;
      for (const device of Array(rounds).fill(devices).flat()) {
        await Promise.all([device.sync(), steps.calmNetwork()]);
      }
      const held = await Promise.all(devices.map((device) => device.records()));
      for (const { connection } of devices) connection.native.close();
      await db.destroy();
      return held;
    },
  };
}
