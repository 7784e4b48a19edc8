import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import FieldError from "@/components/FieldError";
import { selfContained } from "@/components/web-layers";
import { colors, layout, radii, spacing } from "@/constants/theme";
import { makeWay } from "@/lib/row-drag";

import DragHandle from "./DragHandle";
import RowField, { FIELD_HEIGHT, type RowFieldProps } from "./RowField";
import SwipeToDelete from "./SwipeToDelete";
import type { RowList } from "./useRowList";

interface OptionRowProps extends Omit<RowFieldProps, "onFocusChange"> {
  id: string;
  list: RowList;
  color: string;
  error: string | undefined;
  onDelete: () => void;
  onOpenMenu: () => void;
}

export default function OptionRow({
  id,
  index,
  list,
  color,
  error,
  onDelete,
  onOpenMenu,
  ...field
}: OptionRowProps): ReactNode {
  const { drag, offset } = list;
  const displacement = useAnimatedStyle(() => {
    const held = drag.get();
    const isInHand = held?.from === index;
    const translateY = isInHand ? offset.get() : held ? makeWay(index, held) : 0;
    return { zIndex: isInHand ? 1 : 0, opacity: isInHand ? 0.9 : 1, transform: [{ translateY }] };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => list.reportHeight(id, nativeEvent.layout.height)}
      style={[styles.row, error === undefined && selfContained(FIELD_HEIGHT + 1), displacement]}
    >
      <SwipeToDelete onDelete={onDelete}>
        <View style={styles.line}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <RowField
            {...field}
            index={index}
            onFocusChange={(isFocused) => list.reportFocus(isFocused ? id : null)}
          />
          <DragHandle index={index} list={list} onPress={onOpenMenu} />
        </View>
        {error !== undefined && <FieldError message={error} style={styles.error} />}
      </SwipeToDelete>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.track },
  line: { ...layout.row, gap: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
