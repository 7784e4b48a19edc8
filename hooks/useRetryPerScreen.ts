import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { withdrawRetry } from "@/services/notice.service";

/** An offer to retry ends with its screen. Elsewhere, it could overwrite what is being done there. */
export function useRetryPerScreen(): void {
  useFocusEffect(useCallback(() => withdrawRetry, []));
}
