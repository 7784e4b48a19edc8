import { LIMITS, MAX_OPTIONS } from "@/protocol/limits";
import { possibleMarker, readMarkers, splitLines } from "@/protocol/list-markers";
import { cutText, tidyText } from "@/protocol/text";

export type PastedList =
  | { kind: "empty" }
  | { kind: "tooLarge" }
  | {
      kind: "list";
      labels: string[];
      /** Labels that were kept but shortened. */
      cutCount: number;
      /** Lines for which there was no room. */
      overflowCount: number;
      /** The text was one line with commas, which may have been meant as several options. */
      isCommaLine: boolean;
    };

const MAX_BYTES = 1024 * 1024;
/** Lines past these can only overflow, so they are counted but not read. */
const LINES_READ = 2 * MAX_OPTIONS;
/** More than any label can hold. Normalising an endless run of accents takes quadratic time. */
const UNITS_READ_PER_LINE = 1024;

/** Spreadsheets put quotes around a cell that holds a line break, and double the quotes in it. */
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|""){1,500})"(?=\t|$)/gm;

function unquoteCells(text: string): string {
  return text.replace(QUOTED_CELL, (whole, before: string, cell: string) =>
    /\n|""/.test(cell) ? before + cell.replace(/""/g, '"').replace(/\s+/g, " ") : whole,
  );
}

const tidyLine = (line: string): string => tidyText(line.trim().slice(0, UNITS_READ_PER_LINE));

/** One entry a line, or one a cell when the text is a single spreadsheet row. */
function entriesOf(text: string): string[] {
  const rows = splitLines(unquoteCells(text));
  const lines = rows.map(tidyLine).filter(Boolean);
  if (lines.length !== 1) return lines;
  const cells = rows.join("").split("\t").map(tidyLine).filter(Boolean);
  const isMarkerThenTab = cells.length === 2 && possibleMarker(cells[0] ?? "")?.text === "";
  return isMarkerThenTab ? lines : cells;
}

/** Unmarked lines stay, but for a title: the only one, above a list that lacks no first item. */
function withoutMarkup(lines: string[]): string[] {
  const markers = readMarkers(lines);
  const unmarkedCount = markers.filter((marker) => !marker).length;
  if (unmarkedCount * 2 > lines.length) return lines;

  const [first, second] = markers;
  const looksLikeTitle = unmarkedCount === 1 || /^#+ |[:：]$/.test(lines[0] ?? "");
  const hasTitle = !first && second && second.place !== 2 && looksLikeTitle;
  return lines
    .map((line, index) => tidyText(markers[index]?.text ?? line))
    .slice(hasTitle ? 1 : 0)
    .filter(Boolean);
}

/** Turns copied text into at most `room` labels, and accounts for whatever did not fit. */
export function parsePastedList(text: string, room: number): PastedList {
  if (text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES) {
    return { kind: "tooLarge" };
  }
  const entries = entriesOf(text);
  const lines = withoutMarkup(entries.slice(0, LINES_READ)).concat(entries.slice(LINES_READ));
  if (lines.length === 0) return { kind: "empty" };

  const kept = lines.slice(0, Math.max(0, room));
  // A line that is one oversized grapheme has no start that fits, and a label is never blank.
  const labels = kept.map((line) => tidyText(cutText(line, LIMITS.label.max)) || "…");
  return {
    kind: "list",
    labels,
    cutCount: labels.filter((label, index) => label !== kept[index]).length,
    overflowCount: lines.length - kept.length,
    isCommaLine: lines.length === 1 && /[,，、،]/.test(lines[0] ?? ""),
  };
}
