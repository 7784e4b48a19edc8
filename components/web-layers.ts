import { Platform } from "react-native";

/** Has a browser paint a view apart from the page, so that moving it repaints nothing. */
export const ownLayer = Platform.select<object>({
  web: { willChange: "transform", contain: "layout" },
  default: {},
});

/** Tells a browser a view's height, so that changing its text lays out nothing around it. */
export const selfContained = (height: number): object =>
  Platform.select<object>({ web: { contain: "strict", height }, default: {} });
