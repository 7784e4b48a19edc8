import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import EmojiBadge from "@/components/EmojiBadge";
import IconButton from "@/components/IconButton";
import { useIsShortScreen } from "@/components/useIsShortScreen";
import { TIGHT_TEXT_SCALE, colors, layout, spacing, typography } from "@/constants/theme";
import { DEFAULT_EMOJI, type GroupContents } from "@/lib/groups";
import { commonText } from "@/locales/en/common";
import { drawText } from "@/locales/en/draw";

interface DrawHeaderProps {
  current: GroupContents | null;
  onEdit: () => void;
  onOpenSettings: () => void;
}

export default function DrawHeader({
  current,
  onEdit,
  onOpenSettings,
}: DrawHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isShort = useIsShortScreen();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, { minHeight: isShort ? 56 : 72 }]}>
        <EmojiBadge emoji={current?.group.emoji ?? DEFAULT_EMOJI} size={44} />
        <View style={layout.fill}>
          <Text
            role="heading"
            aria-level={1}
            numberOfLines={current ? 1 : 2}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={typography.title}
          >
            {current?.group.name ?? commonText.appName}
          </Text>
          {current && (
            <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={typography.detail}>
              {drawText.optionCount(current.options.length)}
            </Text>
          )}
        </View>
        {current && <IconButton icon="edit-2" label={drawText.editGroup} onPress={onEdit} />}
        <IconButton icon="settings" label={drawText.settings} onPress={onOpenSettings} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.header,
  },
  row: { ...layout.column, ...layout.row, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
