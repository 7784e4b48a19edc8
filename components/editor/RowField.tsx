import { type ReactNode, useState } from "react";
import { Platform, Pressable, StyleSheet, TextInput, View } from "react-native";

import { colors, layout, radii, spacing, typography } from "@/constants/theme";
import { editorText } from "@/locales/en/editor";

import { useFocusRequest } from "./useFocusRequest";

export const FIELD_HEIGHT = 52;

/** react-native-web has no `submitBehavior`. */
const WEB_PROPS = Platform.select({ web: { blurOnSubmit: false } });

export interface RowFieldProps {
  index: number;
  label: string;
  focusRequest: object | null;
  onChange: (label: string) => void;
  onSubmit: () => void;
  onFocusChange: (isFocused: boolean) => void;
}

export default function RowField({
  index,
  label,
  focusRequest,
  onChange,
  onSubmit,
  onFocusChange,
}: RowFieldProps): ReactNode {
  const input = useFocusRequest(focusRequest);
  const [isFocused, setFocused] = useState(false);

  function changeFocus(next: boolean): void {
    setFocused(next);
    onFocusChange(next);
  }

  return (
    <View style={layout.fill}>
      <TextInput
        ref={input}
        aria-label={editorText.option(index + 1)}
        value={label}
        placeholder={editorText.optionPlaceholder}
        placeholderTextColor={colors.placeholder}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={styles.input}
        {...WEB_PROPS}
      />
      {/* An Android field claims every touch that lands on it, which would cancel the row's swipe. */}
      {Platform.OS === "android" && !isFocused && (
        <Pressable
          testID="row-cover"
          aria-hidden
          focusable={false}
          accessible={false}
          onPress={() => input.current?.focus()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    outlineColor: colors.navy,
    outlineOffset: -4,
  },
});
