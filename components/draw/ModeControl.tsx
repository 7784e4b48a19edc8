import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import Segments from "@/components/Segments";
import { spacing, TIGHT_TEXT_SCALE, typography } from "@/constants/theme";
import { MAX_WHEEL_OPTIONS } from "@/lib/groups";
import { drawText } from "@/locales/en/draw";
import type { DrawMode } from "@/protocol/records";

interface ModeControlProps {
  mode: DrawMode;
  optionCount: number;
  onSelect: (mode: DrawMode) => void;
}

function ModeControl({ mode, optionCount, onSelect }: ModeControlProps): ReactNode {
  const isWheelFull = optionCount > MAX_WHEEL_OPTIONS;
  return (
    <View>
      <Segments
        label={drawText.mode}
        segments={[
          { value: "wheel", label: drawText.modes.wheel, disabled: isWheelFull },
          { value: "scroll", label: drawText.modes.scroll },
        ]}
        selected={mode}
        onSelect={(value) => value !== mode && onSelect(value)}
      />
      {isWheelFull && (
        <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.hint}>
          {drawText.wheelLimit(MAX_WHEEL_OPTIONS)}
        </Text>
      )}
    </View>
  );
}

export default memo(ModeControl);

const styles = StyleSheet.create({
  hint: { ...typography.detail, marginTop: spacing.xs, fontSize: 13, textAlign: "center" },
});
