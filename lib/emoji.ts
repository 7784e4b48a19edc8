import { LIMITS } from "@/protocol/limits";
import { graphemesOf, lengthProblem, tidyText } from "@/protocol/text";

export const SUGGESTED_EMOJI = graphemesOf(
  "🎯🎲🪙🎭🎉⭐🍜🍕🍔🍰☕🍷🎬📺🎮🎵📚🎨💪⚽🏕️🧭🏠🧹🛒🎁💼🎓👥🐶",
);

/** Symbols and pictographs, and keycaps by their last character. */
const PICTURE = /[\u203C\u2049\u20E3\u2122\u2139\u2190-\u2BFF\uFE0F\u{1F000}-\u{1FAFF}]/u;

export function lastEmojiIn(text: string): string | undefined {
  return graphemesOf(tidyText(text))
    .filter((grapheme) => PICTURE.test(grapheme) && !lengthProblem(grapheme, LIMITS.emoji))
    .at(-1);
}
