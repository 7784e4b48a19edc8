import { easeOut, type Spin, stepAt } from "./motion";

const MAX_TICKS_PER_SECOND = 25;
const TICK_GAP_MS = 1000 / MAX_TICKS_PER_SECOND;
const FIRM_AT_OR_BELOW_PER_SECOND = 10;
const FLICK = { degrees: 24, durationMs: 120 };
const STALE_AFTER_MS = 60;
/** Less than TICK_GAP_MS: delivery jitters, and a second full gap would lose a quarter of the ticks. */
const MIN_DELIVERED_GAP_MS = 25;

export type TickStrength = "soft" | "firm";

/** A moving surface, as the UI thread remembers it from its last tick. */
export interface Detent {
  count: number;
  step: number;
  tickedAt: number;
  /** Which way the last boundary passed; 0 before the first. */
  direction: number;
}

export function detentAt(position: number, count: number): Detent {
  "worklet";
  return { count, step: stepAt(position, count), tickedAt: 0, direction: 0 };
}

/** The pointer is knocked aside by each tick, and swings back. */
export function pointerDegrees(detent: Detent | null, now: number): number {
  "worklet";
  if (!detent) return 0;
  const progress = Math.min(1, (now - detent.tickedAt) / FLICK.durationMs);
  return detent.direction * FLICK.degrees * (1 - easeOut(progress));
}

/**
 * A crossing that comes too early stays owed, because `step` still differs. Forgetting it would
 * make the rhythm speed up while the wheel slows down.
 */
export function isTickDue(detent: Detent, step: number, now: number): boolean {
  "worklet";
  return step !== detent.step && Math.abs(now - detent.tickedAt) >= TICK_GAP_MS;
}

/** Boundaries a second at `position`. Under constant friction, speed goes with √(distance left). */
function plannedRate({ from, to, seconds }: Spin, position: number, count: number): number {
  "worklet";
  return (2 * count * Math.sqrt(Math.abs((to - from) * (to - position)))) / seconds;
}

/** Under a finger there is no spin, and the time since the last tick gives the rate. */
export function tickStrength(
  detent: Detent,
  spin: Spin | null,
  position: number,
  now: number,
): TickStrength {
  "worklet";
  const rate = spin ? plannedRate(spin, position, detent.count) : 1000 / (now - detent.tickedAt);
  return rate <= FIRM_AT_OR_BELOW_PER_SECOND ? "firm" : "soft";
}

/** What the JS thread has played. */
export interface TickLog {
  playedAt: number[];
  /** When the last spin ended. Its ticks may still be queued. */
  stoppedAt: number;
}

/** The log with this tick added, or null if the tick is to be dropped. */
export function admitTick(log: TickLog, crossedAt: number, now: number): TickLog | null {
  // Times later than now are from before the clock was set back.
  const lastSecond = log.playedAt.filter((time) => time <= now && now - time <= 1000);
  const isDropped =
    now - crossedAt > STALE_AFTER_MS ||
    (crossedAt <= log.stoppedAt && log.stoppedAt <= now) ||
    lastSecond.length >= MAX_TICKS_PER_SECOND ||
    lastSecond.some((time) => now - time < MIN_DELIVERED_GAP_MS);
  return isDropped ? null : { ...log, playedAt: [...lastSecond, now] };
}
