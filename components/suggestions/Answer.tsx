import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/components/useAnnouncement";
import { spacing } from "@/constants/theme";

interface AnswerProps {
  announcement: string | undefined;
  /** Called once, with how far to scroll the page to bring the answer to its top. */
  onPlaced: (offset: number) => void;
  children: ReactNode;
}

/** Holds a list or a failure, which on a small phone starts below the fold. Key it per answer. */
export default function Answer({ announcement, onPlaced, children }: AnswerProps): ReactNode {
  const isPlaced = useRef(false);
  useAnnouncement(announcement);

  function place({ nativeEvent }: LayoutChangeEvent): void {
    if (isPlaced.current) return;
    isPlaced.current = true;
    // The scroll view learns its new height a frame after its content does.
    requestAnimationFrame(() => onPlaced(nativeEvent.layout.y - spacing.md));
  }

  return (
    <View onLayout={place} style={styles.answer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.md },
});
