export interface Range {
  min: number;
  max: number;
}

/** Text lengths count graphemes. */
export const LIMITS = {
  groupName: { min: 1, max: 40 },
  label: { min: 1, max: 60 },
  emoji: { min: 1, max: 1 },
  topic: { min: 2, max: 80 },
  hints: { min: 0, max: 120 },
  suggestions: { min: 2, max: 50 },
} as const satisfies Record<string, Range>;

export const MAX_OPTIONS = 100;
