import { createCipheriv } from "node:crypto";

/** A repeatable stream of good random bytes. */
export function seededBytes(seed: number) {
  const stream = createCipheriv(
    "aes-128-ctr",
    Buffer.from(String(seed).padStart(16)),
    Buffer.alloc(16),
  );
  return (length: number) => new Uint8Array(stream.update(Buffer.alloc(length)));
}
