import { Platform, type ViewStyle } from "react-native";

/** Has a browser paint a view once and then only move it, as phones do with any transform. */
export const movingLayer = Platform.select({ web: { willChange: "transform" } }) as
  ViewStyle | undefined;
