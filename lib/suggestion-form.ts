import * as v from "valibot";

import { LIMITS } from "@/protocol/limits";
import { readDigits } from "@/protocol/list-markers";
import { type SuggestionRequest, suggestionRequestSchema } from "@/protocol/suggestions";

/** The fields as typed. */
export type SuggestionForm = Record<"topic" | "hints" | "count", string>;
export type FormField = keyof SuggestionForm;

/** A request, less the locale that the device adds. */
export type Wish = Omit<SuggestionRequest, "locale">;

export const DEFAULT_COUNT = 8;

const wishSchema = v.omit(suggestionRequestSchema, ["locale"]);

/** Checks the form by the backend's own rules. */
export function readForm(form: SuggestionForm): { wish: Wish | null; faults: FormField[] } {
  const parsed = v.safeParse(wishSchema, { ...form, count: readDigits(form.count.trim()) });
  if (parsed.success) return { wish: parsed.output, faults: [] };
  return { wish: null, faults: parsed.issues.map((issue) => v.getDotPath(issue) as FormField) };
}

export const isSameWish = (a: Wish, b: Wish): boolean =>
  a.topic === b.topic && a.hints === b.hints && a.count === b.count;

/** Always lands in range, whatever was typed. */
export function stepCount(typed: string, step: number): string {
  const { min, max } = LIMITS.suggestions;
  const count = readDigits(typed.trim());
  return String(Number.isNaN(count) ? DEFAULT_COUNT : Math.min(max, Math.max(min, count + step)));
}
