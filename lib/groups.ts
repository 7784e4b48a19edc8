import { LIMITS, MAX_OPTIONS } from "@/protocol/limits";
import type { DrawMode, Group, Option, SyncedRecord } from "@/protocol/records";
import { cutText } from "@/protocol/text";

export const DEFAULT_EMOJI = "🎯";
export const MAX_WHEEL_OPTIONS = 12;
const MIN_DRAW_OPTIONS = 2;
export const RESULTS_KEPT = 20;

export interface DrawResult {
  id: string;
  groupId: string;
  optionId: string;
  labelSnapshot: string;
  mode: DrawMode;
  drawnAt: string;
}

export interface GroupContents {
  group: Group;
  options: Option[];
}

export interface OpenGroup extends GroupContents {
  /** Newest first. */
  results: DrawResult[];
}

/** What a new group is made from. */
export interface GroupSeed extends Pick<Group, "name" | "emoji"> {
  labels: string[];
  templateKey?: string | null;
  preferredMode?: DrawMode;
}

/** Only the fields that change, so that another device's edits to the others survive. */
export type Edit<T extends SyncedRecord> = Pick<T, "id"> & Partial<Omit<T, "updatedAt">>;

export const isEnoughToDraw = (optionCount: number): boolean => optionCount >= MIN_DRAW_OPTIONS;

export const fitsWheel = (options: Option[]): boolean => options.length <= MAX_WHEEL_OPTIONS;

export function effectiveMode({ group, options }: GroupContents): DrawMode {
  return fitsWheel(options) ? group.preferredMode : "scroll";
}

export function groupToOpen(groups: Group[], lastGroupId: string | null): Group | undefined {
  return groups.find(({ id }) => id === lastGroupId) ?? groups[0];
}

export function resultOf(
  contents: GroupContents,
  winner: number,
  id: string,
  now: Date,
): DrawResult {
  const option = contents.options[winner];
  if (!option) throw new RangeError(`There is no option ${winner}.`);
  return {
    id,
    groupId: option.groupId,
    optionId: option.id,
    labelSnapshot: option.label,
    mode: effectiveMode(contents),
    drawnAt: now.toISOString(),
  };
}

/** Where the last winner stands, unless it has since been removed or reworded. */
export function lastWinnerIndex({ options, results: [last] }: OpenGroup): number | null {
  const index = options.findIndex(
    ({ id, label }) => id === last?.optionId && label === last.labelSnapshot,
  );
  return index < 0 ? null : index;
}

/** Those of `removed` that belong to this group, are still gone, and fit back in. */
export function restorable(removed: Option[], { group, options }: GroupContents): Option[] {
  return removed
    .filter(({ id, groupId }) => groupId === group.id && !options.some((live) => live.id === id))
    .slice(0, Math.max(0, MAX_OPTIONS - options.length));
}

export function seedForCopy({ group, options }: GroupContents, suffix: string): GroupSeed {
  return {
    name: cutText(group.name, LIMITS.groupName.max - suffix.length).trimEnd() + suffix,
    emoji: group.emoji,
    templateKey: group.templateKey,
    preferredMode: group.preferredMode,
    labels: options.map(({ label }) => label),
  };
}
