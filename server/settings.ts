import * as v from "valibot";

export type Variables = Record<string, string | undefined>;

export class SettingsError extends Error {}

export const wholeNumber = (
  fallback: number,
  min = 1,
  max = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<string | undefined, number> =>
  v.pipe(
    v.optional(v.string(), String(fallback)),
    v.digits("must be a whole number"),
    v.transform(Number),
    v.minValue(min, `must be at least ${min}`),
    v.maxValue(max, `must be at most ${max}`),
  );

/** Reads environment variables through a schema. A blank variable counts as unset. */
export function readSettings<T>(schema: v.GenericSchema<unknown, T>, variables: Variables): T {
  const filled = Object.entries(variables).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const parsed = v.safeParse(schema, Object.fromEntries(filled), { abortPipeEarly: true });
  if (parsed.success) return parsed.output;
  const problems = parsed.issues.map((issue) => `${v.getDotPath(issue) ?? ""} ${issue.message}`);
  throw new SettingsError(problems.join("\n").trim());
}
