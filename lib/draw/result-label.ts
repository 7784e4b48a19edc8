import { fitLabel, type FittedLabel, LINE_HEIGHT } from "./label-fit";

const FONT_SIZE = { min: 13, max: 28 };
const USUAL_HEIGHT = 44;

/** The winner in full: it shrinks to keep the card's usual height, and past that takes more lines. */
export function fitResultLabel(label: string, width: number): FittedLabel {
  const space = { minFontSize: FONT_SIZE.min, maxFontSize: FONT_SIZE.max, maxLines: 2 };
  const usual = fitLabel(label, {
    ...space,
    widthAt: (height) => (height <= USUAL_HEIGHT ? width : 0),
  });
  return usual.isCut
    ? fitLabel(label, { ...space, maxFontSize: FONT_SIZE.min, maxLines: 30, widthAt: () => width })
    : usual;
}

/** Room for whichever option wins, so that nothing moves when one does. */
export function resultHeight(labels: string[], width: number): number {
  return Math.ceil(
    Math.max(
      FONT_SIZE.max * LINE_HEIGHT,
      ...labels.map((label) => fitResultLabel(label, width).height),
    ),
  );
}
