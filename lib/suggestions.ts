import { suggestionsText } from "@/locales/en/suggestions";
import { LIMITS } from "@/protocol/limits";
import { cutText, duplicateKey, tidyText } from "@/protocol/text";

import { type Draft, roomIn, typedRows } from "./draft";
import type { Wish } from "./suggestion-form";

export interface SuggestionList {
  wish: Wish;
  labels: string[];
  isSample: boolean;
}

export type SuggestionFailure = keyof typeof suggestionsText.failures;

export interface Addition {
  labels: string[];
  duplicateCount: number;
  overflowCount: number;
}

/** Those of `labels` that the draft already holds, saved or not. */
export function alreadyIn(draft: Draft, labels: string[]): string[] {
  const keys = new Set(typedRows(draft).map(({ label }) => duplicateKey(label)));
  return labels.filter((label) => keys.has(duplicateKey(label)));
}

export function planAddition(draft: Draft, selected: string[]): Addition {
  const duplicates = alreadyIn(draft, selected);
  const fresh = selected.filter((label) => !duplicates.includes(label));
  const labels = fresh.slice(0, roomIn(draft));
  return { labels, duplicateCount: duplicates.length, overflowCount: fresh.length - labels.length };
}

export function describeAddition({ labels, duplicateCount, overflowCount }: Addition): string {
  return [
    suggestionsText.added(labels.length),
    duplicateCount > 0 && suggestionsText.duplicates(duplicateCount),
    overflowCount > 0 && suggestionsText.overflow(overflowCount),
  ]
    .filter(Boolean)
    .join(" ");
}

export const nameAfter = (topic: string): string =>
  tidyText(cutText(tidyText(topic), LIMITS.groupName.max));
