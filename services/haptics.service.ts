import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { TickStrength } from "@/lib/draw/ticks";

export type HapticCue = TickStrength | "result";
type Calls = Record<HapticCue, (() => Promise<void>) | null>;

const success = (): Promise<void> => notificationAsync(NotificationFeedbackType.Success);

/**
 * On Android the cross-platform taps last 43 to 60 ms and would merge into a buzz, so it gets the
 * system's own constants, each from the API level that has it.
 */
function androidCalls(apiLevel: number): Calls {
  const perform = (type: AndroidHaptics) => () => performAndroidHapticsAsync(type);
  const hasSegments = apiLevel >= 34;
  return {
    soft: perform(hasSegments ? AndroidHaptics.Segment_Frequent_Tick : AndroidHaptics.Clock_Tick),
    firm: perform(hasSegments ? AndroidHaptics.Segment_Tick : AndroidHaptics.Context_Click),
    result: apiLevel >= 30 ? perform(AndroidHaptics.Confirm) : success,
  };
}

function platformCalls(): Calls {
  if (Platform.OS === "android") return androidCalls(Platform.Version);
  if (Platform.OS === "ios") {
    return {
      soft: selectionAsync,
      firm: () => impactAsync(ImpactFeedbackStyle.Light),
      result: success,
    };
  }
  // A browser's shortest vibration is too long for the fast ticks.
  return { soft: null, firm: () => impactAsync(ImpactFeedbackStyle.Soft), result: success };
}

export async function playHaptic(cue: HapticCue): Promise<void> {
  await platformCalls()[cue]?.();
}
