import { type ComponentRef, type ReactNode, useRef } from "react";
import { View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";

import { EASE_OUT_CSS } from "@/lib/draw/motion";
import { FLICK } from "@/lib/draw/ticks";

import type { FlickingViewProps } from "./FlickingView";

/** Leaves the swing to the browser's compositor, as MovingView does the spin. */
export default function FlickingView({
  crossing,
  testID,
  style,
  children,
}: FlickingViewProps): ReactNode {
  const view = useRef<ComponentRef<typeof View> & HTMLElement>(null);
  const swing = useRef<Animation>(undefined);

  useAnimatedReaction(
    () => crossing.get(),
    (latest, previous) => {
      if (!latest || latest === previous) return;
      // Two animations of one property would both fall back to the main thread.
      swing.current?.cancel();
      swing.current = view.current?.animate(
        { transform: [`rotate(${latest.direction * FLICK.degrees}deg)`, "rotate(0deg)"] },
        { duration: FLICK.durationMs, easing: EASE_OUT_CSS },
      );
    },
  );

  return (
    <View ref={view} testID={testID} style={style}>
      {children}
    </View>
  );
}
