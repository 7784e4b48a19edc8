import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from "react-native-reanimated";

import { colors } from "@/constants/theme";
import { LINE_HEIGHT } from "@/lib/draw/label-fit";
import type { CellContent } from "@/lib/draw/reel";

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export interface ReelTextProps {
  content: DerivedValue<CellContent>;
}

/** A read-only field, because that is the only text that the UI thread can change by itself. */
export default function ReelText({ content }: ReelTextProps): ReactNode {
  const textProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = content.get().lines.join("\n");
    // React renders `defaultValue`, and would otherwise put the old text back.
    return { text, defaultValue: text };
  });
  const size = useAnimatedStyle(() => ({
    fontSize: content.get().fontSize,
    lineHeight: content.get().fontSize * LINE_HEIGHT,
    height: content.get().height + 2,
  }));

  return (
    <AnimatedTextInput
      readOnly
      multiline
      scrollEnabled={false}
      allowFontScaling={false}
      animatedProps={textProps}
      style={[styles.text, size]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    padding: 0,
    paddingTop: 0,
    includeFontPadding: false,
    fontWeight: "700",
    textAlign: "center",
    textAlignVertical: "center",
    color: colors.navy,
  },
});
