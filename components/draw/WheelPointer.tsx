import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/constants/theme";
import type { Crossing } from "@/lib/draw/ticks";
import { POINTER_REACH } from "@/lib/draw/wheel";

import FlickingView from "./FlickingView";
import { ownLayer } from "./own-layer";
import { RIM_WIDTH } from "./WheelFace";

const SIZE = 30;

/** How far the pointer stands out above the wheel. */
export const POINTER_OVERHANG = SIZE - RIM_WIDTH - POINTER_REACH;

interface WheelPointerProps {
  crossing: SharedValue<Crossing | null>;
}

function WheelPointer({ crossing }: WheelPointerProps): ReactNode {
  return (
    <FlickingView crossing={crossing} testID="wheel-pointer" style={[styles.pointer, ownLayer]}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 30 30">
        <Path
          d="M2 2H28L15 28Z"
          fill={colors.highlight}
          stroke={colors.navy}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </FlickingView>
  );
}

export default memo(WheelPointer);

const styles = StyleSheet.create({
  pointer: { position: "absolute", top: -POINTER_OVERHANG, transformOrigin: "50% 20%" },
});
