import { randomBytes, randomUUID } from "node:crypto";

import type { Group, Option, Records } from "@/protocol/records";
import type { Cloud } from "@/protocol/sync";

export const newKey = (): string => randomBytes(16).toString("hex");

/** A stamp so many seconds into 2026. */
export const at = (seconds: number): string =>
  new Date(Date.UTC(2026, 0, 1, 0, 0, seconds)).toISOString();

export const aGroup = (fields: Partial<Group> = {}): Group => ({
  id: randomUUID(),
  name: "Lunch",
  emoji: "🍜",
  preferredMode: "wheel",
  templateKey: null,
  sortIndex: 0,
  createdAt: at(0),
  updatedAt: at(0),
  deleted: false,
  ...fields,
});

export const anOption = (fields: Partial<Option> = {}): Option => ({
  id: randomUUID(),
  groupId: "00000000-0000-4000-8000-000000000000",
  label: "Ramen",
  sortIndex: 0,
  updatedAt: at(0),
  deleted: false,
  ...fields,
});

export const manyOptions = (count: number, fields: Partial<Option> = {}): Option[] =>
  Array.from({ length: count }, (_, index) =>
    anOption({ label: `Option ${index}`, sortIndex: index, ...fields }),
  );

export const batchOf = (...records: (Group | Option)[]): Records => ({
  groups: records.filter((record) => "emoji" in record),
  options: records.filter((record) => "groupId" in record),
});

/** Follows the cursor to the end. */
export async function pullAll(
  cloud: Cloud,
  since: string | null = null,
): Promise<{ records: (Group | Option)[]; cursor: string }> {
  const { groups, options, cursor, more } = await cloud.pull(since);
  const rest = more ? await pullAll(cloud, cursor) : { records: [], cursor };
  return { records: [...groups, ...options, ...rest.records], cursor: rest.cursor };
}
