import * as v from "valibot";

export const SPIN_SECONDS = [2, 4, 6] as const;

/** Each field falls back on its own, so one bad value never resets the others. */
const settingsSchema = v.object({
  lastGroupId: v.fallback(v.nullable(v.string()), null),
  soundOn: v.fallback(v.boolean(), true),
  hapticsOn: v.fallback(v.boolean(), true),
  syncOn: v.fallback(v.boolean(), false),
  spinSeconds: v.fallback(v.picklist(SPIN_SECONDS), 4),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {});

export function parseSettings(stored: string | null): Settings {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), settingsSchema), stored);
  return parsed.success ? parsed.output : DEFAULT_SETTINGS;
}
