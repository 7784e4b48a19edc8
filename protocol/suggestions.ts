import * as v from "valibot";

import { LIMITS, type Range } from "./limits";
import { withoutMarkers } from "./list-markers";
import { cutText, duplicateKey, lengthProblem, tidyText } from "./text";

export const SUGGESTIONS_PATH = "/ai/options";
export const SUGGESTIONS_TIMEOUT_MS = 20_000;
/** Set on a reply that came from the stand-in's fixed lists and not from a model. */
export const SAMPLES_HEADER = "x-sample-options";

/** The screen offers these, and the stand-in has a list for each. */
export const EXAMPLE_TOPICS = [
  "board games",
  "dinner ideas",
  "movie night",
  "weekend plans",
] as const;
export type ExampleTopic = (typeof EXAMPLE_TOPICS)[number];

/** The refusals that the app tells apart. */
export const NO_MODEL = "no_model";
export const NO_SAMPLE = "no_sample";

const textWithin = (range: Range): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.transform(tidyText),
    v.check((text) => lengthProblem(text, range) === null),
  );

/** The rules of both the form and the route. */
export const suggestionRequestSchema = v.object({
  topic: textWithin(LIMITS.topic),
  hints: v.optional(textWithin(LIMITS.hints), ""),
  count: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(LIMITS.suggestions.min),
    v.maxValue(LIMITS.suggestions.max),
  ),
  locale: v.optional(v.pipe(v.string(), v.regex(/^[a-z]{2,8}([-_][a-z\d]{1,8}){0,9}$/i)), "en"),
});
export type SuggestionRequest = v.InferOutput<typeof suggestionRequestSchema>;

export function distinctLabels(labels: string[]): string[] {
  const firstByKey = new Map<string, string>();
  for (const label of labels) {
    const key = duplicateKey(label);
    if (!firstByKey.has(key)) firstByKey.set(key, label);
  }
  return Array.from(firstByKey.values());
}

/**
 * At most `count` distinct labels, without numbering and short enough for a wheel. The backend
 * and the app both clean, so this runs until nothing changes and a second pass is harmless.
 */
export function cleanLabels(items: string[], count = Infinity): string[] {
  const shortened = withoutMarkers(items.map(tidyText).filter(Boolean)).map((label) =>
    tidyText(cutText(label, LIMITS.label.max)),
  );
  const labels = distinctLabels(shortened.filter(Boolean)).slice(0, count);
  const isSettled = items.every((item, index) => item === labels[index]);
  return isSettled ? labels : cleanLabels(labels, count);
}

export const isUsableList = (labels: string[]): boolean => labels.length >= LIMITS.suggestions.min;
