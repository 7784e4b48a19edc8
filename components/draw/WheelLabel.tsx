import { memo, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { colors } from "@/constants/theme";
import { LINE_HEIGHT } from "@/lib/draw/label-fit";
import { fitSliceLabel, restsOnLeft } from "@/lib/draw/wheel";

interface WheelLabelProps {
  label: string;
  index: number;
  count: number;
  radius: number;
  rest: SharedValue<number>;
}

/** Native text, not SVG text, which on Android neither joins Arabic letters nor whole emoji. */
function WheelLabel({ label, index, count, radius, rest }: WheelLabelProps): ReactNode {
  const { lines, fontSize, width, distance } = fitSliceLabel(label, count, radius);
  const placement = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(360 * index) / count - 90}deg` },
      { translateX: distance },
      { rotate: restsOnLeft(index, count, rest.get()) ? "180deg" : "0deg" },
    ],
  }));

  return (
    <Animated.View testID={`slice-label-${index}`} style={[styles.label, { width }, placement]}>
      {lines.map((line, at) => (
        <Text
          key={at}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.line, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
        >
          {line}
        </Text>
      ))}
    </Animated.View>
  );
}

export default memo(WheelLabel);

const styles = StyleSheet.create({
  label: { position: "absolute", pointerEvents: "none" },
  line: { fontWeight: "700", textAlign: "center", color: colors.text },
});
