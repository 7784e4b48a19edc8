import { create } from "zustand";

import { deviceDatabase } from "@/db/device-database";
import { editOptions } from "@/db/groups";
import { insertResult } from "@/db/results";
import { type DrawResult, type GroupContents, resultOf, RESULTS_KEPT } from "@/lib/groups";
import { commonText } from "@/locales/en/common";
import type { Option } from "@/protocol/records";
import { withRetryNotice } from "@/services/notice.service";
import { newId } from "@/services/random.service";

import { commit, refreshOrNotify, useGroupsStore } from "./groups.store";
import { setPhase } from "./phase.store";

/** Options removed from the result card since launch, which can still be put back. */
export const useRemovedStore = create<{ removed: Option[] }>(() => ({ removed: [] }));

let unrevealed: DrawResult | null = null;

/** The result is stored before the spin, so quitting cannot undo a draw that is going badly. */
export function beginDraw(contents: GroupContents, winner: number): DrawResult {
  const result = resultOf(contents, winner, newId(), new Date());
  unrevealed = result;
  setPhase("spinning");
  void withRetryNotice(commonText.writeFailed, () =>
    deviceDatabase().write((sql) => insertResult(sql, result)),
  );
  return result;
}

/** Ends the draw in progress. Returns false if there is none, or it is not the one named. */
export function revealResult(result = unrevealed): boolean {
  if (!result || result !== unrevealed) return false;
  unrevealed = null;
  useGroupsStore.setState(({ current }) => ({
    current: current && {
      ...current,
      results: [result, ...current.results].slice(0, RESULTS_KEPT),
    },
  }));
  setPhase("still");
  return true;
}

export async function removeOption(option: Option): Promise<boolean> {
  setPhase("preparing");
  const isRemoved = await commit(
    (sql) => editOptions(sql, [{ id: option.id, deleted: true }]),
    () => {
      useRemovedStore.setState(({ removed }) => ({ removed: [...removed, option] }));
      return refreshOrNotify();
    },
  );
  setPhase("still");
  return isRemoved;
}

export function putBack(options: Option[]): Promise<boolean> {
  // The label goes back too, since a tombstone that has been through sync has no text.
  const edits = options.map(({ id, label }) => ({ id, label, deleted: false }));
  return commit(
    (sql) => editOptions(sql, edits),
    () => {
      useRemovedStore.setState(({ removed }) => ({
        removed: removed.filter((option) => !options.includes(option)),
      }));
      return refreshOrNotify();
    },
  );
}
