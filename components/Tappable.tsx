import type { ComponentRef, ReactNode, Ref } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { TOUCH_TARGET } from "@/constants/theme";

import { shieldTap } from "./TapShield";

export interface TappableProps extends Omit<PressableProps, "style"> {
  /** For a button that is meant to be tapped quickly, again and again. */
  repeats?: boolean;
  ref?: Ref<ComponentRef<typeof View>>;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export default function Tappable({ style, repeats, onPress, ...props }: TappableProps): ReactNode {
  // In a browser, Space presses only buttons by itself; radios, tabs and checkboxes need it too.
  const spaceKey = Platform.select<object>({
    web: {
      onKeyDown(event: GestureResponderEvent & { key: string }) {
        if (event.key !== " " || !props.role || props.disabled) return;
        event.preventDefault();
        onPress?.(event);
      },
    },
  });

  function press(event: GestureResponderEvent): void {
    if (!repeats && !props.role) shieldTap(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={press}
      {...spaceKey}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
