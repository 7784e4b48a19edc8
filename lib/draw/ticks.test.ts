import { assert, constantFrom, property } from "fast-check";

import { anySpin } from "@/test-support/spins";

import { easeOut, stepAt } from "./motion";
import { admitTick, isTickDue, pointerDegrees, tickStrength } from "./ticks";

const START = 1_000_000;
const EMPTY_LOG = { playedAt: [], stoppedAt: 0 };

/** Plays a spin frame by frame through both threads' rules. */
function ticksOf({ spin, count }, hertz) {
  const ticks = [];
  let detent = { count, step: stepAt(spin.from, count), tickedAt: 0 };
  let log = EMPTY_LOG;
  for (let frame = 1; frame < spin.seconds * hertz; frame++) {
    const now = START + Math.floor((frame * 1000) / hertz);
    const position = spin.from + (spin.to - spin.from) * easeOut(frame / hertz / spin.seconds);
    const step = stepAt(position, count);
    if (!isTickDue(detent, step, now)) continue;
    const strength = tickStrength(detent, spin, position, now);
    detent = { count, step, tickedAt: now };
    const admitted = admitTick(log, now, now + (frame % 7));
    log = admitted ?? log;
    ticks.push({ frame, now, step, strength, isPlayed: admitted !== null });
  }
  return ticks;
}

const forEverySpin = (check) =>
  assert(
    property(anySpin, constantFrom(60, 90, 120), (request, hertz) =>
      check(ticksOf(request, hertz), request),
    ),
    { numRuns: 500 },
  );

test("no second holds more than 25 ticks, and delivery jitter loses none", () =>
  forEverySpin((ticks) => {
    expect(
      ticks.filter((tick, index) => index >= 25 && tick.now - ticks[index - 25].now < 1000),
    ).toEqual([]);
    expect(ticks.filter(({ isPlayed }) => !isPlayed)).toEqual([]);
  }));

test("the rhythm only slows, to within the frame that a tick must wait for", () =>
  forEverySpin((ticks) => {
    const gaps = ticks.slice(1).map(({ frame }, index) => frame - ticks[index].frame);
    expect(gaps.filter((gap, index) => gap < Math.max(...gaps.slice(0, index)) - 1)).toEqual([]);
  }));

test("the last crossing always ticks, and once the ticks are firm they stay firm", () =>
  forEverySpin((ticks, { spin, count }) => {
    expect(ticks.at(-1).step).toBe(stepAt(spin.to, count));
    expect(ticks.map(({ strength }) => strength).join(" ")).toMatch(/^(soft ?)*(firm ?)*$/);
    if (spin.seconds > 2) expect(ticks.at(-1).strength).toBe("firm");
  }));

test("under a finger, slow detents are firm and quick ones soft", () => {
  const detent = { count: 8, step: 0, tickedAt: START };
  expect(tickStrength(detent, null, 0.1, START + 50)).toBe("soft");
  expect(tickStrength(detent, null, -0.1, START + 300)).toBe("firm");
});

test("a stalled thread plays one tick of its backlog", () => {
  let log = EMPTY_LOG;
  for (let crossedAt = START; crossedAt <= START + 500; crossedAt += 40) {
    log = admitTick(log, crossedAt, START + 500) ?? log;
  }
  expect(log.playedAt).toHaveLength(1);
});

test("the 26th tick in a second, and a tick from a finished spin, are dropped", () => {
  const playedAt = Array.from({ length: 25 }, (_, index) => START + index * 30);
  expect(admitTick({ playedAt, stoppedAt: 0 }, START + 900, START + 900)).toBeNull();
  expect(admitTick({ playedAt: [], stoppedAt: START }, START - 5, START + 5)).toBeNull();
});

test("setting the clock back does not silence the ticks", () => {
  const earlier = START - 3_600_000;
  expect(admitTick({ playedAt: [START], stoppedAt: START }, earlier, earlier)).not.toBeNull();
  expect(isTickDue({ count: 8, step: 0, tickedAt: START }, 1, earlier)).toBe(true);
});

test("each tick knocks the pointer the way it passed, and the pointer swings back", () => {
  const detent = { count: 8, step: 1, tickedAt: START, direction: -1 };
  expect([0, 60, 120, 999].map((ms) => pointerDegrees(detent, START + ms) + 0)).toEqual([
    -24, -6, 0, 0,
  ]);
});
