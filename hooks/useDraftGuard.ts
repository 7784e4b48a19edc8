import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { Platform } from "react-native";

import { isDraftUnsaved, leaveDraft, useDraftStore } from "@/store/draft.store";

/**
 * For the Draw screen. A browser can leave the editor without asking it, by Back or by closing the
 * page. Arriving here with unsaved changes goes straight back to the editor's question.
 */
export function useDraftGuard(reopenEditor: () => void): void {
  useFocusEffect(
    useCallback(() => {
      leaveDraft();
      if (useDraftStore.getState().draft) reopenEditor();
    }, [reopenEditor]),
  );

  useEffect(() => {
    if (Platform.OS !== "web") return;
    const askFirst = (event: Event): void => {
      if (isDraftUnsaved()) event.preventDefault();
    };
    window.addEventListener("beforeunload", askFirst);
    return () => window.removeEventListener("beforeunload", askFirst);
  }, []);
}
