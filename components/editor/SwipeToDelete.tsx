import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import IconButton from "@/components/IconButton";
import { colors } from "@/constants/theme";
import { editorText } from "@/locales/en/editor";

const BUTTON_WIDTH = 72;
const DELETE_DISTANCE = 180;
const SLOP = 12;

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** A short swipe to the left shows a Delete button; a long one deletes. */
export default function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const shift = useSharedValue(0);
  // Rendered only when it can be seen, or every row would add a hidden stop for screen readers.
  const [showsButton, setShowsButton] = useState(false);

  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    // @ts-expect-error Lets a browser scroll from a row. The typed prop on the detector is overwritten.
    touchAction: "pan-y",
    onActivate: () => scheduleOnRN(setShowsButton, true),
    onUpdate: ({ changeX }) => shift.set(Math.min(0, shift.get() + changeX)),
    onDeactivate: ({ canceled }) => {
      const distance = canceled ? 0 : -shift.get();
      if (distance > DELETE_DISTANCE) return scheduleOnRN(onDelete);
      const staysOpen = distance > BUTTON_WIDTH / 2;
      shift.set(
        withTiming(staysOpen ? -BUTTON_WIDTH : 0, { duration: 150 }, (finished) => {
          if (finished) scheduleOnRN(setShowsButton, staysOpen);
        }),
      );
    },
  });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        {showsButton && (
          <View style={[StyleSheet.absoluteFill, styles.ground]}>
            <IconButton
              bare
              icon="trash-2"
              color={colors.onNavy}
              label={editorText.delete}
              onPress={onDelete}
              style={styles.button}
            />
          </View>
        )}
        <Animated.View style={[styles.front, slide]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ground: { alignItems: "flex-end", backgroundColor: colors.danger },
  button: { flex: 1, width: BUTTON_WIDTH },
  front: { backgroundColor: colors.card },
});
