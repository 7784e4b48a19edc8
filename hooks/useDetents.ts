import { type SharedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type Spin, stepAt } from "@/lib/draw/motion";
import { type Detent, isTickDue, pointerDegrees, tickStrength } from "@/lib/draw/ticks";
import { cueTick } from "@/store/cues";

interface Detents {
  /** Set it to tick for a movement. While it is null, the position moves in silence. */
  detent: SharedValue<Detent | null>;
  /** The pointer's deflection, in degrees. */
  flick: SharedValue<number>;
}

/** Watches the position on the UI thread, and ticks as boundaries pass. */
export function useDetents(position: SharedValue<number>, spin: SharedValue<Spin | null>): Detents {
  const detent = useSharedValue<Detent | null>(null);
  const flick = useSharedValue(0);

  useAnimatedReaction(
    () => position.get(),
    (current) => {
      const last = detent.get();
      const now = Date.now();
      const step = stepAt(current, last?.count ?? 0);
      if (last && isTickDue(last, step, now)) {
        detent.set({
          count: last.count,
          step,
          tickedAt: now,
          direction: Math.sign(step - last.step),
        });
        scheduleOnRN(cueTick, tickStrength(last, spin.get(), current, now), now);
      }
      flick.set(pointerDegrees(detent.get(), now));
    },
  );

  return { detent, flick };
}
