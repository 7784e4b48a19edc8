import { LIMITS, MAX_OPTIONS } from "@/protocol/limits";
import type { Group, Option } from "@/protocol/records";
import { lengthProblem, type LengthProblem, tidyText } from "@/protocol/text";

import { DEFAULT_EMOJI, type Edit, type GroupContents, type GroupSeed } from "./groups";
import { placeInOrder } from "./ordering";

/** A group while it is being edited. Typing replaces `labels` only, so the list does not render. */
export interface Draft {
  /** As it was when the editor opened; null for a new group. */
  original: GroupContents | null;
  name: string;
  emoji: string;
  rowIds: string[];
  /** A row that was never typed in has no entry. */
  labels: Record<string, string>;
}

export interface DraftChanges {
  group: Edit<Group>;
  added: Pick<Option, "id" | "label" | "sortIndex">[];
  edited: Edit<Option>[];
}

export function draftOf(original: GroupContents | null): Draft {
  const options = original?.options ?? [];
  return {
    original,
    name: original?.group.name ?? "",
    emoji: original?.group.emoji ?? DEFAULT_EMOJI,
    rowIds: options.map(({ id }) => id),
    labels: Object.fromEntries(options.map(({ id, label }) => [id, label])),
  };
}

/** The rows that a save would keep, as they would be stored. */
export function typedRows({ rowIds, labels }: Draft): Pick<Option, "id" | "label">[] {
  return rowIds.flatMap((id) => {
    const label = labels[id];
    return label === undefined ? [] : [{ id, label: tidyText(label) }];
  });
}

export const roomIn = (draft: Draft): number => Math.max(0, MAX_OPTIONS - typedRows(draft).length);

/** Appends as many rows as fit. Rows that were never typed in make way for them. */
export function withRows(draft: Draft, rows: Pick<Option, "id" | "label">[]): Draft {
  const added = rows.slice(0, roomIn(draft));
  return {
    ...draft,
    rowIds: [...typedRows(draft), ...added].map(({ id }) => id),
    labels: { ...draft.labels, ...Object.fromEntries(added.map(({ id, label }) => [id, label])) },
  };
}

export const nameProblem = (name: string): LengthProblem | null =>
  lengthProblem(tidyText(name), LIMITS.groupName);

export const labelProblem = (label: string | undefined): LengthProblem | null =>
  label === undefined ? null : lengthProblem(tidyText(label), LIMITS.label);

export const NAME_FIELD = "name";

/** The name, or a row's id. */
export function firstFieldAtFault({ name, rowIds, labels }: Draft): string | undefined {
  return nameProblem(name) ? NAME_FIELD : rowIds.find((id) => labelProblem(labels[id]));
}

export function hasUnsavedChanges(draft: Draft): boolean {
  const contentOf = (each: Draft): string =>
    JSON.stringify([tidyText(each.name), each.emoji, typedRows(each)]);
  return contentOf(draft) !== contentOf(draftOf(draft.original));
}

export function seedOf(draft: Draft): GroupSeed {
  return {
    name: tidyText(draft.name),
    emoji: draft.emoji,
    labels: typedRows(draft).map(({ label }) => label),
  };
}

export const changesAnything = (edit: { id: string }): boolean => Object.keys(edit).length > 1;

export function changesOf(draft: Draft, { group, options }: GroupContents): DraftChanges {
  const { name, emoji } = seedOf(draft);
  const before = new Map(options.map((option) => [option.id, option]));
  const rows = placeInOrder(
    typedRows(draft).map((row) => ({ ...row, sortIndex: before.get(row.id)?.sortIndex })),
  );
  const after = new Map(rows.map((row) => [row.id, row]));

  const edits = options.map(({ id, label, sortIndex }): Edit<Option> => {
    const row = after.get(id);
    if (!row) return { id, deleted: true };
    return {
      id,
      // Rewording is the later edit, so it brings back a row that another device deleted.
      ...(row.label !== label && { label: row.label, deleted: false }),
      ...(row.sortIndex !== sortIndex && { sortIndex: row.sortIndex }),
    };
  });

  return {
    group: {
      id: group.id,
      ...(name !== group.name && { name }),
      ...(emoji !== group.emoji && { emoji }),
    },
    added: rows.filter(({ id }) => !before.has(id)),
    edited: edits.filter(changesAnything),
  };
}
