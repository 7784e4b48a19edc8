import { constantFrom, double, integer, record } from "fast-check";

import { planSpin } from "@/lib/draw/motion";

import { seededBytes } from "./seeded-bytes";

/** Any spin that the app can make, from anywhere that a finger could have left the surface. */
export const anySpin = constantFrom("wheel", "scroll")
  .chain((mode) =>
    record({
      mode: constantFrom(mode),
      count: integer({ min: 2, max: mode === "wheel" ? 12 : 100 }),
      seed: integer({ min: 0 }),
      from: double({ min: -2, max: 2, noNaN: true }),
      direction: constantFrom(1, -1),
      seconds: constantFrom(2, 4, 6),
    }),
  )
  .map(({ seed, from, ...rest }) => {
    const request = { ...rest, winner: seed % rest.count };
    return { ...request, spin: planSpin(from, request, seededBytes(seed)) };
  });
