import { create } from "zustand";

import type { Sql } from "@/db/database";
import { deviceDatabase } from "@/db/device-database";
import {
  editGroups,
  insertGroup,
  liveGroups,
  liveOptions,
  shiftGroup,
  tombstoneGroup,
} from "@/db/groups";
import { resultsOf } from "@/db/results";
import { type GroupSeed, groupToOpen, type OpenGroup, seedForCopy } from "@/lib/groups";
import { commonText } from "@/locales/en/common";
import { groupsText } from "@/locales/en/groups";
import type { DrawMode, Group } from "@/protocol/records";
import { withRetryNotice } from "@/services/notice.service";
import { newId } from "@/services/random.service";

import { spinToEnd, usePhaseStore } from "./phase.store";
import { changeSettings, useSettingsStore } from "./settings.store";

interface GroupsState {
  groups: Group[];
  /** Only this group's options are in memory, so launch time does not grow with the others. */
  current: OpenGroup | null;
  /** Rises with every write that sync should carry. */
  localEdits: number;
}

export const useGroupsStore = create<GroupsState>(() => ({
  groups: [],
  current: null,
  localEdits: 0,
}));

async function readGroups(sql: Sql): Promise<Omit<GroupsState, "localEdits">> {
  const groups = await liveGroups(sql);
  const group = groupToOpen(groups, useSettingsStore.getState().lastGroupId);
  if (!group) return { groups, current: null };
  const [options, results] = await Promise.all([
    liveOptions(sql, group.id),
    resultsOf(sql, group.id),
  ]);
  return { groups, current: { group, options, results } };
}

/** Shows what the database holds now. Nothing changes under a spin: it waits for the stop. */
export async function refreshGroups(): Promise<void> {
  await spinToEnd();
  const phaseBefore = usePhaseStore.getState();
  const state = await deviceDatabase().read(readGroups);
  if (usePhaseStore.getState() !== phaseBefore) return refreshGroups();

  useGroupsStore.setState(state);
  // A group opened by default is remembered too, or reordering would change which one is open.
  const openId = state.current?.group.id ?? null;
  const { lastGroupId } = useSettingsStore.getState();
  if (lastGroupId !== openId && !state.groups.some(({ id }) => id === lastGroupId)) {
    changeSettings({ lastGroupId: openId });
  }
}

export const refreshOrNotify = (): Promise<boolean> =>
  withRetryNotice(commonText.readFailed, refreshGroups);

/** Runs `task` as one transaction, and lets sync know. */
export async function writeEdit<T>(task: (sql: Sql) => Promise<T>): Promise<T> {
  const outcome = await deviceDatabase().write(task);
  useGroupsStore.setState(({ localEdits }) => ({ localEdits: localEdits + 1 }));
  return outcome;
}

/** Writes an edit, then runs `then` or else refreshes. A failure changes nothing, and offers a retry. */
export function commit<T>(
  task: (sql: Sql) => Promise<T>,
  then?: (outcome: T) => unknown,
): Promise<boolean> {
  return withRetryNotice(commonText.writeFailed, async () => {
    const outcome = await writeEdit(task);
    await (then ? then(outcome) : refreshOrNotify());
  });
}

export function selectGroup(id: string): Promise<boolean> {
  changeSettings({ lastGroupId: id });
  return refreshOrNotify();
}

/** Stores a new group and selects it. `then` also runs when a failed write is retried later. */
export function createGroup(seed: GroupSeed, then: () => void): Promise<boolean> {
  return commit(
    (sql) => insertGroup(sql, seed, newId),
    async (id) => (await selectGroup(id)) && then(),
  );
}

export function duplicateGroup(group: Group): Promise<boolean> {
  return commit(async (sql) => {
    const options = await liveOptions(sql, group.id);
    return insertGroup(sql, seedForCopy({ group, options }, groupsText.copySuffix), newId);
  }, selectGroup);
}

export const moveGroup = (id: string, places: number): Promise<boolean> =>
  commit((sql) => shiftGroup(sql, id, places));

export const deleteGroup = (id: string): Promise<boolean> =>
  commit((sql) => tombstoneGroup(sql, id));

export const preferMode = (id: string, preferredMode: DrawMode): Promise<boolean> =>
  commit((sql) => editGroups(sql, [{ id, preferredMode }]));
