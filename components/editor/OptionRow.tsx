import type { ReactNode } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import FieldError from "@/components/FieldError";
import { colors, layout, radii, spacing, typography } from "@/constants/theme";
import { makeWay } from "@/lib/row-drag";
import { editorText } from "@/locales/en/editor";

import DragHandle from "./DragHandle";
import SwipeToDelete from "./SwipeToDelete";
import { useFocusRequest } from "./useFocusRequest";
import type { RowList } from "./useRowList";

/** react-native-web has no `submitBehavior`. */
const WEB_PROPS = Platform.select({ web: { blurOnSubmit: false } });

interface OptionRowProps {
  id: string;
  index: number;
  list: RowList;
  label: string;
  color: string;
  error: string | undefined;
  focusRequest: object | null;
  onChange: (label: string) => void;
  onSubmit: () => void;
  onDelete: () => void;
  onOpenMenu: () => void;
}

export default function OptionRow({
  id,
  index,
  list,
  label,
  color,
  error,
  focusRequest,
  onChange,
  onSubmit,
  onDelete,
  onOpenMenu,
}: OptionRowProps): ReactNode {
  const input = useFocusRequest(focusRequest);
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
      style={[styles.row, displacement]}
    >
      <SwipeToDelete onDelete={onDelete}>
        <View style={styles.line}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <TextInput
            ref={input}
            aria-label={editorText.option(index + 1)}
            value={label}
            placeholder={editorText.optionPlaceholder}
            placeholderTextColor={colors.placeholder}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={onChange}
            onSubmitEditing={onSubmit}
            onFocus={() => list.reportFocus(id)}
            onBlur={() => list.reportFocus(null)}
            style={styles.input}
            {...WEB_PROPS}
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
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    outlineColor: colors.navy,
    outlineOffset: -4,
  },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
