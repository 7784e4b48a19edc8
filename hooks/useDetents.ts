import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { easeOut, stepAt } from "@/lib/draw/motion";
import { type Detent, isTickDue, tickStrength } from "@/lib/draw/ticks";
import { cueTick } from "@/store/cues";

const FLICK_MS = 120;

interface Detents {
  /** Set it to tick for a movement. While it is null, the position moves in silence. */
  detent: SharedValue<Detent | null>;
  /** The pointer's deflection, from -1 to 1, signed like the movement. */
  flick: SharedValue<number>;
}

/** Watches the position on the UI thread, and ticks as boundaries pass. */
export function useDetents(position: SharedValue<number>): Detents {
  const detent = useSharedValue<Detent | null>(null);
  const flick = useSharedValue(0);

  useAnimatedReaction(
    () => position.get(),
    (current) => {
      const last = detent.get();
      if (!last) return;
      const step = stepAt(current, last.count);
      const now = Date.now();
      if (!isTickDue(last, step, now)) return;

      detent.set({ ...last, step, tickedAt: now });
      scheduleOnRN(cueTick, tickStrength(last, current, now), now);
      flick.set(Math.sign(step - last.step));
      flick.set(withTiming(0, { duration: FLICK_MS, easing: easeOut }));
    },
  );

  return { detent, flick };
}
