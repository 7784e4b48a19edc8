import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import Tappable, { type TappableProps } from "@/components/Tappable";
import { colors, layout, radii, spacing, TIGHT_TEXT_SCALE } from "@/constants/theme";

interface CardActionProps extends Omit<TappableProps, "children"> {
  label: string;
  /** Why it is disabled. */
  reason?: string;
}

/** A button on the navy result card. */
export default function CardAction({ label, reason, style, ...props }: CardActionProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={reason}
      style={[styles.action, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Text
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={[styles.label, props.disabled && styles.muted]}
      >
        {label}
      </Text>
      {reason !== undefined && (
        <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={[styles.reason, styles.muted]}>
          {reason}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    ...layout.centred,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.raisedOnNavy,
    backgroundColor: colors.raisedOnNavy,
  },
  disabled: { backgroundColor: colors.navy },
  label: { fontSize: 12, fontWeight: "600", textAlign: "center", color: colors.onNavy },
  reason: { fontSize: 11, textAlign: "center" },
  muted: { color: colors.onNavyMuted },
});
