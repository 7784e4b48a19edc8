import * as fc from "fast-check";

import { createWorld, textOf } from "@/test-support/sync-world";

// Tiny pages and pushes, so that trouble also strikes between them.
jest.mock("@/protocol/sync", () => ({
  ...jest.requireActual("@/protocol/sync"),
  RECORDS_PER_PAGE: 3,
  RECORDS_PER_PUSH: 2,
}));

const RUNS = Number(process.env.SYNC_SIMULATION_RUNS ?? 300);
const DAY_MS = 86_400_000;

const WEIGHTS = {
  create: 6,
  edit: 16,
  delete: 6,
  startCycle: 18,
  carryCall: 24,
  loseCall: 4,
  timeOut: 3,
  calmNetwork: 8,
  toggleNetwork: 3,
  relaunch: 2,
  wait: 6,
  backUp: 1,
  restore: 1,
};

const actions = Object.entries(WEIGHTS).map(([action, weight]) => ({
  arbitrary: fc.constant(action),
  weight,
}));
const step = fc.record({ action: fc.oneof(...actions), device: fc.nat(2), pick: fc.nat(59) });
const skew = fc.oneof(fc.constant(0), fc.integer({ min: -DAY_MS, max: DAY_MS }));
const story = fc.record({
  clockSkews: fc.tuple(skew, skew, skew),
  steps: fc.array(step, { maxLength: 200, size: "max" }),
});

const live = (records) => records.filter(({ deleted }) => !deleted);

async function play({ clockSkews, steps }) {
  const world = await createWorld(clockSkews);
  for (const next of steps) await world.take(next);
  const [shown, ...others] = (await world.finish()).map(live);
  expect(others).toEqual([shown, shown]);

  for (const [id, edits] of Map.groupBy(world.edits, ({ record }) => record.id)) {
    const stamps = edits.map(({ record }) => record.updatedAt).sort();
    const latest = edits.map(({ record }) => record).filter((it) => it.updatedAt === stamps.at(-1));
    const survivor = shown.find((record) => record.id === id);
    expect(latest.map((record) => (record.deleted ? null : record))).toContainEqual(
      survivor ?? null,
    );
    // Whatever the clocks say, a version that someone saw and changed never comes back.
    const replaced = live(edits.flatMap(({ previous }) => previous ?? [])).map(textOf);
    expect(replaced).not.toContain(survivor && textOf(survivor));
  }
}

test(
  `three devices converge on each record's latest edit in ${RUNS} troubled stories`,
  () => fc.assert(fc.asyncProperty(story, play), { numRuns: RUNS }),
  RUNS * 1000,
);
