import { getRandomValues, randomUUID } from "expo-crypto";

import type { ByteSource } from "@/lib/draw/fairness";

// Not getRandomBytes: in development that one can fall back to a generator that is not secure.
export const secureBytes: ByteSource = (length) => getRandomValues(new Uint8Array(length));

export const newId = (): string => randomUUID();
