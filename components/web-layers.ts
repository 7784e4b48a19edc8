import { Platform } from "react-native";

/** Has a browser paint a view apart from the page, so that moving it repaints nothing. */
export const ownLayer = Platform.select<object>({
  web: { willChange: "transform", contain: "layout" },
  default: {},
});

/** Has a browser lay out and paint a view by itself when its text changes. */
export const selfContained = Platform.select<object>({ web: { contain: "content" }, default: {} });
