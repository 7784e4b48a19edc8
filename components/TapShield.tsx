import type { ReactNode } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 350;
const SIZE = 64;

const useSpot = create<{ spot: { left: number; top: number } | null }>(() => ({ spot: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Covers the place of a tap for a moment. A press by keyboard has no place. */
export function shieldTap(event: GestureResponderEvent | undefined): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  useSpot.setState({ spot: { left: pageX - SIZE / 2, top: pageY - SIZE / 2 } });
  clearTimeout(timer);
  timer = setTimeout(() => useSpot.setState({ spot: null }), DOUBLE_TAP_MS);
}

/**
 * Takes the second half of a double tap, which would otherwise land on whatever the first half
 * brought up: Delete on its own confirmation, say. Each window needs one, above its content.
 */
export default function TapShield(): ReactNode {
  const spot = useSpot((state) => state.spot);
  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  // Android's gestures pass through a view that has no background at all.
  shield: { position: "absolute", width: SIZE, height: SIZE, backgroundColor: "transparent" },
});
