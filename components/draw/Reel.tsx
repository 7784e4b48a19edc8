import { type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { PanGestureActiveEvent } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";

import { ownLayer } from "@/components/web-layers";
import { colors, layout, radii, spacing } from "@/constants/theme";
import { stepAt } from "@/lib/draw/motion";
import { fitCellLabel, reelLayout } from "@/lib/draw/reel";

import ReelCell from "./ReelCell";
import ReelFade from "./ReelFade";
import SpinGestures from "./SpinGestures";
import type { SurfaceProps } from "./surface";

export default function Reel({
  labels,
  winner,
  width,
  height,
  position,
  controls,
}: SurfaceProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { cellHeight, slotCount } = reelLayout(height, fontScale);
  const textWidth = width - 2 * spacing.xxl;
  const count = labels.length;
  const turnHeight = count * cellHeight;

  const contents = useMemo(
    () => labels.map((label) => fitCellLabel(label, textWidth, cellHeight, fontScale)),
    [labels, textWidth, cellHeight, fontScale],
  );
  const middleStep = useDerivedValue(() => stepAt(position.get(), count));
  const scroll = useAnimatedStyle(() => ({
    transform: [{ translateY: -position.get() * turnHeight }],
  }));
  const travelOf = ({ changeY }: PanGestureActiveEvent): number => {
    "worklet";
    return -changeY / turnHeight;
  };
  const speedOf = ({ velocityY }: PanGestureActiveEvent): number => {
    "worklet";
    return -velocityY;
  };

  return (
    <SpinGestures
      {...controls}
      travelOf={travelOf}
      speedOf={speedOf}
      style={{ ...styles.window, width, height }}
    >
      <View
        testID="reel-highlight"
        style={[styles.highlight, { height: cellHeight }, winner !== null && styles.won]}
      />
      <Animated.View
        testID="reel"
        style={[styles.strip, { width: textWidth, height: cellHeight }, ownLayer, scroll]}
      >
        {Array.from({ length: slotCount }, (_, slot) => (
          <ReelCell
            key={slot}
            slot={slot}
            slotCount={slotCount}
            height={cellHeight}
            contents={contents}
            middleStep={middleStep}
          />
        ))}
      </Animated.View>
      <ReelFade width={width} height={height} cellHeight={cellHeight} />
    </SpinGestures>
  );
}

const styles = StyleSheet.create({
  window: {
    ...layout.centred,
    overflow: "hidden",
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  highlight: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.navy,
  },
  won: { backgroundColor: colors.highlightSoft },
  strip: { pointerEvents: "none" },
});
