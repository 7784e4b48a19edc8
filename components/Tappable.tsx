import type { ComponentRef, ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { TOUCH_TARGET } from "@/constants/theme";

export interface TappableProps extends Omit<PressableProps, "style"> {
  ref?: Ref<ComponentRef<typeof View>>;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export default function Tappable({ style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
