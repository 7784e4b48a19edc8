import { useCallback, useEffect, useLayoutEffect, useRef } from "react";
import { AppState } from "react-native";

import { uniformIndex } from "@/lib/draw/fairness";
import { type Direction, USUAL_DIRECTION } from "@/lib/draw/motion";
import { effectiveMode, isEnoughToDraw, lastWinnerIndex, type OpenGroup } from "@/lib/groups";
import type { DrawMode, Option } from "@/protocol/records";
import { secureBytes } from "@/services/random.service";
import { cueResult, silenceCues } from "@/store/cues";
import { useGroupsStore } from "@/store/groups.store";
import { isStill, usePhaseStore } from "@/store/phase.store";
import { beginDraw, removeOption, revealResult } from "@/store/results.store";
import { useSettingsStore } from "@/store/settings.store";

import { useReduceMotion } from "./useReduceMotion";
import { type SurfaceMotion, useSurfaceMotion } from "./useSurfaceMotion";

/** Under Reduce Motion, a short blank shows that a draw happened even if the winner is the same. */
const BLANK_MS = 150;

interface Draw {
  mode: DrawMode;
  motion: SurfaceMotion;
  isDrawing: boolean;
  /** The index of the option to show as the winner. Null during a draw. */
  winner: number | null;
  draw: () => void;
  removeAndDraw: (option: Option) => Promise<void>;
}

export function useDraw(current: OpenGroup): Draw {
  const isDrawing = usePhaseStore(({ phase }) => phase !== "still");
  const isMotionReduced = useReduceMotion();
  const mode = effectiveMode(current);
  const winner = isDrawing ? null : lastWinnerIndex(current);

  // The surface and its worklets keep the same functions, which call the latest `draw`.
  const latestDraw = useRef<(direction?: Direction) => void>(null);
  const onFlick = useCallback((direction: Direction) => latestDraw.current?.(direction), []);
  const onTap = useCallback(() => latestDraw.current?.(), []);
  const motion = useSurfaceMotion(
    { mode, count: current.options.length, winner },
    !isDrawing,
    onFlick,
  );

  function draw(direction?: Direction): void {
    // Read afresh: after "Remove this option", this runs before the screen has rendered again.
    const group = useGroupsStore.getState().current;
    if (!group || !isEnoughToDraw(group.options.length) || !isStill()) return;

    const count = group.options.length;
    const index = uniformIndex(count, secureBytes);
    const result = beginDraw(group, index);
    const stop = (): void => {
      if (revealResult(result)) cueResult();
    };
    if (isMotionReduced) return void setTimeout(stop, BLANK_MS);

    const seconds = useSettingsStore.getState().spinSeconds;
    const heading = direction ?? USUAL_DIRECTION[result.mode];
    motion.startSpin(
      { mode: result.mode, count, winner: index, direction: heading, seconds },
      stop,
    );
  }

  // Frames stop in the background, so a spin that is left ends at once, without its cue.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "background") return;
      silenceCues();
      revealResult();
    });
    return () => {
      subscription.remove();
      revealResult();
    };
  }, []);

  useLayoutEffect(() => {
    latestDraw.current = draw;
  });

  return {
    mode,
    motion,
    isDrawing,
    winner,
    draw: onTap,
    async removeAndDraw(option) {
      if (isStill() && (await removeOption(option))) draw();
    },
  };
}
