import { HttpError } from "@/protocol/http-error";
import { ERASED } from "@/protocol/sync";

export type Refusal = "erased" | "full" | "refused";

/** How a cycle ended. */
export type SyncOutcome = "synced" | "unreachable" | "storageFailed" | Refusal;

/** Only the spec's three statuses are refusals. Anything else may pass, so it is tried again. */
export function outcomeOfFailedCall(error: unknown): Refusal | "unreachable" {
  if (!(error instanceof HttpError)) return "unreachable";
  if (error.status === 507) return "full";
  if (error.status === 403 && error.code === ERASED) return "erased";
  return error.status === 401 || error.status === 403 ? "refused" : "unreachable";
}

export function isRefusal(outcome: SyncOutcome | null): outcome is Refusal {
  return outcome === "erased" || outcome === "full" || outcome === "refused";
}
