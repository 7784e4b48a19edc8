import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { TIGHT_TEXT_SCALE, typography } from "@/constants/theme";
import { MAX_WHEEL_OPTIONS } from "@/lib/groups";
import { drawText } from "@/locales/en/draw";

export default function WheelLimitHint(): ReactNode {
  return (
    <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.hint}>
      {drawText.wheelLimit(MAX_WHEEL_OPTIONS)}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { ...typography.detail, fontSize: 13, lineHeight: 16, textAlign: "center" },
});
