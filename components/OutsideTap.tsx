import { type ReactNode, useRef } from "react";
import { Pressable, StyleSheet } from "react-native";

interface OutsideTapProps {
  onPress: () => void;
}

/** Catches taps beside a sheet or menu. Screen readers and keyboards have its Close button. */
export default function OutsideTap({ onPress }: OutsideTapProps): ReactNode {
  // A browser can send the end of the long press that opened a menu here, as a click.
  const beganHere = useRef(false);

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPressIn={() => (beganHere.current = true)}
      onPress={() => beganHere.current && onPress()}
      style={[StyleSheet.absoluteFill, styles.unmarked]}
    />
  );
}

const styles = StyleSheet.create({
  unmarked: { outlineWidth: 0, outlineStyle: "solid" },
});
