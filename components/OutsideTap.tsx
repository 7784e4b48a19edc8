import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

interface OutsideTapProps {
  onPress: () => void;
}

/** Catches taps beside a sheet or menu. Screen readers and keyboards have its Close button. */
export default function OutsideTap({ onPress }: OutsideTapProps): ReactNode {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.unmarked]}
    />
  );
}

const styles = StyleSheet.create({
  unmarked: { outlineWidth: 0, outlineStyle: "solid" },
});
