import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PanGestureActiveEvent } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import EmojiBadge from "@/components/EmojiBadge";
import { ownLayer } from "@/components/web-layers";
import { colors, layout } from "@/constants/theme";
import { hubRadius, wheelSpeed, wheelTravel } from "@/lib/draw/wheel";

import SpinGestures from "./SpinGestures";
import type { SurfaceProps } from "./surface";
import WheelFace, { RIM_WIDTH } from "./WheelFace";
import WheelLabel from "./WheelLabel";
import WheelPointer, { POINTER_OVERHANG } from "./WheelPointer";
import WinnerSpotlight from "./WinnerSpotlight";

export interface WheelProps extends SurfaceProps {
  emoji: string;
  rest: SharedValue<number>;
  flick: SharedValue<number>;
}

export default function Wheel({
  labels,
  winner,
  emoji,
  width,
  height,
  position,
  rest,
  flick,
  controls,
}: WheelProps): ReactNode {
  const centre = Math.floor(Math.min(width, height - POINTER_OVERHANG) / 2);
  const size = 2 * centre;
  const radius = centre - RIM_WIDTH;
  const count = labels.length;

  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-360 * position.get()}deg` }],
  }));
  const travelOf = ({ x, y, changeX, changeY }: PanGestureActiveEvent): number => {
    "worklet";
    return wheelTravel(x - centre, y - centre, changeX, changeY);
  };
  const speedOf = ({ x, y, velocityX, velocityY }: PanGestureActiveEvent): number => {
    "worklet";
    return wheelSpeed(x - centre, y - centre, velocityX, velocityY);
  };

  return (
    <SpinGestures
      {...controls}
      travelOf={travelOf}
      speedOf={speedOf}
      style={{ ...styles.frame, width: size, height: size }}
    >
      <Animated.View testID="wheel" style={[layout.centred, ownLayer, rotation]}>
        <WheelFace count={count} size={size} />
        {winner !== null && <WinnerSpotlight winner={winner} count={count} size={size} />}
        {labels.map((label, index) => (
          <WheelLabel
            key={index}
            label={label}
            index={index}
            count={count}
            radius={radius}
            rest={rest}
          />
        ))}
      </Animated.View>
      <EmojiBadge emoji={emoji} size={2 * hubRadius(radius)} style={styles.hub} />
      <WheelPointer flick={flick} />
    </SpinGestures>
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.centred, marginTop: POINTER_OVERHANG },
  hub: {
    position: "absolute",
    borderWidth: 3,
    borderColor: colors.navy,
    backgroundColor: colors.card,
  },
});
