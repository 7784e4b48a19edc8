import { type SharedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type Spin, stepAt } from "@/lib/draw/motion";
import { type Crossing, type Detent, isTickDue, tickStrength } from "@/lib/draw/ticks";
import { cueTick } from "@/store/cues";

interface Detents {
  /** Set it to tick for a movement. While it is null, the position moves in silence. */
  detent: SharedValue<Detent | null>;
  crossing: SharedValue<Crossing | null>;
}

/** Watches the position on the UI thread, and ticks as boundaries pass. */
export function useDetents(position: SharedValue<number>, spin: SharedValue<Spin | null>): Detents {
  const detent = useSharedValue<Detent | null>(null);
  const crossing = useSharedValue<Crossing | null>(null);

  useAnimatedReaction(
    () => position.get(),
    (current) => {
      const last = detent.get();
      if (!last) return;
      const step = stepAt(current, last.count);
      const now = Date.now();
      if (!isTickDue(last, step, now)) return;

      detent.set({ ...last, step, tickedAt: now });
      scheduleOnRN(cueTick, tickStrength(last, spin.get(), current, now), now);
      crossing.set({ direction: Math.sign(step - last.step) });
    },
  );

  return { detent, crossing };
}
