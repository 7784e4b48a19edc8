import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { colors, layout, radii, shadows, spacing, typography } from "@/constants/theme";
import { commonText } from "@/locales/en/common";

import Button from "./Button";
import IconButton from "./IconButton";
import { useAnnouncement } from "./useAnnouncement";

type NoticeProps = ToastConfigParams<{ retry?: () => void }>;

function Notice({ text1, props: { retry }, hide }: NoticeProps): ReactNode {
  useAnnouncement(text1);
  return (
    <View role="alert" style={[styles.notice, !retry && styles.passing]}>
      <View style={layout.row}>
        <Text style={styles.message}>{text1}</Text>
        {retry && (
          <IconButton
            bare
            icon="x"
            color={colors.onNavy}
            label={commonText.close}
            onPress={() => hide()}
          />
        )}
      </View>
      {retry && (
        <Button
          label={commonText.tryAgain}
          variant="secondary"
          onPress={retry}
          style={styles.retry}
        />
      )}
    </View>
  );
}

// The library only moves a hidden notice off screen, where a screen reader would still find it.
const CONFIG: ToastConfig = {
  success: (notice) => notice.isVisible && <Notice {...notice} />,
};

/** Where the notice service's messages appear: below the header, clear of the keyboard. */
export default function Notices(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 64} />;
}

const styles = StyleSheet.create({
  notice: {
    ...shadows.button,
    width: "92%",
    maxWidth: 480,
    borderRadius: radii.lg,
    backgroundColor: colors.text,
  },
  passing: { pointerEvents: "none" },
  message: {
    ...typography.detail,
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.onNavy,
  },
  retry: { margin: spacing.md, marginTop: 0 },
});
