import { fitLabel, type FittedLabel } from "./label-fit";
import { modulo } from "./motion";

const CELL_HEIGHT = { min: 48, max: 64 };
const FONT_SIZE = { min: 11, max: 22 };

export interface ReelLayout {
  cellHeight: number;
  /** Enough cells to cover the window at any position. Always odd. */
  slotCount: number;
}

export function reelLayout(height: number, fontScale: number): ReelLayout {
  const usual = Math.min(CELL_HEIGHT.max, Math.max(CELL_HEIGHT.min, height / 5));
  const cellHeight = Math.round(Math.max(usual, CELL_HEIGHT.min * fontScale));
  return { cellHeight, slotCount: 2 * Math.ceil(height / 2 / cellHeight) + 1 };
}

/** The step that a slot shows. When the middle step moves by one, only one slot changes. */
export function stepInSlot(slot: number, slotCount: number, middleStep: number): number {
  "worklet";
  const first = middleStep - (slotCount - 1) / 2;
  return first + modulo(slot - first, slotCount);
}

export interface CellContent extends FittedLabel {
  text: string;
}

export function fitCellLabel(
  label: string,
  width: number,
  cellHeight: number,
  fontScale: number,
): CellContent {
  const fit = fitLabel(label, {
    minFontSize: Math.round(FONT_SIZE.min * fontScale),
    maxFontSize: Math.round(FONT_SIZE.max * fontScale),
    maxLines: 3,
    widthAt: (height) => (height <= cellHeight - 6 ? width : 0),
  });
  return { ...fit, text: label };
}
