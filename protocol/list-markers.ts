export interface MarkedLine {
  /** Lines of one list share a style, such as "0." or "(0)". */
  style: string;
  /** Where the marker stands in its sequence, from 1. Bullets have no place. */
  place: number | null;
  text: string;
}

const CHECKBOX = String.raw`(?:\[[ xX✓✔]?\](?= |$)|[☐☑☒✅⬜✓✔]\uFE0F?)`;
// A dash or an asterisk also starts "-5 degrees" and "*NSYNC"; round bullets start nothing else.
const DOT = String.raw`(?:[•·・‣⁃◦○●▪■□◆►▶➤→\uF0A7\uF0B7]\uFE0F?|[-–—*](?= |$)|-(?=\p{L}{2}))`;
const BULLET = new RegExp(`^(?:${DOT}(?: ?${CHECKBOX})?|${CHECKBOX})`, "u");
const PLUS = /^\+(?= )/;

/** Each pattern captures the ordinal. A digit after "1." or "1:" makes a decimal or a time. */
const NUMBERINGS = [
  /^#?(\p{Nd}{1,3})(?:[.:．：](?!\p{Nd})\)?|[)）、]| ?[-–—](?= ))/u,
  /^[(（[【](\p{Nd}{1,3}|[a-z])[)）\]】]/iu,
  /^#(\d{1,3})(?= )/,
  /^([①-⑳❶-❿㉑-㉟㊱-㊿]|🔟|\d(?=\uFE0F?\u20E3))\uFE0F?\u20E3?/u,
  /^([a-z])[.)](?= )/i,
  /^([一二三四五六七八九十])、/,
];
const ALPHABETS = ["abcdefghijklmnopqrstuvwxyz", "一二三四五六七八九十", "❶❷❸❹❺❻❼❽❾❿"];

/** Unicode lays out every script's digits in a row from zero, so a digit's value is its offset. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(code - offset - 1))) offset++;
  return offset % 10;
}

/** A whole number in the digits of any script, or NaN. */
export const readDigits = (text: string): number =>
  /^\p{Nd}+$/u.test(text) ? Number(Array.from(text, digitValue).join("")) : NaN;

function placeOf(ordinal: string): number {
  if (ordinal === "🔟") return 10;
  const plain = ordinal.normalize("NFKC").toLowerCase();
  const alphabet = ALPHABETS.find((letters) => letters.includes(plain));
  return alphabet ? alphabet.indexOf(plain) + 1 : readDigits(plain);
}

/** What a tidy line would be if it began with a marker. Only `readMarkers` can tell if it does. */
export function possibleMarker(line: string): MarkedLine | null {
  const after = (marker: string): string => line.slice(marker.length).trim();
  const [bullet] = BULLET.exec(line) ?? PLUS.exec(line) ?? [];
  if (bullet) return { style: bullet === "+" ? "+" : "•", place: null, text: after(bullet) };

  for (const pattern of NUMBERINGS) {
    const [marker, ordinal] = pattern.exec(line) ?? [];
    if (!marker || !ordinal) continue;
    const shape = marker.replace(ordinal, /\p{L}/u.test(ordinal) ? "a" : "0");
    const style = shape.replace(/[\uFE0F\u20E3]/g, "");
    return { style, place: placeOf(ordinal), text: after(marker) };
  }
  return null;
}

/** A list from 1 may skip a number or start again under a heading; an excerpt must be unbroken. */
function countsUp(places: number[]): boolean {
  const steps = places.length - 1;
  const stepsOfOne = places.filter((place, index) => place - 1 === places[index - 1]).length;
  return steps > 0 && (stepsOfOne === steps || (places[0] === 1 && stepsOfOne * 2 >= steps));
}

function isList(items: MarkedLine[], lineCount: number): boolean {
  if (items.every(({ text }) => text === "")) return false;
  const places = items.flatMap(({ place }) => place ?? []);
  return places.length > 0 ? countsUp(places) : items.length >= Math.min(2, lineCount);
}

/**
 * For each tidy line, its marker and text, or null where it has no marker. A marker counts only
 * as part of a list in its style, which is why "1. FC Köln" among other clubs stays whole.
 */
export function readMarkers(lines: string[]): (MarkedLine | null)[] {
  const candidates = lines.map(possibleMarker);
  const marked = candidates.filter((candidate) => candidate !== null);
  const listStyles = Array.from(new Set(marked.map(({ style }) => style))).filter((style) =>
    isList(
      marked.filter((line) => line.style === style),
      lines.length,
    ),
  );
  return candidates.map((line) => (line && listStyles.includes(line.style) ? line : null));
}

/** Strips one marker from each label if all have one, and otherwise none. */
export function withoutMarkers(labels: string[]): string[] {
  const texts = readMarkers(labels).flatMap((line) => line?.text ?? []);
  return texts.length === labels.length ? texts : labels;
}

export const splitLines = (text: string): string[] => text.split(/\r\n|[\n\v\f\r\x85\u2028\u2029]/);
