import { type ComponentRef, type ReactNode, useRef } from "react";
import { View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";

import { EASE_OUT_CSS } from "@/lib/draw/motion";

import type { MovingViewProps } from "./MovingView";

/**
 * A browser's counterpart of the UI thread is its compositor, which Reanimated does not use. So a
 * spin is handed to it whole, on the same curve and clock as the position that drives the ticks.
 */
export default function MovingView({
  position,
  spin,
  movement,
  perTurn,
  testID,
  style,
  children,
}: MovingViewProps): ReactNode {
  const view = useRef<ComponentRef<typeof View> & HTMLElement>(null);
  const unit = movement === "rotate" ? "deg" : "px";

  useAnimatedReaction(
    () => spin.get() ?? position.get(),
    (motion, previous) => {
      if (!view.current || motion === previous) return;
      const at = (turns: number): string => `${movement}(${turns * perTurn}${unit})`;
      view.current.getAnimations().forEach((animation) => animation.cancel());
      view.current.style.transform = at(typeof motion === "number" ? motion : motion.to);
      if (typeof motion === "number") return;

      const timing = {
        duration: motion.seconds * 1000,
        easing: EASE_OUT_CSS,
        fill: "both",
      } as const;
      view.current.animate({ transform: [at(motion.from), at(motion.to)] }, timing).startTime =
        motion.startedAt;
    },
  );

  return (
    <View ref={view} testID={testID} style={style}>
      {children}
    </View>
  );
}
