import type { ReactNode } from "react";
import { Platform, Switch } from "react-native";

import { colors, spacing } from "@/constants/theme";

import ListRow, { type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Omit<ListRowProps, "onPress" | "trailing"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const WEB_LOOK = Platform.select({
  web: { activeThumbColor: colors.card, style: { width: 52, height: 28 } },
});

export default function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          hitSlop={spacing.md}
          trackColor={{ true: colors.navy, false: colors.controlEdge }}
          thumbColor={colors.card}
          {...WEB_LOOK}
        />
      }
    />
  );
}
