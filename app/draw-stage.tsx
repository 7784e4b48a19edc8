import { type ReactNode, useCallback, useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import DrawSurface from "@/components/draw/DrawSurface";
import ModeControl from "@/components/draw/ModeControl";
import WheelLimitHint from "@/components/draw/WheelLimitHint";
import IconTile from "@/components/IconTile";
import ListRow from "@/components/ListRow";
import Page from "@/components/Page";
import { useIsShortScreen } from "@/components/useIsShortScreen";
import { layout, spacing } from "@/constants/theme";
import { useDraw } from "@/hooks/useDraw";
import { fitsWheel, isEnoughToDraw, type OpenGroup } from "@/lib/groups";
import { drawText } from "@/locales/en/draw";
import type { DrawMode } from "@/protocol/records";
import { preferMode } from "@/store/groups.store";
import { isStill } from "@/store/phase.store";

import DrawResult from "./draw-result";

interface DrawStageProps {
  current: OpenGroup;
  onEdit: () => void;
}

export default function DrawStage({ current, onEdit }: DrawStageProps): ReactNode {
  const { group, options } = current;
  const { mode, motion, isDrawing, winner, draw, removeAndDraw } = useDraw(current);
  const { position, rest, flick, grip } = motion;
  const isShort = useIsShortScreen();
  const labels = useMemo(() => options.map(({ label }) => label), [options]);
  const selectMode = useCallback(
    (next: DrawMode) => isStill() && preferMode(group.id, next),
    [group.id],
  );
  const canDraw = isEnoughToDraw(options.length);
  // The surface renders later than the card, so that it does not hold up the first frame of a spin.
  const markedWinner = useDeferredValue(winner);

  // On a short screen these two share a row, to leave the wheel its room.
  const modeControl = (
    <ModeControl mode={mode} fitsWheel={fitsWheel(options)} onSelect={selectMode} />
  );
  const drawButton = <Button repeats label={drawText.draw} disabled={!canDraw} onPress={draw} />;

  return (
    <Page contentContainerStyle={isShort ? styles.shortPage : styles.page}>
      {!isShort && modeControl}
      {!fitsWheel(options) && <WheelLimitHint />}
      <DrawSurface
        mode={mode}
        labels={labels}
        emoji={group.emoji}
        winner={markedWinner}
        position={position}
        rest={rest}
        flick={flick}
        grip={grip}
        onTap={draw}
      />
      {canDraw ? (
        <DrawResult
          current={current}
          labels={labels}
          winner={winner}
          isDrawing={isDrawing}
          onDraw={draw}
          onRemove={removeAndDraw}
        />
      ) : (
        <ListRow
          outlined
          leading={<IconTile icon="edit-2" tone="amber" />}
          title={drawText.tooFew}
          detail={drawText.tooFewDetail}
          onPress={onEdit}
        />
      )}
      {isShort ? (
        <View style={styles.sharedRow}>
          <View style={layout.fill}>{modeControl}</View>
          <View style={styles.drawCell}>{drawButton}</View>
        </View>
      ) : (
        drawButton
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: spacing.md },
  shortPage: { gap: spacing.xs + 2, paddingVertical: spacing.xs + 2 },
  sharedRow: { ...layout.row, gap: spacing.sm },
  drawCell: { width: "42%" },
});
