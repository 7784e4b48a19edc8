import { type ComponentRef, type RefObject, useEffect, useRef } from "react";
import { Keyboard, Platform, type TextInput } from "react-native";

type Input = ComponentRef<typeof TextInput>;

/**
 * A phone opens its keyboard only for a field that is already in the active window. A new row takes
 * a few frames to get there; with no keyboard up, a screen or a sheet may be changing too.
 */
const ATTACH_MS = { row: 50, screen: 250 };

/** A ref for a text field, which takes the cursor each time `request` is a new object. */
export function useFocusRequest(request: object | null): RefObject<Input | null> {
  const input = useRef<Input>(null);

  useEffect(() => {
    if (!request) return;
    const focus = (): void => input.current?.focus();
    if (Platform.OS === "web") return focus();
    const timer = setTimeout(focus, Keyboard.isVisible() ? ATTACH_MS.row : ATTACH_MS.screen);
    return () => clearTimeout(timer);
  }, [request]);

  return input;
}
