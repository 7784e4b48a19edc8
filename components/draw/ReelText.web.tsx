import { type ComponentRef, type ReactNode, useRef } from "react";
import { StyleSheet, Text } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";

import { colors } from "@/constants/theme";

import type { ReelTextProps } from "./ReelText";

/** Writes to the page directly, so that a passing cell costs no render. */
export default function ReelText({ content }: ReelTextProps): ReactNode {
  const element = useRef<ComponentRef<typeof Text> & HTMLElement>(null);

  useAnimatedReaction(
    () => content.get(),
    ({ text, lines, isCut, fontSize }) => {
      if (!element.current) return;
      element.current.textContent = isCut ? lines.join("\n") : text;
      element.current.style.fontSize = `${fontSize}px`;
    },
  );

  return <Text ref={element} style={styles.text} />;
}

const styles = StyleSheet.create({
  text: { fontWeight: "700", textAlign: "center", color: colors.navy },
});
