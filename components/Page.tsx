import type { ComponentRef, ReactNode, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { layout, spacing } from "@/constants/theme";

interface PageProps extends ScrollViewProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** The padded column that a screen's content scrolls in. */
export default function Page({ contentContainerStyle, ...props }: PageProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...layout.column, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
