import type { SharedValue } from "react-native-reanimated";

import type { SpinControls } from "./SpinGestures";

/** What the wheel and the reel both take. */
export interface SurfaceProps {
  labels: string[];
  winner: number | null;
  width: number;
  height: number;
  position: SharedValue<number>;
  controls: SpinControls;
}
