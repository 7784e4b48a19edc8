import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createBackend } from "@/server/backend";

/** The real backend on a loopback port, with a data folder of its own. */
export async function startBackend(variables = {}, options = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "wheel-"));
  const app = await createBackend({
    variables: { DATA_DIR: dataDir, ...variables },
    allowStandIn: false,
    ...options,
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  return {
    url,
    app,
    dataDir,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
