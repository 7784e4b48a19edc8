import { counted } from "./common";

export const drawText = {
  draw: "Draw",
  editGroup: "Edit group",
  settings: "Settings",
  optionCount: (count: number) => counted(count, "option"),
  mode: "Draw mode",
  modes: { wheel: "Wheel", scroll: "Scroll" },
  wheelLimit: (max: number) => `The wheel holds up to ${max} options`,
  surface: { wheel: "Wheel", scroll: "Reel" },
  describeSurface: (surface: string, labels: string[]) =>
    `${surface} with ${counted(labels.length, "option")}: ${labels.join(", ")}`,
  tooFew: "Add at least 2 options",
  tooFewDetail: "A draw needs something to choose between",
  result: "Result",
  announce: (label: string) => `Result: ${label}`,
  noResult: "Tap Draw, or give it a flick",
  drawing: "Drawing…",
  drawAgain: "Draw again",
  removeAndDraw: "Remove this option and draw again",
  cannotRemove: "A draw needs 2 options",
  putBack: (count: number) => `Put back ${counted(count, "option")}`,
  history: "Recent results",
  noHistory: "Results appear here after you draw.",
  emptyTitle: "Create your first group",
  emptyDetail: "Add a few options and let chance pick one.",
  emptyAction: "Create a group",
};
