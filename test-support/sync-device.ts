import { prepareDatabase } from "@/db/database";
import { replicaOf } from "@/db/sync-replica";
import { groupsTable, optionsTable } from "@/db/tables";
import { SyncSession } from "@/lib/sync/session";
import type { Group, Option } from "@/protocol/records";
import type { Cloud } from "@/protocol/sync";

import { connect } from "./node-sqlite";
import { batchOf } from "./sync-records";

/** A device's real database and real sync, without its screens. */
export async function createDevice(cloud: Cloud) {
  const connection = connect();
  const database = await prepareDatabase(connection);
  let running = new AbortController();
  let session: SyncSession;

  const device = {
    connection,
    database,
    sync: () => session.sync(),
    /** Also what linking does: the old session ends and a new one starts from nothing. */
    relaunch(nextCloud = cloud) {
      running.abort();
      running = new AbortController();
      session = new SyncSession(replicaOf(database), nextCloud, running.signal);
    },
    save: (...records: (Group | Option)[]) =>
      database.write(async (sql) => {
        const { groups, options } = batchOf(...records);
        await groupsTable.put(sql, groups);
        await optionsTable.put(sql, options);
      }),
    records: () =>
      database.read(async (sql) => [
        ...(await groupsTable.select(sql)),
        ...(await optionsTable.select(sql)),
      ]),
  };
  device.relaunch();
  return device;
}
