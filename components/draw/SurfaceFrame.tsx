import { type ReactNode, useState } from "react";
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from "react-native";

import { layout } from "@/constants/theme";

const MIN_HEIGHT = 200;

interface SurfaceFrameProps {
  /** What a screen reader hears in place of the picture. */
  description: string;
  children: (size: Pick<LayoutRectangle, "width" | "height">) => ReactNode;
}

/** Takes the room that the controls leave, and tells the wheel or reel how much that is. */
export default function SurfaceFrame({ description, children }: SurfaceFrameProps): ReactNode {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const { fontScale } = useWindowDimensions();

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => {
        // A browser reports no size while another screen covers this one.
        if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout);
      }}
      style={[layout.fill, { minHeight: MIN_HEIGHT * Math.min(1.4, fontScale) }]}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
        {size && children({ width: size.width, height: size.height })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the turning wheel's box would otherwise make the page scrollable.
  clip: { ...layout.centred, overflow: "hidden" },
});
