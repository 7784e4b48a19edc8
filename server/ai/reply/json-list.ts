import { Allow, parse } from "partial-json";

import { isUsableList } from "@/protocol/suggestions";

/** An object or a list of strings starts anywhere. Bare numbers, as in "[2]", must start a line. */
const JSON_START = /\{\s*"|\[\s*["'{]|\[\s*\](?=\s*(?:[}`]|$(?![^])))|^ *\[\s*-?[\d.]+\s*,/gm;
/** Each try reads to the end of the reply, so their number is capped. */
const MAX_TRIES = 8;
const MAX_DEPTH = 4;

const EITHER_STRING = /"(?:[^"\\]|\\.)*"|'((?:[^'\\]|\\.)*)'/g;
const LABEL_KEYS = ["label", "name", "title", "option", "text", "suggestion", "item", "value"];
const SIDE_KEY = /^(id|emoji|icon|desc.*|reason.*|why|note|category|type)$/i;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

function labelsOf(item: unknown): string[] {
  if (typeof item === "string" || typeof item === "number") return [String(item)];
  if (!isRecord(item)) return [];
  const fields = Object.entries(item).filter(([, value]) => typeof value === "string");
  const named = LABEL_KEYS.flatMap((key) => fields.filter(([name]) => name.toLowerCase() === key));
  const [, label] = named[0] ?? fields.find(([name]) => !SIDE_KEY.test(name)) ?? [];
  return labelsOf(label);
}

/** The list under "options", or else the longest one, or the values of numbered keys. */
function listIn(value: unknown, depth = 0): string[] | null {
  if (Array.isArray(value)) return value.flat().flatMap(labelsOf);
  if (!isRecord(value) || depth > MAX_DEPTH) return null;
  if (Array.isArray(value.options)) return listIn(value.options);
  const keys = Object.keys(value);
  if (keys.length > 1 && keys.every((key) => /\d$/.test(key))) {
    return listIn(Object.values(value));
  }
  const lists = Object.values(value).map((inner) => listIn(inner, depth + 1));
  return lists.filter((list) => list !== null).sort((a, b) => b.length - a.length)[0] ?? null;
}

/** Models that know Python write its lists too. */
function withDoubleQuotes(source: string): string {
  if (!/^\[\s*'/.test(source)) return source;
  return source.replace(EITHER_STRING, (whole, inner?: string) =>
    inner === undefined ? whole : JSON.stringify(inner.replace(/\\(.)/g, "$1")),
  );
}

/**
 * The finished items of the first JSON list in `text`, even if the JSON was cut off.
 * Null when there is no JSON at all, and the text may be a list of another kind.
 */
export function readJsonList(text: string): string[] | null {
  let shortList: string[] | null = null;
  for (const { index } of Array.from(text.matchAll(JSON_START)).slice(0, MAX_TRIES)) {
    // With these two flags the parser returns what it has instead of throwing.
    const list = listIn(parse(withDoubleQuotes(text.slice(index)), Allow.ARR | Allow.OBJ)) ?? [];
    if (isUsableList(list)) return list;
    shortList ??= list;
  }
  return shortList;
}
