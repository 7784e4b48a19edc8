import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { easeOut } from "@/lib/draw/motion";
import { type Crossing, FLICK } from "@/lib/draw/ticks";

export interface FlickingViewProps {
  crossing: SharedValue<Crossing | null>;
  testID: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Is knocked aside by each crossing, and swings back. */
export default function FlickingView({
  crossing,
  testID,
  style,
  children,
}: FlickingViewProps): ReactNode {
  const degrees = useSharedValue(0);
  useAnimatedReaction(
    () => crossing.get(),
    (latest, previous) => {
      if (!latest || latest === previous) return;
      degrees.set(latest.direction * FLICK.degrees);
      degrees.set(withTiming(0, { duration: FLICK.durationMs, easing: easeOut }));
    },
  );
  const deflection = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  return (
    <Animated.View testID={testID} style={[style, deflection]}>
      {children}
    </Animated.View>
  );
}
