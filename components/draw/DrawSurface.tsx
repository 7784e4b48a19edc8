import { memo, type ReactNode } from "react";

import { isEnoughToDraw } from "@/lib/groups";
import { drawText } from "@/locales/en/draw";
import type { DrawMode } from "@/protocol/records";

import Reel from "./Reel";
import type { SpinControls } from "./SpinGestures";
import SurfaceFrame from "./SurfaceFrame";
import Wheel, { type WheelProps } from "./Wheel";

interface DrawSurfaceProps
  extends Omit<WheelProps, "width" | "height" | "controls">, Omit<SpinControls, "enabled"> {
  mode: DrawMode;
}

function DrawSurface({ mode, grip, onTap, ...surface }: DrawSurfaceProps): ReactNode {
  const Surface = mode === "wheel" ? Wheel : Reel;
  const controls = { enabled: isEnoughToDraw(surface.labels.length), grip, onTap };

  return (
    <SurfaceFrame description={drawText.describeSurface(drawText.surface[mode], surface.labels)}>
      {(size) => <Surface {...surface} {...size} controls={controls} />}
    </SurfaceFrame>
  );
}

export default memo(DrawSurface);
