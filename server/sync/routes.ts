import { hash } from "node:crypto";

import type { FastifyInstance } from "fastify";
import * as v from "valibot";

import { HttpError } from "@/protocol/http-error";
import { screenRecords } from "@/protocol/record-schema";
import {
  type PullReply,
  type PushReply,
  RECORDS_PER_PUSH,
  SYNC_KEY_PATTERN,
} from "@/protocol/sync";

import type { BackendOptions } from "../options";
import { readSettings, wholeNumber } from "../settings";

import { openDatabase, postgresAt, sqliteIn } from "./database";
import { SyncStore } from "./store";

declare module "fastify" {
  interface FastifyRequest {
    syncKeyHash: string;
  }
}

const settingsSchema = v.object({
  DATA_DIR: v.optional(v.string(), "data"),
  DATABASE_URL: v.optional(
    v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, "must start with postgres://")),
  ),
  SYNC_RECORDS_PER_KEY: wholeNumber(20_000),
  SYNC_REQUESTS_PER_MINUTE: wholeNumber(600),
});

const pushSchema = v.object({ groups: v.array(v.unknown()), options: v.array(v.unknown()) });
const cursorSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((time) => !Number.isNaN(Date.parse(time))),
);
const pullSchema = v.object({ since: v.optional(v.union([cursorSchema, v.literal("")])) });

/** A full push of the longest labels takes about 620 kB. */
const PUSH_BYTES = 1024 * 1024;

function parseRequest<T>(schema: v.GenericSchema<unknown, T>, input: unknown): T {
  const parsed = v.safeParse(schema, input);
  if (!parsed.success) throw new HttpError(400, "bad_request");
  return parsed.output;
}

/** The key is 128 random bits, so a plain hash is enough to keep it out of the database. */
function keyHashOf(authorization = ""): string {
  const [scheme, key = ""] = authorization.toLowerCase().split(" ");
  if (scheme !== "bearer" || !SYNC_KEY_PATTERN.test(key)) throw new HttpError(401, "bad_key");
  return hash("sha256", key);
}

export async function syncRoutes(app: FastifyInstance, options: BackendOptions): Promise<void> {
  const settings = readSettings(settingsSchema, options.variables);
  const db = await openDatabase(
    settings.DATABASE_URL ? postgresAt(settings.DATABASE_URL) : sqliteIn(settings.DATA_DIR),
  );
  app.addHook("onClose", () => db.destroy());
  const store = new SyncStore(db, settings.SYNC_RECORDS_PER_KEY);

  const countRequest = app.createRateLimit({
    max: settings.SYNC_REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
  });
  app.decorateRequest("syncKeyHash", "");
  // Both checks come before the body is read.
  app.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    const rate = await countRequest(request);
    if (!rate.isAllowed && rate.isExceeded) {
      reply.header("retry-after", rate.ttlInSeconds);
      throw new HttpError(429, "rate_limited");
    }
    request.syncKeyHash = keyHashOf(request.headers.authorization);
  });

  app.post("/sync/push", { bodyLimit: PUSH_BYTES }, async (request): Promise<PushReply> => {
    const batch = parseRequest(pushSchema, request.body);
    if (batch.groups.length + batch.options.length > RECORDS_PER_PUSH) {
      throw new HttpError(413, "too_many_records");
    }
    const { valid, rejected } = screenRecords(batch);
    await store.push(request.syncKeyHash, valid);
    return { rejected };
  });

  app.get("/sync/pull", (request): Promise<PullReply> => {
    const { since } = parseRequest(pullSchema, request.query);
    return store.pull(request.syncKeyHash, since || null);
  });

  app.delete("/sync", async (request, reply) => {
    await store.erase(request.syncKeyHash);
    return reply.status(204).send();
  });
}
