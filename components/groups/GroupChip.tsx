import { type ComponentRef, memo, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, Text, type View } from "react-native";

import Tappable from "@/components/Tappable";
import { TIGHT_TEXT_SCALE, colors, layout, radii, spacing } from "@/constants/theme";
import { groupsText } from "@/locales/en/groups";
import type { Group } from "@/protocol/records";

/** VoiceOver has no trait for a tab, and would read the chip as plain text. */
const ROLE = Platform.OS === "ios" ? "button" : "tab";
const ACTIONS = [{ name: "longpress", label: groupsText.more }];

interface GroupChipProps {
  group: Group;
  isSelected: boolean;
  ref?: Ref<ComponentRef<typeof View>>;
  onSelect: (group: Group) => void;
  onOpenMenu: (group: Group) => void;
}

function GroupChip({ group, isSelected, ref, onSelect, onOpenMenu }: GroupChipProps): ReactNode {
  // In a browser, the right button and the keyboard's menu key stand for a long press.
  const contextMenu = Platform.select({
    web: {
      onContextMenu(event: Event) {
        event.preventDefault();
        onOpenMenu(group);
      },
    },
  });

  return (
    <Tappable
      ref={ref}
      role={ROLE}
      aria-selected={isSelected}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onOpenMenu(group)}
      onPress={() => onSelect(group)}
      {...contextMenu}
      onLongPress={() => onOpenMenu(group)}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        numberOfLines={1}
        selectable={false}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={[styles.label, isSelected && styles.selectedLabel]}
      >
        {group.emoji} {group.name}
      </Text>
    </Tappable>
  );
}

export default memo(GroupChip);

const styles = StyleSheet.create({
  chip: {
    ...layout.centred,
    maxWidth: 200,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  label: { maxWidth: "100%", fontSize: 14, fontWeight: "600", color: colors.text },
  selectedLabel: { color: colors.onNavy },
});
