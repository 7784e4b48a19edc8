import type { FastifyInstance } from "fastify";

import type { BackendOptions } from "../options";

export async function syncRoutes(_app: FastifyInstance, _options: BackendOptions): Promise<void> {}
