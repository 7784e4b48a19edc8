export const LONGEST_LABEL = "Grilled salmon with lemon butter and a side of new potatoes!";

/** Labels that are hard to fit. */
export const AWKWARD_LABELS = [
  LONGEST_LABEL,
  "W".repeat(60),
  "麻婆豆腐と餃子の定食",
  "كشري مع صلصة حارة",
  "👨‍👩‍👧‍👦👩🏽‍🚀🏳️‍🌈".repeat(6),
  "Donaudampfschifffahrt",
  "पनीर टिक्का मसाला",
  "Щи и борщ",
  "火".repeat(60),
  "Tea",
  "12",
  "Mow the lawn",
];
