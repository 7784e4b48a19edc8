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
  type Spin,
  type SpinRequest,
  type Standstill,
} from "@/lib/draw/motion";
import { detentAt } from "@/lib/draw/ticks";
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
  startSpin: (request: SpinRequest, onStop: () => void) => void;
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
  const spin = useSharedValue<Spin | null>(null);
  const { detent, flick } = useDetents(position, spin);

  useLayoutEffect(() => {
    if (!isStill) return;
    const resting = restingPosition(position.get(), { mode, count, winner });
    detent.set(null);
    spin.set(null);
    flick.set(0);
    position.set(resting);
    rest.set(resting);
  }, [mode, count, winner, isStill, position, rest, spin, detent, flick]);

  const grip = useMemo<Grip>(
    () => ({
      take() {
        "worklet";
        if (spin.get()) return;
        detent.set(detentAt(position.get(), count));
      },
      moveBy(turns) {
        "worklet";
        if (detent.get() && !spin.get()) position.set(position.get() + turns);
      },
      release(direction) {
        "worklet";
        if (!detent.get() || spin.get()) return;
        if (direction) return scheduleOnRN(onFlick, direction);
        const home = nearestEquivalent(rest.get(), position.get());
        position.set(
          withTiming(home, { duration: RETURN_MS, easing: easeOut }, (finished) => {
            if (!finished) return;
            detent.set(null);
            flick.set(0);
          }),
        );
      },
    }),
    [count, onFlick, position, rest, spin, detent, flick],
  );

  function startSpin(request: SpinRequest, onStop: () => void): void {
    const plan = planSpin(position.get(), request, secureBytes);
    const timing = {
      duration: plan.seconds * 1000,
      easing: easeOut,
      reduceMotion: ReduceMotion.Never,
    };
    detent.set(detentAt(plan.from, request.count));
    spin.set(plan);
    position.set(withTiming(plan.to, timing, () => scheduleOnRN(onStop)));
    rest.set(withDelay(TURN_LABELS_AFTER_MS, withTiming(plan.to, { duration: 0 })));
  }

  return { position, rest, flick, grip, startSpin };
}
