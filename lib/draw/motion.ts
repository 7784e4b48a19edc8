import type { DrawMode } from "@/protocol/records";

import { type ByteSource, uniformIndex } from "./fairness";

/*
 * Both surfaces share one position, counted in full turns of the option list. At position p, the
 * pointer is over step p × count, and option i is centred on every step that equals i modulo count.
 * A rising position turns the wheel anticlockwise and moves the reel up.
 */

export type Direction = 1 | -1;

export const USUAL_DIRECTION: Record<DrawMode, Direction> = { wheel: -1, scroll: 1 };

/** How far from its centre, in slices, the pointer may stop on the winner. */
const MAX_OFFSET = 0.4;
const OFFSET_CHOICES = 801;
const FULL_TURNS = { min: 3, max: 6 };
const REEL_CELLS_PER_SECOND = 10;

export interface SpinRequest {
  mode: DrawMode;
  count: number;
  winner: number;
  direction: Direction;
  seconds: number;
}

export interface Spin {
  from: number;
  to: number;
  seconds: number;
}

/** How a finger moves a surface. These are worklets, called on the UI thread. */
export interface Grip {
  take: () => void;
  moveBy: (turns: number) => void;
  /** A flick has a direction, and draws. Without one the surface goes back to where it rested. */
  release: (flick: Direction | null) => void;
}

export function modulo(value: number, divisor: number): number {
  "worklet";
  return ((value % divisor) + divisor) % divisor;
}

/** The step under the pointer. It changes exactly when a boundary passes. */
export function stepAt(position: number, count: number): number {
  "worklet";
  return Math.round(position * count);
}

export const indexAt = (position: number, count: number): number =>
  modulo(stepAt(position, count), count);

/** Constant friction. A browser's first frame can be stamped before the tap, hence the clamp. */
export function easeOut(progress: number): number {
  "worklet";
  return 1 - (1 - Math.max(0, progress)) ** 2;
}

/** The position that looks the same as `rest` and is closest to `position`. */
export function nearestEquivalent(rest: number, position: number): number {
  "worklet";
  return rest + Math.round(position - rest);
}

function wheelTarget(
  from: number,
  { count, winner, direction }: SpinRequest,
  bytes: ByteSource,
): number {
  const turns = FULL_TURNS.min + uniformIndex(FULL_TURNS.max - FULL_TURNS.min + 1, bytes);
  const offset =
    ((2 * uniformIndex(OFFSET_CHOICES, bytes)) / (OFFSET_CHOICES - 1) - 1) * MAX_OFFSET;
  return from + direction * (turns + modulo(direction * ((winner + offset) / count - from), 1));
}

function reelTarget(from: number, { count, winner, direction, seconds }: SpinRequest): number {
  const step = stepAt(from, count);
  const least = REEL_CELLS_PER_SECOND * seconds;
  return (step + direction * (least + modulo(direction * (winner - step) - least, count))) / count;
}

/** The way from `from` to a winner that has already been chosen. */
export function planSpin(from: number, request: SpinRequest, bytes: ByteSource): Spin {
  const to =
    request.mode === "wheel" ? wheelTarget(from, request, bytes) : reelTarget(from, request);
  return { from, to, seconds: request.seconds };
}

export interface Standstill {
  mode: DrawMode;
  count: number;
  winner: number | null;
}

/** Where a surface rests so that it agrees with the result card, moving only if it has to. */
export function restingPosition(position: number, { mode, count, winner }: Standstill): number {
  if (count === 0) return 0;
  const index = indexAt(position, count);
  const offset = Math.abs(position * count - stepAt(position, count));
  const isOnWinner = winner === index && offset <= MAX_OFFSET + 1e-9;
  const canStay = mode === "wheel" && (winner === null || isOnWinner);
  return canStay ? modulo(position, 1) : (winner ?? index) / count;
}
