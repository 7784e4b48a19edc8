import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { selfContained } from "@/components/web-layers";
import { modulo } from "@/lib/draw/motion";
import { type CellContent, stepInSlot } from "@/lib/draw/reel";

import ReelText from "./ReelText";

const BLANK: CellContent = { text: "", lines: [], fontSize: 1, width: 0, height: 0, isCut: false };

interface ReelCellProps {
  slot: number;
  slotCount: number;
  height: number;
  contents: CellContent[];
  middleStep: DerivedValue<number>;
}

/** When it leaves the window, a cell jumps to the other end and takes the next label. */
function ReelCell({ slot, slotCount, height, contents, middleStep }: ReelCellProps): ReactNode {
  const step = useDerivedValue(() => stepInSlot(slot, slotCount, middleStep.get()));
  const content = useDerivedValue(() => contents[modulo(step.get(), contents.length)] ?? BLANK);
  const placement = useAnimatedStyle(() => ({ transform: [{ translateY: step.get() * height }] }));

  return (
    <Animated.View
      testID="reel-cell"
      style={[styles.cell, { height }, selfContained(height), placement]}
    >
      <ReelText content={content} />
    </Animated.View>
  );
}

export default memo(ReelCell);

const styles = StyleSheet.create({
  cell: { position: "absolute", left: 0, right: 0, justifyContent: "center" },
});
