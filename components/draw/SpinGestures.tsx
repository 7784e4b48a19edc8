import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import {
  GestureDetector,
  type PanGestureActiveEvent,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import type { Grip } from "@/lib/draw/motion";

/** In points a second. */
const FLICK_SPEED = 300;
/** A finger that has rested this long is not flicking, whatever its last speed was. */
const REST_MS = 120;
/** Less than a scroll view's, so that the surface wins the touch. */
const DRAG_DISTANCE = 6;

export interface SpinControls {
  /** False when there is nothing to draw from. */
  enabled: boolean;
  grip: Grip;
  onTap: () => void;
}

interface SpinGesturesProps extends SpinControls {
  /** Worklets that read a touch as a change of position, and as a speed along the surface. */
  travelOf: (touch: PanGestureActiveEvent) => number;
  speedOf: (touch: PanGestureActiveEvent) => number;
  style: ViewStyle;
  children: ReactNode;
}

/** Of a flick, only the direction is passed on, so no gesture can influence the winner. */
export default function SpinGestures({
  enabled,
  grip,
  onTap,
  travelOf,
  speedOf,
  style,
  children,
}: SpinGesturesProps): ReactNode {
  const { take, moveBy, release } = grip;
  const movedAt = useSharedValue(0);
  const pan = usePanGesture({
    testID: "spin",
    enabled,
    minDistance: DRAG_DISTANCE,
    onActivate: () => take(),
    onUpdate: (touch) => {
      movedAt.set(Date.now());
      moveBy(travelOf(touch));
    },
    onDeactivate: (touch) => {
      const speed = touch.canceled || Date.now() - movedAt.get() > REST_MS ? 0 : speedOf(touch);
      if (Math.abs(speed) < FLICK_SPEED) release(null);
      else release(speed > 0 ? 1 : -1);
    },
  });
  const tap = useTapGesture({ enabled, runOnJS: true, onActivate: () => onTap() });

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
