import type { SharedValue } from "react-native-reanimated";

import type { Spin } from "@/lib/draw/motion";

import type { SpinControls } from "./SpinGestures";

/** What the wheel and the reel both take. */
export interface SurfaceProps {
  labels: string[];
  winner: number | null;
  width: number;
  height: number;
  position: SharedValue<number>;
  spin: SharedValue<Spin | null>;
  controls: SpinControls;
}
