import { HttpError } from "@/protocol/http-error";
import { ERASED } from "@/protocol/sync";

type Refusal = "erased" | "full" | "refused";

/** The reasons behind "Cloud unavailable". */
export type Trouble = Refusal | "storageFailed" | "noServer";

/** How a cycle ended. */
export type SyncOutcome = "synced" | "unreachable" | Trouble;

export type SyncStatus = "off" | "syncing" | "synced" | "waiting" | "unavailable";

/** Only 401, 403 and 507 are refusals. Anything else may pass, so it is tried again. */
export function outcomeOfFailedCall(error: unknown): Refusal | "unreachable" {
  if (!(error instanceof HttpError)) return "unreachable";
  if (error.status === 507) return "full";
  if (error.status === 403 && error.code === ERASED) return "erased";
  return error.status === 401 || error.status === 403 ? "refused" : "unreachable";
}

export function isRefusal(outcome: SyncOutcome | null): outcome is Refusal {
  return outcome === "erased" || outcome === "full" || outcome === "refused";
}

export function isTrouble(outcome: SyncOutcome | null): outcome is Trouble {
  return outcome !== null && outcome !== "synced" && outcome !== "unreachable";
}

export function statusOf(syncOn: boolean, outcome: SyncOutcome | null): SyncStatus {
  if (!syncOn) return "off";
  if (outcome === null) return "syncing";
  if (isTrouble(outcome)) return "unavailable";
  return outcome === "synced" ? "synced" : "waiting";
}
