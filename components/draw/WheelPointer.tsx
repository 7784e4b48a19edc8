import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { ownLayer } from "@/components/web-layers";
import { colors } from "@/constants/theme";
import { POINTER_REACH } from "@/lib/draw/wheel";

import { RIM_WIDTH } from "./WheelFace";

const SIZE = 30;

/** How far the pointer stands out above the wheel. */
export const POINTER_OVERHANG = SIZE - RIM_WIDTH - POINTER_REACH;

interface WheelPointerProps {
  flick: SharedValue<number>;
}

function WheelPointer({ flick }: WheelPointerProps): ReactNode {
  const deflection = useAnimatedStyle(() => ({ transform: [{ rotate: `${flick.get()}deg` }] }));

  return (
    <Animated.View testID="wheel-pointer" style={[styles.pointer, ownLayer, deflection]}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 30 30">
        <Path
          d="M2 2H28L15 28Z"
          fill={colors.highlight}
          stroke={colors.navy}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

export default memo(WheelPointer);

const styles = StyleSheet.create({
  pointer: { position: "absolute", top: -POINTER_OVERHANG, transformOrigin: "50% 20%" },
});
