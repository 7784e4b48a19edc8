import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, Text, View } from "react-native";
import Animated from "react-native-reanimated";

import Button from "@/components/Button";
import { colors, layout, radii, shadows, spacing, typography } from "@/constants/theme";
import { editorText } from "@/locales/en/editor";
import { MAX_OPTIONS } from "@/protocol/limits";

import { type RowList, useRowList } from "./useRowList";

/** A screenful shows at once; the rest of a long group follows without holding it up. */
const FIRST_ROWS = 14;

interface OptionListProps {
  rowIds: string[];
  header: ReactNode;
  footer: ReactNode;
  renderRow: (id: string, index: number, list: RowList) => ReactNode;
  onMove: (from: number, to: number) => void;
  onAdd: () => void;
}

export default function OptionList({
  rowIds,
  header,
  footer,
  renderRow,
  onMove,
  onAdd,
}: OptionListProps): ReactNode {
  const { list, scroller, onViewportLayout, onHeaderLayout } = useRowList(rowIds, onMove);
  const shownCount = useDeferredValue(Infinity, FIRST_ROWS);
  const isFull = rowIds.length >= MAX_OPTIONS;

  return (
    <Animated.ScrollView
      ref={scroller}
      // On iOS, the row is scrolled to while the view is still shrinking for the keyboard.
      scrollToOverflowEnabled
      keyboardShouldPersistTaps="handled"
      onLayout={onViewportLayout}
      contentContainerStyle={styles.content}
    >
      <View onLayout={onHeaderLayout} style={styles.header}>
        {header}
      </View>
      <View style={styles.card}>
        {rowIds.slice(0, shownCount).map((id, index) => renderRow(id, index, list))}
        <Button
          label={editorText.addOption}
          icon="plus"
          variant="plain"
          disabled={isFull}
          onPress={onAdd}
          style={styles.add}
        />
        {isFull && <Text style={styles.full}>{editorText.full}</Text>}
      </View>
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.column, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  card: {
    ...shadows.card,
    overflow: "hidden",
    marginBottom: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  full: { ...typography.detail, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  add: { justifyContent: "flex-start" },
});
