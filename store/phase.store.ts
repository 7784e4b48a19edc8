import { create } from "zustand";

/** "preparing" is the write between "Remove this option" and the spin that follows it. */
export type Phase = "still" | "preparing" | "spinning";

export const usePhaseStore = create<{ phase: Phase }>(() => ({ phase: "still" }));

export const setPhase = (phase: Phase): void => usePhaseStore.setState({ phase });

export const isStill = (): boolean => usePhaseStore.getState().phase === "still";

/** Wraps a handler so that it is ignored during a draw. */
export function whenStill<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): (...args: Args) => void {
  return (...args) => {
    if (isStill()) handler(...args);
  };
}

export async function spinToEnd(): Promise<void> {
  while (usePhaseStore.getState().phase === "spinning") {
    await new Promise<void>((resolve) => {
      const stop = usePhaseStore.subscribe(() => {
        stop();
        resolve();
      });
    });
  }
}
