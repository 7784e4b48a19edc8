import { type ReactNode, useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import ModeControl from "@/components/draw/ModeControl";
import Reel from "@/components/draw/Reel";
import SurfaceFrame from "@/components/draw/SurfaceFrame";
import Wheel from "@/components/draw/Wheel";
import IconTile from "@/components/IconTile";
import ListRow from "@/components/ListRow";
import Page from "@/components/Page";
import { useIsShortScreen } from "@/components/useIsShortScreen";
import { layout, spacing } from "@/constants/theme";
import { useDraw } from "@/hooks/useDraw";
import { MIN_DRAW_OPTIONS, type OpenGroup } from "@/lib/groups";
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
  const canDraw = options.length >= MIN_DRAW_OPTIONS;
  const surface = {
    labels,
    winner,
    position,
    controls: { enabled: canDraw, grip, onTap: draw },
  };

  // On a short screen these two share a row, to leave the wheel its room.
  const modeControl = (
    <ModeControl mode={mode} optionCount={options.length} onSelect={selectMode} />
  );
  const drawButton = <Button label={drawText.draw} disabled={!canDraw} onPress={draw} />;

  return (
    <Page contentContainerStyle={isShort ? styles.shortPage : styles.page}>
      {!isShort && modeControl}
      <SurfaceFrame description={drawText.describeSurface(drawText.surface[mode], labels)}>
        {(size) =>
          mode === "wheel" ? (
            <Wheel {...surface} {...size} emoji={group.emoji} rest={rest} flick={flick} />
          ) : (
            <Reel {...surface} {...size} />
          )
        }
      </SurfaceFrame>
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
