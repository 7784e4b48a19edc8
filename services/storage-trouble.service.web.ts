import type { StorageTrouble } from "./storage-trouble.service";

/** SQLite lives in the browser's private file system, which one secure tab can hold at a time. */
export function storageTrouble(error: unknown): StorageTrouble {
  if (!window.isSecureContext) return "insecurePage";
  return /NoModificationAllowed|Access Handle/.test(String(error)) ? "otherTab" : "storage";
}
