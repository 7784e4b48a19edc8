import { Platform } from "react-native";

/** Has a browser paint a view apart from the page, so that moving it repaints nothing. */
export const ownLayer = Platform.select<object>({
  web: { willChange: "transform", contain: "layout" },
  default: {},
});
