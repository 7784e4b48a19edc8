import type { ReactNode } from "react";

export default function SyncSettings(): ReactNode {
  return null;
}
