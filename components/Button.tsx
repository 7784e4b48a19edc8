import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { colors, layout, radii, shadows, spacing } from "@/constants/theme";

import Icon, { type IconName } from "./Icon";
import Tappable, { type TappableProps } from "./Tappable";

interface ButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
}

const INKS = {
  primary: colors.onNavy,
  secondary: colors.navy,
  danger: colors.onNavy,
  plain: colors.navy,
};

export default function Button({
  label,
  variant = "primary",
  icon,
  style,
  ...props
}: ButtonProps): ReactNode {
  const ink = props.disabled ? colors.textSecondary : INKS[variant];
  const isGreyed = props.disabled && variant !== "plain";

  return (
    <Tappable style={[styles.button, isGreyed ? styles.greyed : styles[variant], style]} {...props}>
      {icon && <Icon name={icon} color={ink} size={18} />}
      <Text style={[styles.label, { color: ink }]}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  primary: { backgroundColor: colors.navy, ...shadows.button },
  secondary: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.danger },
  plain: {},
  greyed: { backgroundColor: colors.divider },
  label: { flexShrink: 1, fontSize: 16, fontWeight: "700", textAlign: "center" },
});
