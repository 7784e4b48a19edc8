import files from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { HttpError } from "@/protocol/http-error";

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

export async function webApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(files, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const isHashed = HASHED_NAME.test(path);
      reply.header("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });

  // Each screen has an address, and all of them load the same page.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    if (!wantsPage) throw new HttpError(404, "not_found");
    return reply.sendFile("index.html");
  });
}
