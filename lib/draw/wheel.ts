import { colors } from "@/constants/theme";
import { graphemesOf } from "@/protocol/text";

import { fitLabel, type FittedLabel } from "./label-fit";
import { modulo } from "./motion";

/* Lengths are measured from the wheel's centre, and angles in turns clockwise from the top. */

const FONT_SIZE = { min: 11, max: 28 };
/** How far the pointer reaches over the slices. */
export const POINTER_REACH = 12;
const CLEARANCE = 3;

export const hubRadius = (radius: number): number => Math.round(radius * 0.15);

export function pointOnRim(angle: number, radius: number): { x: number; y: number } {
  return { x: radius * Math.sin(angle * 2 * Math.PI), y: -radius * Math.cos(angle * 2 * Math.PI) };
}

/** An SVG path for `span` slices, starting with slice `index`. Two arcs, so it can close a circle. */
export function sectorPath(index: number, span: number, count: number, radius: number): string {
  const [start, ...ends] = [0, span / 2, span].map((slices) => {
    const { x, y } = pointOnRim((index - 0.5 + slices) / count, radius);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  const arcs = ends.map((end) => `A${radius} ${radius} 0 0 1 ${end}`).join("");
  return `${span < count ? "M0 0L" : "M"}${start}${arcs}Z`;
}

export function sliceColor(index: number, count: number): string {
  const palette = colors.slices;
  const wouldMatchFirst = index > 0 && index === count - 1 && index % palette.length === 0;
  return palette[wouldMatchFirst ? 2 : index % palette.length] ?? palette[0];
}

/** Labels run along the radius. Those on the left half must be turned to read left to right. */
export function restsOnLeft(index: number, count: number, position: number): boolean {
  "worklet";
  return modulo(index / count - position, 1) > 0.5;
}

export interface SliceLabel extends FittedLabel {
  /** The distance of the label's middle from the centre. */
  distance: number;
}

export function fitSliceLabel(label: string, count: number, radius: number): SliceLabel {
  const reach = radius - POINTER_REACH - CLEARANCE;
  const outerEdge = (height: number): number =>
    Math.sqrt(Math.max(0, reach ** 2 - (height / 2) ** 2));
  const innerEdge = (height: number): number =>
    Math.max(
      hubRadius(radius) + CLEARANCE,
      (height / 2 + 1) / Math.tan(Math.PI / Math.max(2, count)),
    );
  const widthAt = (height: number): number => outerEdge(height) - innerEdge(height);

  // A digit can be large. Among many words, one at that size would make the others look small.
  const preferredSize = radius * (count <= 3 || graphemesOf(label).length <= 2 ? 0.2 : 0.125);
  const maxFontSize = Math.round(Math.min(FONT_SIZE.max, Math.max(14, preferredSize)));
  const fit = fitLabel(label, { minFontSize: FONT_SIZE.min, maxFontSize, maxLines: 5, widthAt });

  // Slack, in case the device's font is wider than the estimate.
  const width = Math.min(widthAt(fit.height), fit.width + fit.fontSize / 2);
  return { ...fit, width, distance: outerEdge(fit.height) - width / 2 };
}

/** How far a touch at (x, y) from the centre has carried the wheel by moving (dx, dy), in position. */
export function wheelTravel(x: number, y: number, dx: number, dy: number): number {
  "worklet";
  const [fromX, fromY] = [x - dx, y - dy];
  return -Math.atan2(fromX * y - fromY * x, fromX * x + fromY * y) / (2 * Math.PI);
}

/** The part of a touch's velocity that goes round the centre; positive raises the position. */
export function wheelSpeed(x: number, y: number, velocityX: number, velocityY: number): number {
  "worklet";
  return (y * velocityX - x * velocityY) / Math.max(1, Math.hypot(x, y));
}
