import { DatabaseSync } from "node:sqlite";

import { connect } from "./node-sqlite";

/** The phone's database file. Tests replace it to get a fresh install. */
export const disk = { file: new DatabaseSync(":memory:") };

export const openDatabaseAsync = jest.fn(async () => connect(disk.file));
