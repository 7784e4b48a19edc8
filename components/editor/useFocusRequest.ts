import { type ComponentRef, type RefObject, useEffect, useRef } from "react";
import type { TextInput } from "react-native";

type Input = ComponentRef<typeof TextInput>;

/** A ref for a text field, which takes the cursor each time `request` is a new object. */
export function useFocusRequest(request: object | null): RefObject<Input | null> {
  const input = useRef<Input>(null);
  useEffect(() => {
    if (request) input.current?.focus();
  }, [request]);
  return input;
}
