import { useLayoutEffect, useMemo } from "react";
import {
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  type Direction,
  easeOut,
  type Grip,
  nearestEquivalent,
  planSpin,
  restingPosition,
  type SpinRequest,
  type Standstill,
  stepAt,
} from "@/lib/draw/motion";
import { secureBytes } from "@/services/random.service";

import { useDetents } from "./useDetents";

/** By now the wheel is a blur, and the eye has let go of the labels. */
const TURN_LABELS_AFTER_MS = 150;
const RETURN_MS = 300;

export interface SurfaceMotion {
  position: SharedValue<number>;
  /** Where the surface rests, or is about to. Labels are turned upright for it. */
  rest: SharedValue<number>;
  flick: SharedValue<number>;
  grip: Grip;
  spin: (request: SpinRequest, onStop: () => void) => void;
}

/** Moves the wheel or reel on the UI thread, and keeps it on the winner whenever it is still. */
export function useSurfaceMotion(
  standstill: Standstill,
  isStill: boolean,
  onFlick: (direction: Direction) => void,
): SurfaceMotion {
  const { mode, count, winner } = standstill;
  const position = useSharedValue(restingPosition(0, standstill));
  const rest = useSharedValue(restingPosition(0, standstill));
  const { detent, flick } = useDetents(position);

  useLayoutEffect(() => {
    if (!isStill) return;
    const resting = restingPosition(position.get(), { mode, count, winner });
    detent.set(null);
    position.set(resting);
    rest.set(resting);
  }, [mode, count, winner, isStill, position, rest, detent]);

  const grip = useMemo<Grip>(
    () => ({
      take() {
        "worklet";
        if (detent.get()?.spin) return;
        detent.set({ count, spin: null, step: stepAt(position.get(), count), tickedAt: 0 });
      },
      moveBy(turns) {
        "worklet";
        if (detent.get()?.spin === null) position.set(position.get() + turns);
      },
      release(direction) {
        "worklet";
        if (detent.get()?.spin !== null) return;
        if (direction) return scheduleOnRN(onFlick, direction);
        const home = nearestEquivalent(rest.get(), position.get());
        position.set(withTiming(home, { duration: RETURN_MS, easing: easeOut }));
      },
    }),
    [count, onFlick, position, rest, detent],
  );

  function spin(request: SpinRequest, onStop: () => void): void {
    const plan = planSpin(position.get(), request, secureBytes);
    const timing = {
      duration: plan.seconds * 1000,
      easing: easeOut,
      reduceMotion: ReduceMotion.Never,
    };
    detent.set({
      count: request.count,
      spin: plan,
      step: stepAt(plan.from, request.count),
      tickedAt: 0,
    });
    position.set(withTiming(plan.to, timing, () => scheduleOnRN(onStop)));
    rest.set(withDelay(TURN_LABELS_AFTER_MS, withTiming(plan.to, { duration: 0 })));
  }

  return { position, rest, flick, grip, spin };
}
