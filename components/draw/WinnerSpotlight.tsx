import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/constants/theme";
import { sectorPath } from "@/lib/draw/wheel";

import { centredViewBox, RIM_WIDTH } from "./WheelFace";

interface WinnerSpotlightProps {
  winner: number;
  count: number;
  size: number;
}

/** Outlines the winning slice and pales the others. */
export default function WinnerSpotlight({ winner, count, size }: WinnerSpotlightProps): ReactNode {
  const radius = size / 2 - RIM_WIDTH;
  return (
    <View style={styles.overlay}>
      <Svg width={size} height={size} viewBox={centredViewBox(size)}>
        <Path
          d={sectorPath(winner + 1, count - 1, count, radius)}
          fill={colors.card}
          opacity={0.5}
        />
        <Path
          d={sectorPath(winner, 1, count, radius)}
          fill="none"
          stroke={colors.navy}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", pointerEvents: "none" },
});
