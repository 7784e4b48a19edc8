export type StorageTrouble = "storage" | "otherTab" | "insecurePage";

export function storageTrouble(_error: unknown): StorageTrouble {
  return "storage";
}
