import { memo, type ReactNode } from "react";

import Segments from "@/components/Segments";
import { drawText } from "@/locales/en/draw";
import type { DrawMode } from "@/protocol/records";

interface ModeControlProps {
  mode: DrawMode;
  fitsWheel: boolean;
  onSelect: (mode: DrawMode) => void;
}

function ModeControl({ mode, fitsWheel, onSelect }: ModeControlProps): ReactNode {
  return (
    <Segments
      label={drawText.mode}
      segments={[
        { value: "wheel", label: drawText.modes.wheel, disabled: !fitsWheel },
        { value: "scroll", label: drawText.modes.scroll },
      ]}
      selected={mode}
      onSelect={(value) => value !== mode && onSelect(value)}
    />
  );
}

export default memo(ModeControl);
