import { LIMITS } from "@/protocol/limits";
import { possibleMarker, readMarkers, splitLines } from "@/protocol/list-markers";
import { isUsableList } from "@/protocol/suggestions";
import { lengthProblem, tidyText } from "@/protocol/text";

import { withoutDecoration } from "./decoration";
import { isSentence, mostly } from "./prose";

const FENCED = /```\w*\s*?\n([^]*?)(?:```|$)/;
const RULE = /^([-*_=] ?){3,}$/;
const TABLE_RULE = /^\|[-:| ]+\|$/;
const HEADING = /^#+ |[:：]\**$/;
/** A refusal can go on to list advice, which its shape alone would not give away. */
const REFUSAL =
  /^As an AI\b|^.{0,60}\bI(?:['’]m| am)? (?:can['’]?t|cannot|won['’]t|unable to|not able to) (?:help|assist|provide|suggest|generate|create|comply|fulfil|do that)/i;

const indentOf = (line: string): number => line.search(/\S/);

/** Shows the marker of "### 1. Dune", "**1. Dune**" and "Option 1: Dune". */
const exposeMarker = (line: string): string =>
  line.replace(/^(#+ )?(Option (?=\d+:))?/, "").replace(/^\*\*(\p{Nd}+[.)] )/u, "$1**");

/** The outermost marked list. What surrounds it is chatter, and what nests in it is detail. */
function markedItems(rawLines: string[]): string[] {
  const markers = readMarkers(rawLines.map((line) => exposeMarker(tidyText(line))));
  const marked = rawLines.flatMap((line, index) => {
    const marker = markers[index];
    return marker ? [{ ...marker, indent: indentOf(line) }] : [];
  });
  const [first] = marked;
  if (!first) return [];
  return marked
    .filter(({ style, indent }) => style === first.style && indent <= first.indent + 1)
    .map(({ text }) => text);
}

/** The first cell of each row that is not the row's number. */
function tableItems(lines: string[]): string[] {
  const ruleAt = lines.findIndex((line) => TABLE_RULE.test(line));
  if (ruleAt < 0) return [];
  const rows = lines.slice(ruleAt + 1).filter((line) => line.startsWith("|"));
  return rows.flatMap((row) => row.split("|").find((cell) => /[^\d. ]/.test(cell)) ?? []);
}

function withoutChatter(lines: string[]): string[] {
  const paragraphs = lines
    .join("\n")
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.split("\n").filter((line) => line && !HEADING.test(line)));
  const runs = paragraphs.filter((paragraph) => paragraph.length > 1);
  // Lines that all stand apart are labels only if they do not read as prose.
  if (runs.length === 0) return paragraphs.flat().filter((line) => !/[.!?。！？؟।]$/.test(line));

  const labelRuns = runs.filter((run) => !run.every((line) => /[.!。！]$/.test(line)));
  const items = (labelRuns.length > 0 ? labelRuns : runs).flat();
  if (!mostly(items, isSentence)) {
    const isInner = (index: number): boolean => index > 0 && index < items.length - 1;
    return items.filter((line, index) => isInner(index) || !isSentence(line));
  }
  // A run of sentences may be a list of dares, but then they are several, and short.
  const isShort = (label: string): boolean => lengthProblem(label, LIMITS.label) === null;
  return items.length > 2 && withoutDecoration(items).every(isShort) ? items : [];
}

/** Unmarked lines, or one line of commas. */
function plainItems(lines: string[]): string[] {
  const items = withoutChatter(lines);
  const parts =
    items.length === 1 ? (items[0]?.replace(/^.*[:：]/, "").split(/[,，、،]/) ?? []) : [];
  return parts.length > 2 ? parts : items.map((item) => item.replace(/,$/, ""));
}

function itemsIn(text: string): string[] {
  const rawLines = splitLines(text).filter((line) => !RULE.test(line));
  const lines = rawLines.map(tidyText);
  const opening = lines.filter(Boolean).slice(0, 2);
  if (opening.some((line) => REFUSAL.test(line) && !possibleMarker(line))) return [];

  return [markedItems(rawLines), tableItems(lines)].find(isUsableList) ?? plainItems(lines);
}

/** The items of a list written as text, and none for prose. A code fence is looked in first. */
export function readTextList(text: string): string[] {
  const fenced = itemsIn(FENCED.exec(text)?.[1] ?? "");
  return isUsableList(fenced) ? fenced : itemsIn(text.replace(FENCED, ""));
}
