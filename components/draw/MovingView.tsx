import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import type { Spin } from "@/lib/draw/motion";

export interface MovingViewProps {
  position: SharedValue<number>;
  spin: SharedValue<Spin | null>;
  movement: "rotate" | "translateY";
  /** Degrees or points for one turn of the position. */
  perTurn: number;
  testID: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Its children are drawn once; only its transform follows the position, on the UI thread. */
export default function MovingView({
  position,
  movement,
  perTurn,
  testID,
  style,
  children,
}: MovingViewProps): ReactNode {
  const placement = useAnimatedStyle(() => {
    const amount = position.get() * perTurn;
    return {
      transform: [movement === "rotate" ? { rotate: `${amount}deg` } : { translateY: amount }],
    };
  });

  return (
    <Animated.View testID={testID} style={[style, placement]}>
      {children}
    </Animated.View>
  );
}
