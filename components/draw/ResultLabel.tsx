import { type ReactNode, useMemo } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";

import { useAnnouncement } from "@/components/useAnnouncement";
import { colors, layout, spacing } from "@/constants/theme";
import { LINE_HEIGHT } from "@/lib/draw/label-fit";
import { fitResultLabel, resultHeight } from "@/lib/draw/result-label";
import { drawText } from "@/locales/en/draw";

/** The page's padding and the card's, on both sides. */
const MARGINS = 4 * spacing.lg;

/** A CSS animation, because Reduce Motion skips Reanimated's others, and a fade is not motion. */
const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 250 };

interface ResultLabelProps {
  labels: string[];
  label: string | undefined;
  placeholder: string;
}

export default function ResultLabel({ labels, label, placeholder }: ResultLabelProps): ReactNode {
  const window = useWindowDimensions();
  const width = (Math.min(window.width, layout.column.maxWidth) - MARGINS) / window.fontScale;
  const height = useMemo(() => resultHeight(labels, width), [labels, width]);
  const { fontSize } = fitResultLabel(label ?? "", width);
  useAnnouncement(label && drawText.announce(label));

  return (
    <View role="status" style={[styles.frame, { minHeight: height * window.fontScale }]}>
      {label === undefined ? (
        <Text numberOfLines={1} adjustsFontSizeToFit style={styles.placeholder}>
          {placeholder}
        </Text>
      ) : (
        <Animated.View style={FADE_IN}>
          <Text
            testID="result-label"
            style={[styles.label, { fontSize, lineHeight: fontSize * LINE_HEIGHT }]}
          >
            {label}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center", pointerEvents: "none" },
  label: { fontWeight: "700", color: colors.highlight },
  placeholder: { fontSize: 15, color: colors.onNavyMuted },
});
