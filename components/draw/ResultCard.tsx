import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import Tappable from "@/components/Tappable";
import {
  TIGHT_TEXT_SCALE,
  colors,
  layout,
  radii,
  shadows,
  spacing,
  typography,
} from "@/constants/theme";
import { isEnoughToDraw } from "@/lib/groups";
import { drawText } from "@/locales/en/draw";

import CardAction from "./CardAction";
import ResultLabel from "./ResultLabel";

interface ResultCardProps {
  labels: string[];
  winnerLabel: string | undefined;
  isDrawing: boolean;
  removedCount: number;
  onDrawAgain: () => void;
  onRemove: () => void;
  onPutBack: () => void;
  onShowHistory: () => void;
}

/** Always the same size for a group, with or without a result. */
export default function ResultCard({
  labels,
  winnerLabel,
  isDrawing,
  removedCount,
  onDrawAgain,
  onRemove,
  onPutBack,
  onShowHistory,
}: ResultCardProps): ReactNode {
  // Enabled through a draw, which ignores them, so that they keep the keyboard's focus.
  const hasResult = winnerLabel !== undefined || isDrawing;
  const canRemove = isEnoughToDraw(labels.length - 1);

  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.caption}>
          {drawText.result}
        </Text>
        {removedCount > 0 && (
          <Tappable onPress={onPutBack} style={styles.putBack}>
            <Icon name="rotate-ccw" size={14} color={colors.onNavy} />
            <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.putBackLabel}>
              {drawText.putBack(removedCount)}
            </Text>
          </Tappable>
        )}
        <IconButton
          bare
          icon="clock"
          color={colors.onNavy}
          label={drawText.history}
          onPress={onShowHistory}
        />
      </View>
      <ResultLabel
        labels={labels}
        label={winnerLabel}
        placeholder={isDrawing ? drawText.drawing : drawText.noResult}
      />
      <View style={styles.actions}>
        <CardAction
          repeats
          label={drawText.drawAgain}
          disabled={!hasResult}
          onPress={onDrawAgain}
          style={styles.again}
        />
        <CardAction
          label={drawText.removeAndDraw}
          reason={canRemove ? undefined : drawText.cannotRemove}
          disabled={!hasResult || !canRemove}
          onPress={onRemove}
          style={styles.remove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.navy,
  },
  top: { ...layout.row, marginRight: -spacing.md, marginBottom: -spacing.md },
  caption: { ...typography.caption, flex: 1, color: colors.onNavyMuted },
  putBack: { ...layout.row, flexShrink: 1, gap: spacing.xs, paddingHorizontal: spacing.sm },
  putBackLabel: { flexShrink: 1, fontSize: 13, fontWeight: "600", color: colors.onNavy },
  actions: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.sm },
  again: { flex: 1, minWidth: 84 },
  remove: { flex: 2.6 },
});
