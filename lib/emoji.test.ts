import { lastEmojiIn, SUGGESTED_EMOJI } from "./emoji";

test.each([...SUGGESTED_EMOJI, "👨‍👩‍👧‍👦", "🇯🇵", "1️⃣", "❤️", "👍🏽"])("takes %s whole", (emoji) => {
  expect(lastEmojiIn(`a🍋 ${emoji} `)).toBe(emoji);
});

test.each(["", "abc", "12", "火", "\uFE0F"])("finds none in %j", (text) => {
  expect(lastEmojiIn(text)).toBeUndefined();
});
