import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import IconButton from "@/components/IconButton";
import { colors } from "@/constants/theme";
import { editorText } from "@/locales/en/editor";

import type { RowList } from "./useRowList";

const SLOP = 4;
/** A browser follows the end of a mouse drag with a click. */
const CLICK_AFTER_DROP_MS = 200;

interface DragHandleProps {
  index: number;
  list: RowList;
  /** A tap, the keyboard and screen readers get a menu in place of the drag. */
  onPress: () => void;
}

export default function DragHandle({
  index,
  list: { lift, dragBy, drop },
  onPress,
}: DragHandleProps): ReactNode {
  const touchedY = useSharedValue(0);
  const droppedAt = useSharedValue(0);
  const drag = usePanGesture({
    activeOffsetY: [-SLOP, SLOP],
    onBegin: ({ absoluteY }) => touchedY.set(absoluteY),
    onActivate: () => lift(index),
    onUpdate: ({ absoluteY }) => dragBy(absoluteY - touchedY.get()),
    onDeactivate: ({ canceled }) => {
      droppedAt.set(Date.now());
      drop(canceled);
    },
  });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <IconButton
          bare
          icon="menu"
          color={colors.textSecondary}
          label={editorText.handle(index + 1)}
          onPress={() => Date.now() - droppedAt.get() > CLICK_AFTER_DROP_MS && onPress()}
        />
      </View>
    </GestureDetector>
  );
}
