const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/gu;

/** Scripts without spaces take about two characters a word. */
export function wordCount(text: string): number {
  return text.split(" ").length + Math.floor((text.match(UNSPACED_SCRIPT)?.length ?? 0) / 2);
}

export const endsInFullStop = (text: string): boolean => /[.。।۔]$/.test(text);

export const isSentence = (text: string): boolean =>
  (endsInFullStop(text) || /[!！]$/.test(text)) && wordCount(text) >= 4;

/** Whether more than half of the items pass. One odd item never decides for a list. */
export function mostly<T>(items: T[], passes: (item: T) => boolean): boolean {
  return items.filter(passes).length * 2 > items.length;
}
