import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks each new message on phones. Browsers ignore this call and read the ARIA role instead. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
