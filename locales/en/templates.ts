export interface Template {
  key: string;
  name: string;
  emoji: string;
  labels: string[];
}

export const TEMPLATES: Template[] = [
  { key: "coin", name: "Coin Flip", emoji: "🪙", labels: ["Heads", "Tails"] },
  {
    key: "eat",
    name: "What to Eat",
    emoji: "🍜",
    labels: ["Ramen", "Pizza", "Tacos", "Sushi", "Burgers", "Curry", "Dumplings", "Falafel"],
  },
  {
    key: "drink",
    name: "What to Drink",
    emoji: "🥤",
    labels: [
      "Coffee",
      "Green tea",
      "Lemonade",
      "Smoothie",
      "Bubble tea",
      "Hot chocolate",
      "Orange juice",
      "Water",
    ],
  },
  {
    key: "workout",
    name: "Workout Pick",
    emoji: "💪",
    labels: [
      "Running",
      "Yoga",
      "Cycling",
      "Swimming",
      "Weights",
      "Pilates",
      "Jump rope",
      "Brisk walk",
    ],
  },
  { key: "dice", name: "Dice 1-6", emoji: "🎲", labels: ["1", "2", "3", "4", "5", "6"] },
  { key: "truth", name: "Truth or Dare", emoji: "🎭", labels: ["Truth", "Dare"] },
];
